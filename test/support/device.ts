import { type Client, createClient } from '@/services/client';
import { getConflict } from '@/services/conflicts/conflicts';
import { type Resolution, resolveConflict } from '@/services/conflicts/resolve-conflict';
import { newEntryId } from '@/services/entries/drafts';
import { blankFields, type EntryFields } from '@/services/entries/entry-fields';
import { listEntries } from '@/services/entries/list-entries';
import { type EntryAddress, readEntry } from '@/services/entries/read-entry';
import { saveEntry } from '@/services/entries/save-entry';
import { startJournal, readShelf } from '@/services/journals/journals';
import { changeProtection } from '@/services/locks/change-protection';
import type { ProtectionChoice } from '@/services/locks/protection-choice';
import { unlockJournal } from '@/services/locks/unlock';
import { summarizeSync } from '@/services/sync/sync-summary';

import type { Hardware } from './hardware';

export interface Mailbox {
	lastCode(email: string): string | Promise<string>;
}

/** The real client running on some hardware, with a word for each thing that a writer does. */
export class Device {
	client!: Client;
	run!: ReturnType<Hardware['launch']>;

	constructor(
		readonly hardware: Hardware,
		private readonly mailbox: Mailbox,
	) {}

	get account() {
		const state = this.client.state.getState();
		if (state.status !== 'signed-in') throw new Error(`The device is ${state.status}`);
		return state.account;
	}

	get status() {
		return this.account.sync.status.getState();
	}

	async launch() {
		this.run = this.hardware.launch();
		this.client = await createClient(this.run.ports);
		return this;
	}

	/** Ends the app with no chance to save. */
	async kill() {
		this.run.kill();
		await this.client.close();
	}

	async relaunch() {
		await this.kill();
		await this.launch();
	}

	async signIn(email: string) {
		await this.client.sendCode(email);
		await this.client.signIn(email, await this.mailbox.lastCode(email));
	}

	sync() {
		return this.account.sync.now();
	}

	summary() {
		return summarizeSync(this.account);
	}

	startJournal(title = 'Daily') {
		return startJournal(this.account, { title, coverPreset: 0 });
	}

	journals() {
		return readShelf(this.account);
	}

	/** Waits for the entries to be converted too, as does `unlock`. */
	async protect(journalId: string, next: ProtectionChoice, current?: string) {
		await changeProtection(this.account, journalId, { current, next });
		await this.account.converter.now();
	}

	async unlock(journalId: string, secret: string) {
		await unlockJournal(this.account, journalId, secret);
		await this.account.converter.now();
	}

	open(address: EntryAddress) {
		return this.account.drafts.open(address);
	}

	openNew(journalId: string) {
		return this.open({ journalId, entryId: newEntryId(this.account) });
	}

	/** Saves a new entry, and sets off no sync. */
	async write(journalId: string, body: string, fields: Partial<EntryFields> = {}) {
		const address = { journalId, entryId: newEntryId(this.account) };
		await this.edit(address, body, fields);
		return address;
	}

	async edit(address: EntryAddress, body: string, fields: Partial<EntryFields> = {}) {
		const loaded = await readEntry(this.account, address);
		const from = loaded.fields ?? blankFields(this.hardware.clock);
		await saveEntry(this.account, { ...address, loaded, fields: { ...from, body, ...fields } });
	}

	async remove(address: EntryAddress) {
		const loaded = await readEntry(this.account, address);
		await saveEntry(this.account, { ...address, loaded, fields: null });
	}

	async read(address: EntryAddress) {
		return (await readEntry(this.account, address)).fields;
	}

	async entries(journalId: string) {
		return (await listEntries(this.account, journalId, { limit: 1_000_000 })).entries;
	}

	/** The start of each entry's text, in alphabetical order. */
	async texts(journalId: string) {
		return (await this.entries(journalId)).map((entry) => entry.excerpt).sort();
	}

	conflict(address: EntryAddress) {
		return getConflict(this.account, address);
	}

	async resolve(address: EntryAddress, resolution: Resolution) {
		const conflict = await this.conflict(address);
		if (!conflict) throw new Error('The entry has no conflict');
		await resolveConflict(this.account, conflict, resolution);
	}
}
