import { max } from 'drizzle-orm';

import type { Queries } from './database';
import { records } from './schema';
import { builtOnce } from './statements';

const selectLast = builtOnce((queries) =>
	queries
		.select({ sequence: max(records.sequence) })
		.from(records)
		.prepare(),
);

/** The `sequence` of the newest write to any record, or 0 if there is none. */
export async function lastWrite(queries: Queries): Promise<number> {
	return (await selectLast(queries).all())[0]?.sequence ?? 0;
}
