import { asc, eq, gt, sql } from 'drizzle-orm';

import { entryCounts, records, UNSEALED } from '@/db/schema';
import { indexedUpTo } from '@/db/search-index';
import { builtOnce } from '@/db/statements';

import { decryptedEntries } from '../encryption/decrypted-entries';
import type { Pass } from '../locks/gate';
import { satisfies } from './criteria';
import { sourceByDate } from './find-by-date';
import { indexedSource } from './find-indexed';
import { glanceSize, type Hunt, type Source } from './hunt';
import { readSearchable, readStretch } from './searchable';

interface Sources {
	readonly sources: readonly Source[];
	/** Read before any of them: an entry that is indexed meanwhile is found twice, and not missed. */
	readonly upTo: number;
}

const selectPlainJournals = builtOnce((queries) =>
	queries.select().from(entryCounts).where(eq(entryCounts.keyId, UNSEALED)).prepare(),
);

const selectLater = builtOnce((queries) => {
	const { id, sequence, keyId } = records;
	return queries
		.select({ id, sequence, keyId })
		.from(records)
		.where(gt(sequence, sql.placeholder('upTo')))
		.orderBy(asc(sequence))
		.limit(sql.placeholder('limit'))
		.prepare();
});

async function plainSources(hunt: Hunt, open: readonly Pass[]): Promise<Sources> {
	const { context, criteria } = hunt;
	const limit = glanceSize(hunt);
	const { upTo, later, plain } = await context.database.read(async (queries) => {
		const indexed = await indexedUpTo(queries);
		return {
			upTo: indexed,
			later: await selectLater(queries).all({ upTo: indexed, limit }),
			plain: await selectPlainJournals(queries).all(),
		};
	});
	const passes = open.filter((pass) => plain.some((row) => row.journalId === pass.journalId));
	if (passes.length === 0) return { sources: [], upTo };

	const fewUnindexed: Source = async () => {
		const rows = later.filter(({ keyId }) => keyId === UNSEALED);
		const entries = await readSearchable(context, passes, rows);
		return { found: entries.filter((entry) => satisfies(entry, criteria)), reached: null };
	};
	const unindexedIn = (pass: Pass): Source =>
		sourceByDate(hunt, (before, size) =>
			readStretch(context, pass, {
				before,
				limit: size,
				isSealed: false,
				afterSequence: upTo,
			}),
		);
	const unindexed = later.length < limit ? [fewUnindexed] : passes.map(unindexedIn);
	return { sources: [indexedSource(hunt, passes), ...unindexed], upTo };
}

/** An entry is indexed, not yet indexed, or sealed, and there is a source for each. */
export async function sourcesFor(hunt: Hunt, passes: readonly Pass[]): Promise<Sources> {
	const { sources, upTo } = await plainSources(hunt, passes);
	const sealed = passes.map(async (pass) =>
		sourceByDate(hunt, (await decryptedEntries(hunt.context, pass)).olderThan),
	);
	return { sources: [...sources, ...(await Promise.all(sealed))], upTo };
}
