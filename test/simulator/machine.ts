import type Sqlite from 'better-sqlite3';
import { difference } from 'es-toolkit';

import { Device } from '../support/device';
import { createHardware, type Hardware } from '../support/hardware';
import { borrowDisk } from './disks';
import { instantCryptography } from './instant-cryptography';
import { Link } from './network';
import { journalsExposedBy } from './privacy-checks';
import { createSeededRandom } from './seeded-random';
import { Tab } from './tab';
import type { World } from './world';

/** A device: its storage, its connection and the tabs that run on it. */
export class Machine {
	readonly link: Link;
	readonly hardware: Hardware;
	tabs: Tab[] = [];
	/** How many more port calls the app gets to make before it is killed. */
	callsLeft = Infinity;
	isKilled = false;
	private readonly disk = borrowDisk();
	private readonly sqlite = this.disk.sqlite;
	private outbox?: Sqlite.Statement;
	private conflictIds: string[] = [];

	constructor(
		readonly name: string,
		readonly world: World,
	) {
		this.link = new Link(name, world.chronicle);
		this.hardware = createHardware(
			this.link.to(world.backend.server),
			this.disk.databases,
			createSeededRandom(`${world.history.salt}/${name}`),
		);
		this.hardware.cryptography = instantCryptography;
		this.hardware.intercept = (call, proceed) => {
			if (journalsExposedBy(call).some((id) => this.knowsEncrypted(id)))
				world.leaks.push(name);
			if (this.callsLeft-- === 0) {
				if (this.sqlite.inTransaction) world.chronicle.count('is killed in a transaction');
				const statement = call.name.startsWith('sql.') ? String(call.args[0]) : '';
				this.kill(`before ${call.name} ${statement.slice(0, 30)}`);
			}
			return proceed();
		};
	}

	async openTab() {
		const device = await new Device(this.hardware, this.world.backend).launch();
		const tab = new Tab(this.name + '′'.repeat(this.tabs.length), device, this);
		this.tabs.push(tab);
		if (!tab.isSignedIn) await device.signIn(this.world.email);
	}

	kill(detail?: string) {
		this.world.chronicle.tell(this.name, 'is killed', detail);
		this.isKilled = true;
		for (const { device } of this.tabs) device.run.kill();
	}

	async restart() {
		this.world.chronicle.tell(this.name, this.isKilled ? 'starts again' : 'signs in again');
		this.callsLeft = Infinity;
		// A tab saves its typing when its sign-in ends.
		for (const tab of this.tabs) if (!tab.isSignedIn) tab.editor?.trustSave();
		await Promise.all(this.tabs.splice(0).map(({ device }) => device.kill()));
		for (const exchange of [...this.link.open]) this.link.timeOut(exchange);
		this.isKilled = false;
		await this.openTab();
	}

	/** Reads beneath the app, so that looking uses up none of its port calls. */
	unsynced(state: 'pending' | 'waiting' | 'conflict') {
		this.outbox ??= this.sqlite.prepare('select id from outbox where state = ?').pluck();
		return this.outbox.all(state) as string[];
	}

	hasUploadToRetry() {
		const tried = this.sqlite.prepare(
			`select 1 from blobs where state = 'pending' and tries > 0`,
		);
		return tried.get() !== undefined;
	}

	/** A record marked as sent may never have arrived, so only the server's answer counts. */
	hasWritingBesides(accepted: readonly { id: string }[]) {
		const rows = this.sqlite.prepare('select id, is_sent as isSent from outbox').all();
		return rows.some(({ id, isSent }) => !isSent || !accepted.some((one) => one.id === id));
	}

	private knowsEncrypted(journalId: string) {
		const query = `select 1 from records left join journal_guards as guard on guard.journal_id = id
			where id = ? and coalesce(data ->> 'keyId', held_key ->> 'keyId') is not null`;
		return this.world.passphrases.has(journalId) && this.sqlite.prepare(query).get(journalId);
	}

	newConflicts() {
		const known = this.conflictIds;
		this.conflictIds = this.unsynced('conflict');
		return difference(this.conflictIds, known);
	}

	/** Runs the simulator's own errand with the countdown to a kill held. */
	async undisturbed<Result>(errand: () => Promise<Result>) {
		const { callsLeft } = this;
		this.callsLeft = Infinity;
		return errand().finally(() => (this.callsLeft = callsLeft));
	}

	discard() {
		this.disk.giveBack();
	}
}
