import { expect, test, vi } from 'vitest';

import { listConflicts } from '@/services/conflicts/conflicts';
import { watchConflicts } from '@/services/conflicts/watch-conflicts';
import { lockJournal } from '@/services/locks/relock';

import { beginStory, syncInTurn } from '../../support/story';

/** Leaves B to find the conflict at its next sync. */
async function editOnBoth({ a, b, journalId }, text) {
	const entry = await a.write(journalId, 'first');
	await syncInTurn(a, b);
	await a.edit(entry, 'from A');
	await a.sync();
	await b.edit(entry, text);
}

test('a watcher hears once of a new conflict, and of none that is older, locked or later', async () => {
	const story = await beginStory();
	const { b, journalId } = story;
	await editOnBoth(story, 'older');
	await b.sync();
	const [heard, heardLate] = [vi.fn(), vi.fn()];
	watchConflicts(b.account, heard);
	watchConflicts(b.account, heardLate)();

	await editOnBoth(story, 'new');
	await editOnBoth(story, 'locked');
	b.hardware.setOnline(false);
	await b.protect(journalId, { kind: 'password', secret: 'open sesame' });
	lockJournal(b.account);
	b.hardware.setOnline(true);
	await b.sync();

	expect(await listConflicts(b.account)).toEqual([]);
	expect(await b.summary()).toMatchObject({ conflicts: 3 });
	expect(heard.mock.calls).toMatchObject([[[{ excerpt: 'new' }]]]);
	expect(heardLate).not.toHaveBeenCalled();
});
