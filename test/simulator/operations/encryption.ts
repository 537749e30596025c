import type { WrappedKey } from '@clasp/contract';

import { unsealedArrivals } from '@/db/schema';
import { unwrapJournalKey } from '@/services/crypto/journal-key';
import { missingKeys } from '@/services/encryption/missing-keys';
import { trustEntry } from '@/services/encryption/unsealed-arrivals';
import { currentKeyOf } from '@/services/journals/protection';
import { requireLock } from '@/services/locks/journal-lock';
import { lockJournal } from '@/services/locks/relock';
import { enterEarlierPassphrase } from '@/services/locks/unlock';

import { encrypted, NONE } from '../../support/protection';
import type { Tab } from '../tab';
import { choose, type Operations } from './operation';

/** Tries the writer's passphrases beneath the app, where a wrong one starts no lockout. */
async function recall({ device, world }: Tab, journalId: string, wrapped: WrappedKey) {
	for (const text of world.passphrases.get(journalId) ?? [])
		if (await unwrapJournalKey(device.run.ports, { journalId, text }, wrapped)) return text;
	throw new Error('The app asks for a passphrase that the writer never chose');
}

export async function passphraseOf(tab: Tab, journalId: string) {
	const lock = await tab.device.account.database.read((queries) =>
		requireLock(queries, journalId),
	);
	const wrapped = currentKeyOf(lock.protection);
	return wrapped ? recall(tab, journalId, wrapped) : undefined;
}

/** Enters one passphrase, if the app is asking for any. */
async function answerPrompt(tab: Tab, journalId: string) {
	const { account } = tab.device;
	const lock = await account.database.read((queries) => requireLock(queries, journalId));
	const pass = account.gate.passFor(lock);
	if (!pass) {
		tab.tell('unlocks', tab.world.nameOf(journalId));
		await tab.device.unlock(journalId, await passphraseOf(tab, journalId));
		return true;
	}
	const [earlier] = await account.database.read((queries) =>
		missingKeys(queries, lock, pass.keys),
	);
	if (!earlier) return false;
	const passphrase = await recall(tab, journalId, earlier);
	tab.tell('enters an earlier passphrase', passphrase);
	await enterEarlierPassphrase(account, journalId, passphrase);
	await account.converter.now();
	return true;
}

/** Resolves to whether anything had to be entered. */
export async function unlockAll(tab: Tab) {
	if (tab.world.passphrases.size === 0) return false;
	let wasAsked = false;
	for (const { id } of await tab.device.journals())
		while (await answerPrompt(tab, id)) wasAsked = true;
	return wasAsked;
}

/** No server here forges, but a restored one can hold unsealed entries. Gives whether there were any. */
export async function vouchForAll(tab: Tab) {
	const { account } = tab.device;
	const suspects = await account.database.read((queries) =>
		queries.select().from(unsealedArrivals),
	);
	for (const { id } of suspects) {
		tab.tell('vouches for an entry', tab.world.nameOf(id));
		await trustEntry(account, id);
	}
	return suspects.length > 0;
}

async function encrypt(tab: Tab, choice: number) {
	const { world, device } = tab;
	const journal = choose(await device.journals(), choice);
	if (!journal) return;
	const [current, next] = [await passphraseOf(tab, journal.id), world.freshText('passphrase')];
	world.passphrases.set(journal.id, [next, ...(world.passphrases.get(journal.id) ?? [])]);
	tab.tell(
		current ? 'changes the passphrase' : 'encrypts',
		`${world.nameOf(journal.id)}, ${next}`,
	);
	await device.protect(journal.id, encrypted(next), current);
}

async function decrypt(tab: Tab, choice: number) {
	const journal = choose(await tab.device.journals(), choice);
	if (journal?.protection !== 'encrypted') return;
	tab.tell('turns encryption off', tab.world.nameOf(journal.id));
	await tab.device.protect(journal.id, NONE, await passphraseOf(tab, journal.id));
}

function lock(tab: Tab, choice: number) {
	const { account } = tab.device;
	const journalId = choose([...account.gate.unlocked.getState().keys()], choice);
	if (!journalId) return;
	tab.tell('locks', tab.world.nameOf(journalId));
	lockJournal(account, journalId);
}

export const ENCRYPTION_OPERATIONS: Operations = {
	encrypt: { weight: 5, run: encrypt },
	decrypt: { weight: 4, run: decrypt },
	lock: { weight: 3, run: lock },
	unlock: { weight: 6, run: unlockAll },
};
