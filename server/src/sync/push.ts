import { randomUUID } from 'node:crypto';

import type { PushRequest } from '@clasp/contract';

import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { collectBlobsOf } from '../media/collect';
import { writeNamings } from '../media/naming-queries';
import { namingsOf } from '../media/rules';
import { takeTurn } from './heads';
import { readPushState, readTexts } from './push-reads';
import { writeCommit } from './push-writes';
import { readBatch } from './rules/batch';
import { decidePush } from './rules/decide-push';
import { replyBody } from './rules/replies';

/** Gives the reply's JSON, once what it accepts is committed. */
export async function push(
	context: Context,
	{ userId, sessionId }: Caller,
	request: PushRequest,
): Promise<Buffer> {
	const { db, now } = context;
	const batch = readBatch(request);
	const { body, mayFreePlaintext } = await takeTurn(db, userId, {
		read: (client) => readPushState(client, userId, batch),
		async write(turn, state): Promise<{ body: Buffer; mayFreePlaintext: boolean }> {
			const { client, head } = turn;
			const origin = { sessionId, now: now(), token: randomUUID() };
			const decision = decidePush(batch, { ...state, head }, origin);
			const written = decision.writes.map(({ facts }) => facts);
			const namings = namingsOf(state.stored, written);
			const [conflicts, missingMedia] = await Promise.all([
				readTexts(client, userId, decision.conflictIds),
				writeNamings(client, userId, namings, origin.now),
				writeCommit(turn, userId, decision),
			]);
			return {
				body: replyBody('conflicts', conflicts, { ...decision.reply, missingMedia }),
				mayFreePlaintext:
					namings.some(({ change }) => change < 0) ||
					written.some(({ kind, keyId }) => kind === 'journal' && keyId !== null),
			};
		},
	});
	// The device takes this reply to mean that the plaintext it has replaced is gone.
	if (mayFreePlaintext) await collectBlobsOf(context, userId);
	return body;
}
