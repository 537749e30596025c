import type { PullReply } from '@clasp/contract';
import { noop } from 'es-toolkit';

import type { Queries } from '@/db/database';

import type { Context } from '../account/context';
import { doubtUploads } from '../photos/upload-state';
import type { OnProgress } from '../progress';
import { applyRecords } from './apply-records';
import { readCursor, type Recovery, writeCursor } from './cursor';
import { beginRecovery, finishRecovery, markSeen, recoveryCalledFor } from './recovery';
import { screenRecords } from './screen-records';
import { reviveJournalsInUse } from './tombstones';

const RECORDS_AT_ONCE = 250;

interface Storing {
	readonly begins?: Recovery;
	/** Never a pull's first page: without its cursor, a restore that lost its records wouldn't show. */
	readonly canPause?: boolean;
}

/** Gives the records that are left, if it stopped to let a screen read. */
async function storePage(
	context: Context,
	queries: Queries,
	page: PullReply,
	{ begins, canPause }: Storing,
): Promise<PullReply['records']> {
	if (begins) await beginRecovery(queries, begins);
	const { recovery } = await readCursor(queries);
	const applying = { context, queries, isServerRestored: recovery === 'cursor_unknown' };
	const left = [...page.records];
	while (left.length > 0) {
		const { valid, ids } = await screenRecords(queries, left.splice(0, RECORDS_AT_ONCE));
		await applyRecords(applying, valid);
		if (recovery) await markSeen(queries, ids);
		if (left.length > 0 && canPause && context.precedence.isClaimed()) return left;
	}
	await doubtUploads(queries, page.missingMedia);
	await writeCursor(queries, { cursor: page.cursor });
	if (page.remaining > 0) return [];
	if (recovery) await finishRecovery(applying);
	await reviveJournalsInUse(context, queries);
	return [];
}

/** A page's cursor commits with its last records, so a pull that is cut short skips nothing. */
async function commitPage(context: Context, page: PullReply, storing: Storing): Promise<void> {
	if (storing.canPause) await context.precedence.giveWay();
	const left = await context.database.write((queries) =>
		storePage(context, queries, page, storing),
	);
	context.changes.emit('sync');
	if (left.length > 0) await commitPage(context, { ...page, records: left }, storing);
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
		await commitPage(context, page, { canPause: done > 0 });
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
	await commitPage(context, first, { begins: recovery });
}
