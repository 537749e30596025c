import { setImmediate } from 'node:timers/promises';

import type { MemoryServer } from '../support/memory-server';
import type { RealServer } from '../support/real-server';
import type { Chronicle } from './chronicle';
import type { History } from './histories';
import { Machine } from './machine';
import type { Exchange } from './network';
import { Oracle } from './oracle';

export type Backend = MemoryServer | RealServer;

const MOST_HOPS = 2000;

/** One account, its devices and its server, for the length of one history. */
export class World {
	/** Only keeps histories apart on a shared server. Nothing in a history depends on it. */
	readonly email = `${crypto.randomUUID()}@example.com`;
	readonly oracle = new Oracle();
	readonly machines: Machine[] = [];
	/** Each puts the server back to one of its backups. */
	readonly restores: (() => unknown)[] = [];
	/** All that the writer has chosen for each journal. */
	readonly passphrases = new Map<string, string[]>();
	readonly photoNames = new Map<string, string>();
	/** The devices that sent plaintext of a journal which they knew to be encrypted. */
	readonly leaks: string[] = [];
	hasPurged = false;
	conflictsRaised = 0;
	private readonly photosGivenUp = new Set<string>();
	private readonly names = new Map<string, string>();
	private texts = 0;

	constructor(
		readonly history: History,
		readonly backend: Backend,
		readonly chronicle: Chronicle,
	) {}

	freshText(kind: 'text' | 'title' | 'photo' | 'passphrase') {
		return `${kind}${++this.texts}`;
	}

	giveUp(photos: readonly { id: string }[]) {
		for (const { id } of photos) this.photosGivenUp.add(id);
	}

	/** A photo that a writer deleted is erased by encrypting its journal, or after a month. */
	mayHaveErased(journalId: string, photoId: string) {
		return (
			this.photosGivenUp.has(photoId) && (this.hasPurged || this.passphrases.has(journalId))
		);
	}

	nameOf(id: string) {
		if (!this.names.has(id)) this.names.set(id, `#${this.names.size + 1}`);
		return this.names.get(id);
	}

	async addMachine() {
		const machine = new Machine('ABCDEF'[this.machines.length], this);
		this.machines.push(machine);
		await machine.openTab();
		return machine;
	}

	/** Lets a device run until it waits on the network or a timer. If it died, it starts again. */
	async rest(machine: Machine) {
		await setImmediate();
		if (machine.isKilled || machine.tabs.some((tab) => !tab.isSignedIn)) {
			await machine.restart();
			await setImmediate();
		}
		for (const id of machine.newConflicts()) {
			this.conflictsRaised += 1;
			this.chronicle.tell(machine.name, 'shows a conflict', `in ${this.nameOf(id)}`);
		}
	}

	/** Moves a device's requests and replies until it has none, or until `stopsAt` one of them. */
	async carry(machine: Machine, stopsAt?: (exchange: Exchange) => boolean) {
		for (let hops = 0; hops < MOST_HOPS; hops += 1) {
			await this.rest(machine);
			const [exchange] = machine.link.open;
			if (!exchange || stopsAt?.(exchange)) return exchange;
			await machine.link.advance(exchange);
		}
		throw new Error(`${machine.name} never stops syncing`);
	}

	/** Asks for a sync, and carries it. */
	async sync(machine: Machine, stopsAt?: (exchange: Exchange) => boolean) {
		void machine.tabs[0].device.sync();
		return this.carry(machine, stopsAt);
	}
}
