import { ApiError } from '@clasp/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { UnreachableError } from '@/ports/server';
import { lockJournal } from '@/services/locks/relock';
import { trimCache } from '@/services/photos/cache';

import { onNext } from '../../support/faults';
import { fillJournal } from '../../support/fill-journal';
import { countJpegs, openedFiles, syncPhotos, writeWithPhoto } from '../../support/photos';
import { encrypted } from '../../support/protection';
import { beginAlbum, WORDS } from './album';

test.for(['media.unsealed', 'sync.push'])(
	'Undo brings back a photo that was deleted during %s, as encryption was turned on',
	async (call) => {
		const { a, entry, journalId, expectAllSealed } = await beginAlbum();
		await trimCache(a.account, 0);
		await fillJournal(
			a,
			journalId,
			range(200).map(() => ({ body: 'the first batch' })),
		);
		const draft = await a.open(entry);
		let undo;
		onNext(a, call, async (_call, proceed) => {
			undo = await draft.remove();
			return proceed();
		});
		await a.protect(journalId, encrypted(WORDS));
		await syncPhotos(a);
		await undo();
		await expectAllSealed(a);
	},
);

test.for([
	['media.download', new UnreachableError()],
	['media.unsealed', new ApiError('not_found', 'An older server has no such call')],
] as const)('writing syncs even if %s always fails for deleted photos', async ([call, error]) => {
	const { a, entry, journalId } = await beginAlbum();
	await a.remove(entry);
	await a.sync();
	await trimCache(a.account, 0);
	a.hardware.intercept = ({ name }, proceed) =>
		name === call ? Promise.reject(error) : proceed();
	await a.protect(journalId, encrypted(WORDS));
	await a.write(journalId, 'worth more');
	await a.sync();
	expect(await a.summary()).toMatchObject({ pending: 0 });
});

test('one deleted photo that can’t be fetched doesn’t cost the others', async () => {
	const { a, entry, journalId } = await beginAlbum();
	const other = await writeWithPhoto(a, journalId, 'dune');
	await syncPhotos(a);
	for (const each of [entry, other]) await a.remove(each);
	await a.sync();
	await trimCache(a.account, 0);
	let broken;
	a.hardware.intercept = ({ name, args }, proceed) => {
		if (name !== 'media.download') return proceed();
		lockJournal(a.account);
		broken ??= args[0];
		return args[0] === broken ? Promise.reject(new Error('Unreadable')) : proceed();
	};
	await a.protect(journalId, encrypted(WORDS));
	await a.sync();
	expect(countJpegs(await openedFiles(a.account))).toBe(3);
});
