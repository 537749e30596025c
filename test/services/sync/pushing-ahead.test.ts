import { setImmediate } from 'node:timers/promises';

import { LIMITS, type PushedRecord } from '@clasp/contract';
import { range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import { loadEntry } from '@/db/load-records';
import type { EntryAddress } from '@/services/entries/read-entry';
import { changeProtection } from '@/services/locks/change-protection';

import { duringNextPush, loseNextReply, onNext, recordCalls } from '../../support/faults';
import { fillJournal } from '../../support/fill-journal';
import type { Call } from '../../support/hardware';
import { encrypted } from '../../support/protection';
import { beginStory, type Story, syncInTurn } from '../../support/story';

/** Gives what is sent of an entry that had been read for the second batch when `meanwhile` ran. */
async function sentAfter(meanwhile: (story: Story, entry: EntryAddress) => Promise<unknown>) {
	const story = await beginStory();
	const { a, journalId } = story;
	await fillJournal(
		a,
		journalId,
		range(LIMITS.pageRecords).map(() => ({ body: 'earlier' })),
	);
	const entry = await a.write(journalId, 'as first written');
	let pushes: Call[] = [];
	duringNextPush(a, async () => {
		// Node's SQLite never waits, so the next batch has been read by the next turn of the loop.
		await setImmediate();
		pushes = recordCalls(a, 'sync.push');
		await meanwhile(story, entry);
	});
	await a.sync();
	await a.account.converter.now();
	await a.sync();
	expect(await a.summary()).toMatchObject({ unsynced: 0 });
	return pushes
		.flatMap(({ args }) => (args[0] as { records: PushedRecord[] }).records)
		.filter(({ id }) => id === entry.entryId)
		.map(({ data }) => data);
}

test('an entry saved while the batch before it travels is sent as saved', async () => {
	const sent = await sentAfter(({ a }, entry) => a.edit(entry, 'thought better of'));
	expect(sent).toMatchObject([{ body: 'thought better of' }]);
});

test('no plaintext follows a batch during which encryption was turned on', async () => {
	const sent = await sentAfter(({ a, journalId }) =>
		changeProtection(a.account, journalId, { next: encrypted('a heron over the estuary') }),
	);
	// If it is sealed in time to overtake its journal's new key, it is refused and sent again.
	expect(uniq(sent.map((data) => data?.keyId))).toEqual([expect.any(String)]);
});

test('no plaintext follows a pull during which encryption was turned on', async () => {
	const { a, journalId } = await beginStory();
	await a.write(journalId, 'for no one else');
	const pushes = recordCalls(a, 'sync.push');
	onNext(a, 'sync.pull', async (_call, proceed) => {
		await setImmediate();
		await changeProtection(a.account, journalId, {
			next: encrypted('a heron over the estuary'),
		});
		return proceed();
	});
	await a.sync();
	expect(pushes).not.toEqual([]);
	expect(JSON.stringify(pushes)).not.toContain('for no one else');
});

test('tries that never reach the server keep one sent copy between them', async () => {
	const { a, journalId } = await beginStory();
	const entry = await a.write(journalId, 'in a tunnel');
	for (const mile of range(5)) {
		loseNextReply(a, 'sync.pull');
		await a.sync();
		await a.edit(entry, `mile ${mile}`);
	}
	const stored = await a.account.database.read((queries) => loadEntry(queries, entry.entryId));
	expect(stored?.unsynced?.sent).toMatchObject([{ data: { body: 'in a tunnel' } }]);
});

test('a reply lost in the middle of a long push loses nothing and raises no conflict', async () => {
	const { a, b, journalId } = await beginStory();
	await fillJournal(
		a,
		journalId,
		range(2300).map(() => ({ body: 'one of many' })),
	);
	duringNextPush(a, async () => loseNextReply(a));
	await a.sync();
	expect(await a.summary()).toMatchObject({ pending: 2100 });
	await a.relaunch();
	await syncInTurn(a, b);
	expect(await a.summary()).toMatchObject({ unsynced: 0 });
	expect(await b.journals()).toMatchObject([{ entryCount: 2300 }]);
});
