import { randomUUID } from 'node:crypto';

import type { PushRequest } from '@clasp/contract';

import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { takeTurn } from './heads';
import { readPushState, readTexts, writeCommit } from './push-queries';
import { readBatch } from './rules/batch';
import { decidePush } from './rules/decide-push';
import { replyBody } from './rules/replies';

/** Gives the reply's JSON, once what it accepts is committed. */
export async function push(
	{ db, now }: Context,
	{ userId, sessionId }: Caller,
	request: PushRequest,
): Promise<Buffer> {
	const batch = readBatch(request);
	return takeTurn(db, userId, {
		read: (client) => readPushState(client, userId, batch),
		async write(client, head, state): Promise<Buffer> {
			const origin = { sessionId, now: now(), token: randomUUID() };
			const decision = decidePush(batch, { ...state, head }, origin);
			const [conflicts] = await Promise.all([
				readTexts(client, userId, decision.conflictIds),
				writeCommit(client, userId, decision),
			]);
			return replyBody('conflicts', conflicts, decision.reply);
		},
	});
}
