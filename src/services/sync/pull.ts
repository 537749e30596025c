import type { PullReply } from '@clasp/contract';
import { noop } from 'es-toolkit';

import type { Context } from '../account/context';
import { doubtUploads } from '../photos/upload-state';
import type { OnProgress } from '../progress';
import { applyRecords } from './apply-records';
import { readCursor, type Recovery, writeCursor } from './cursor';
import { beginRecovery, finishRecovery, markSeen, recoveryCalledFor } from './recovery';
import { screenRecords } from './screen-records';
import { reviveJournalsInUse } from './tombstones';

/** A page and its cursor commit together, so a pull that is cut short skips nothing. */
async function commitPage(context: Context, page: PullReply, begins?: Recovery): Promise<void> {
	await context.database.write(async (queries) => {
		if (begins) await beginRecovery(queries, begins);
		const { recovery } = await readCursor(queries);
		const applying = { context, queries, isServerRestored: recovery === 'cursor_unknown' };
		const { valid, ids } = await screenRecords(queries, page.records);
		await applyRecords(applying, valid);
		await doubtUploads(queries, page.missingMedia);
		await writeCursor(queries, { cursor: page.cursor });
		if (recovery) await markSeen(queries, ids);
		if (page.remaining > 0) return;
		if (recovery) await finishRecovery(applying);
		await reviveJournalsInUse(context, queries);
	});
	context.changes.emit('sync');
}

/** Pulls until this device has caught up with the server. Gives its marker for account news. */
export async function pullAll(
	context: Context,
	onProgress: OnProgress,
): Promise<PullReply['news']> {
	const { cursor, recovery } = await context.database.read(readCursor);
	let request: Promise<PullReply> | null = context.api.sync.pull(cursor);
	let done = 0;
	let news: PullReply['news'];
	while (request) {
		const page: PullReply = await request;
		news = page.news;
		const isNothingNew = page.cursor === cursor && page.records.length === 0;
		if (isNothingNew && !recovery) break;
		// The next page travels while this one is stored. If it fails, the await above says so.
		request = page.remaining > 0 ? context.api.sync.pull(page.cursor) : null;
		request?.catch(noop);
		await commitPage(context, page);
		done += page.records.length;
		if (request) onProgress({ done, total: done + page.remaining });
	}
	return news;
}

/** Starts the pull over after a 410. */
export async function startOver(context: Context, calledFor: Recovery): Promise<void> {
	const { database, api } = context;
	if (calledFor === 'cursor_unknown') {
		return database.write((queries) => beginRecovery(queries, calledFor));
	}
	// A pull with no cursor can't show a restore, whose losses would then pass for deletions. So the
	// old cursor is kept, and tried again, until there is a new one to take its place.
	const { cursor } = await database.read(readCursor);
	const first = await api.sync.pull(null);
	const recovery = await api.sync.pull(cursor).then(() => calledFor, recoveryCalledFor);
	await commitPage(context, first, recovery);
}
