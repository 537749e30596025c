import { unreadableRecords } from '@/db/schema';

import type { Context } from '../account/context';
import { applyRecords } from './apply-records';
import { readCursor } from './cursor';
import { screenRecords } from './screen-records';
import { reviveJournalsInUse } from './tombstones';

/** No pull repeats a record that was set aside, and this release may be one that can read it. */
export async function rereadSetAside(context: Context): Promise<void> {
	if ((await context.database.read((queries) => queries.$count(unreadableRecords))) === 0) return;
	const hasReadAny = await context.database.write(async (queries) => {
		const rows = await queries.select().from(unreadableRecords);
		const { valid } = await screenRecords(
			queries,
			rows.map(({ record }) => record),
		);
		if (valid.length === 0) return false;
		const isServerRestored = (await readCursor(queries)).recovery === 'cursor_unknown';
		await applyRecords({ context, queries, isServerRestored }, valid);
		await reviveJournalsInUse(context, queries);
		return true;
	});
	if (hasReadAny) context.changes.emit('sync');
}
