import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { readPage } from './page-query';
import { checkCursor, isCaughtUp } from './rules/cursor';
import { planPage, progressAfter } from './rules/paging';
import { replyBody } from './rules/replies';

/** Gives the reply's JSON. */
export async function pull({ db }: Context, caller: Caller, since?: string): Promise<Buffer> {
	const { news } = caller;
	const plan = planPage(since, caller.head);
	if (isCaughtUp(plan.cursor, caller.head)) {
		return replyBody('records', [], { cursor: since, remaining: 0, news });
	}

	const { page, head, knownToken, missingMedia } = await readPage(db, caller.userId, plan);
	checkCursor(plan.cursor, head, knownToken);
	return replyBody('records', page.records, {
		...progressAfter(plan, page, head),
		missingMedia,
		news,
	});
}
