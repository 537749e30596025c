import { delay, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { listConflicts } from '@/services/conflicts/conflicts';
import { discardJournal } from '@/services/journals/discard-journal';
import { amendJournal } from '@/services/journals/journals';
import { JournalLockedError } from '@/services/locks/gate';
import { lockJournal } from '@/services/locks/relock';
import { LockedOutError } from '@/services/locks/tries';
import { suggestTags } from '@/services/tags/suggest-tags';

import { NONE, password } from '../../support/protection';
import { beginStory, syncInTurn } from '../../support/story';

async function beginLocked() {
	const story = await beginStory();
	const { a, b, journalId } = story;
	const entry = await a.write(journalId, 'secret', { tags: ['secret'] });
	await a.protect(journalId, password('sesame'));
	await syncInTurn(a, b);
	return { ...story, entry };
}

async function waitSeconds({ hardware }, seconds) {
	for (let second = 0; second < seconds; second += 1) {
		await delay(0);
		hardware.clock.advance(1000);
	}
	await delay(0);
}

async function guessWrong(device, journalId, times) {
	for (const guess of range(times)) {
		await expect(device.unlock(journalId, `guess ${guess}`)).rejects.toThrow(
			'Incorrect password',
		);
	}
}

test('nothing of a locked journal can be read or changed, offline or not, until it is unlocked', async () => {
	const { b, journalId, entry } = await beginLocked();
	b.hardware.setOnline(false);
	await expect(b.entries(journalId)).rejects.toThrow(JournalLockedError);
	await expect(b.open(entry)).rejects.toThrow(JournalLockedError);
	await expect(b.conflict(entry)).rejects.toThrow(JournalLockedError);
	await expect(amendJournal(b.account, journalId, { title: 'x' })).rejects.toThrow(
		JournalLockedError,
	);
	expect(await suggestTags(b.account, '')).toEqual([]);

	await b.unlock(journalId, 'ｓesame');
	expect(await b.texts(journalId)).toEqual(['secret']);
	expect(await suggestTags(b.account, '')).toEqual(['secret']);
});

test('a conflict in a locked journal is listed nowhere, nor reached through another journal', async () => {
	const { a, b, journalId, entry } = await beginLocked();
	await b.unlock(journalId, 'sesame');
	await a.edit(entry, 'from A');
	await b.edit(entry, 'from B');
	await syncInTurn(a, b);
	expect(await listConflicts(b.account)).toHaveLength(1);
	lockJournal(b.account, journalId);
	expect(await listConflicts(b.account)).toEqual([]);
	await expect(b.conflict({ ...entry, journalId: await b.startJournal() })).rejects.toThrow();
});

test('a read that is under way when the journal locks gives nothing', async () => {
	const { a, journalId } = await beginLocked();
	a.hardware.intercept = (call, proceed) => {
		if (/order by "records"."entry_time"/.test(call.args[0])) lockJournal(a.account, journalId);
		return proceed();
	};
	await expect(a.entries(journalId)).rejects.toThrow(JournalLockedError);
});

test('changing, removing and deleting need the password even while unlocked', async () => {
	const { a, journalId } = await beginLocked();
	await expect(a.protect(journalId, NONE)).rejects.toThrow('Incorrect password');
	await expect(a.protect(journalId, password('another'), 'wrong')).rejects.toThrow(
		'Incorrect password',
	);
	await expect(discardJournal(a.account, journalId)).rejects.toThrow('Incorrect password');
	await discardJournal(a.account, journalId, { secret: 'sesame' });
	expect(await a.journals()).toEqual([]);
});

test.each([
	['12345', /at least 6/],
	['x'.repeat(65), /at most 64/],
])('%s is refused as a password', async (secret, reason) => {
	const { a, journalId } = await beginStory();
	await expect(a.protect(journalId, password(secret))).rejects.toThrow(reason);
});

test('going to the background locks, and saves what was being typed', async () => {
	const { a, journalId, entry } = await beginLocked();
	(await a.open(entry)).edit({ body: 'typed' });
	a.run.setPhase('background');
	await expect(a.entries(journalId)).rejects.toThrow(JournalLockedError);
	await a.unlock(journalId, 'sesame');
	expect(await a.texts(journalId)).toEqual(['typed']);
});

test('a password changed on A closes the journal on B, with its typing saved', async () => {
	const { a, b, journalId, entry } = await beginLocked();
	await b.unlock(journalId, 'sesame');
	(await b.open(entry)).edit({ body: 'typed' });
	await a.protect(journalId, password('another'), 'sesame');
	await syncInTurn(a, b);
	expect(await b.journals()).toMatchObject([{ isLocked: true }]);
	await b.unlock(journalId, 'another');
	expect(await b.texts(journalId)).toEqual(['typed']);
});

test('unlocking opens one tab, and "Lock now" closes them all', async () => {
	const { a, journalId, addTab } = await beginLocked();
	const tab = await addTab(a);
	expect(await tab.journals()).toMatchObject([{ isLocked: true }]);
	await tab.unlock(journalId, 'sesame');
	lockJournal(a.account, journalId);
	expect(await tab.journals()).toMatchObject([{ isLocked: true }]);
});

test('a password set on A survives a rename on B, and beats its removal', async () => {
	const { a, b, journalId } = await beginLocked();
	await b.unlock(journalId, 'sesame');
	await amendJournal(b.account, journalId, { title: 'Days' });
	await b.protect(journalId, NONE, 'sesame');
	await a.protect(journalId, password('another'), 'sesame');
	await syncInTurn(b, a, b);
	expect(await b.journals()).toMatchObject([
		{ title: 'Days', protection: 'password', isLocked: true },
	]);
});

test('five wrong tries cost 30 s and five more 60 s, whatever restarts, tabs or the date do', async () => {
	const { b, journalId, addTab } = await beginLocked();
	await guessWrong(b, journalId, 5);
	await b.relaunch();
	b.hardware.clock.jump(86_400_000);
	for (const tab of [b, await addTab(b)]) {
		await expect(tab.unlock(journalId, 'sesame')).rejects.toThrow(LockedOutError);
	}
	await waitSeconds(b, 29);
	await expect(b.unlock(journalId, 'sesame')).rejects.toThrow(LockedOutError);
	await waitSeconds(b, 1);

	await guessWrong(b, journalId, 5);
	const { count } = b.account.tries.of(journalId);
	expect(count.getState()).toEqual({ failures: 10, secondsLeft: 60 });
	await waitSeconds(b, 60);
	await b.unlock(journalId, 'sesame');
	expect(count.getState()).toEqual({ failures: 0, secondsLeft: 0 });
});
