import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { loseNextReply, onNext } from '../../support/faults';
import { beginStory, syncInTurn } from '../../support/story';

test('a restore just after a cursor has expired deletes nothing', async () => {
	const { a, b, journalId, backend } = await beginStory();
	const backup = await backend.backup();
	await a.write(journalId, 'newer than the backup');
	await a.sync();
	await b.remove(await b.write(journalId, 'soon purged'));
	await b.sync();
	await backend.advanceDays(45);
	onNext(a, 'sync.pull', (_call, proceed) => proceed().finally(() => backend.restore(backup)));
	await syncInTurn(a, b);
	expect(await a.texts(journalId)).toEqual(['newer than the backup']);
});

test.each([0, 45])(
	'text typed back after a lost reply outlasts a %i-day-old delete',
	async (days) => {
		const { a, b, journalId, backend } = await beginStory();
		const entry = await a.write(journalId, 'one');
		await a.sync();
		await a.edit(entry, 'two');
		loseNextReply(a);
		await syncInTurn(a, b);
		await a.edit(entry, 'one');
		await b.remove(entry);
		await b.sync();
		await backend.advanceDays(days);
		await a.sync();
		expect(await a.conflict(entry)).toMatchObject({ mine: { fields: { body: 'one' } } });
	},
);

test('undoing a delete that a wrong clock made the device forget is no conflict', async () => {
	const { a, b, journalId } = await beginStory();
	const entry = await a.write(journalId, 'one');
	await a.remove(entry);
	for (const days of [1, 45]) {
		a.hardware.clock.jump(days * millisecondsInDay);
		await a.sync();
	}
	await a.edit(entry, 'one');
	await syncInTurn(a, b);
	expect(await b.texts(journalId)).toEqual(['one']);
});
