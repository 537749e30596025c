import { crc32 } from 'node:zlib';

import { ApiError } from '@clasp/contract';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

// Each write of a record takes its user's next `seq`. A commit is named by its last `seq` and a
// random token, which a history that was restored and written again won't repeat.

const seqSchema = z.int().nonnegative();
const commitSchema = z.object({ seq: seqSchema, token: z.guid() });

/** A paged walk down from `top`: first through the journals, then through the entries. */
const passSchema = z.object({
	top: seqSchema,
	/** For each kind, the highest `seq` that is still to be sent. */
	journal: seqSchema,
	entry: seqSchema,
	/** Counted once, with the first page. */
	left: seqSchema.nullable(),
});

const cursorSchema = z.object({
	commit: commitSchema,
	/** The device has every change up to here. Null until the first pass of a full pull ends. */
	seen: seqSchema.nullable(),
	pass: passSchema.optional(),
});

export type Commit = z.infer<typeof commitSchema>;
export type Pass = z.infer<typeof passSchema>;
export type Cursor = z.infer<typeof cursorSchema>;

/** A user's newest commit. */
export interface Head extends Commit {
	/** The `seq` of the newest tombstone that has been purged. */
	readonly purgedSeq: number;
}

function unknownCursor(): ApiError {
	return new ApiError(
		'cursor_unknown',
		'The server doesn’t know this cursor; pull everything again',
	);
}

function withChecksum(payload: string): string {
	return `${payload}.${crc32(payload).toString(36)}`;
}

export function encodeCursor({ commit: { seq, token }, seen, pass }: Cursor): string {
	const json = JSON.stringify({ commit: { seq, token }, seen, pass });
	return withChecksum(Buffer.from(json).toString('base64url'));
}

export function decodeCursor(text: string): Cursor {
	const [payload = ''] = text.split('.');
	const [, cursor] = attempt(() =>
		cursorSchema.parse(JSON.parse(Buffer.from(payload, 'base64url').toString())),
	);
	if (!cursor || text !== withChecksum(payload)) throw unknownCursor();
	return cursor;
}

/** Throws the 410 that is due. `knownToken` is what the history holds at the cursor's commit. */
export function checkCursor(cursor: Cursor, head: Head, knownToken: string | null): void {
	if (knownToken !== cursor.commit.token) throw unknownCursor();

	// A full pull needs no tombstone from before it began.
	const needsTombstonesAfter = cursor.seen ?? cursor.pass?.top ?? head.seq;
	if (head.purgedSeq > needsTombstonesAfter) {
		throw new ApiError('cursor_expired', 'This cursor is too old; pull everything again');
	}
}

export function isCaughtUp({ commit, seen }: Cursor, head: Commit): boolean {
	return seen === head.seq && commit.token === head.token;
}

/** The device is spared its own records only if it had missed nothing before them. */
export function cursorAfterPush(cursor: Cursor, before: Commit, after: Commit): Cursor {
	return { ...cursor, commit: after, seen: isCaughtUp(cursor, before) ? after.seq : cursor.seen };
}
