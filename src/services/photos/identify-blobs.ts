import { and, eq, sql } from 'drizzle-orm';
import { chunk, mapValues } from 'es-toolkit';

import { loadEntries } from '@/db/load-records';
import { blobsOf, type NamedBlob } from '@/db/named-blobs';
import { type LocalEntry, rivalsOf } from '@/db/record-types';
import { blobUses, records, UNKNOWN_KEY } from '@/db/schema';
import { isAmong, placeholders } from '@/db/statements';

import type { Context } from '../account/context';
import { readFields } from '../entries/entry-fields';
import type { Pass } from '../locks/gate';

const ENTRIES_AT_ONCE = 200;

async function sealedIn(entry: LocalEntry, { journalId, keys }: Pass): Promise<NamedBlob[]> {
	const copies = await Promise.all(
		[entry, ...rivalsOf(entry)].map(({ data }) => readFields(entry.id, data, keys)),
	);
	const photos = copies.flatMap((copy) => (copy && typeof copy !== 'string' ? copy.photos : []));
	return blobsOf(journalId, photos).map((blob) => ({ ...blob, recordId: entry.id }));
}

/** Opens each sealed entry once, to learn which photo each of its blobs holds, and under which key. */
export async function identifyBlobs({ database }: Context, pass: Pass): Promise<void> {
	if (pass.keys.size === 0) return;
	const { recordId, key, journalId, photoId, size, keyId, bytes } = blobUses;
	const unknown = await database.read((queries) =>
		queries
			.selectDistinct({ recordId })
			.from(blobUses)
			.where(and(eq(journalId, pass.journalId), eq(keyId, UNKNOWN_KEY))),
	);
	for (const ids of chunk(
		unknown.map((row) => row.recordId),
		ENTRIES_AT_ONCE,
	)) {
		await database.write(async (queries) => {
			const entries = await loadEntries(queries, { where: isAmong(records.id, ids) });
			const named = await Promise.all(entries.map((entry) => sealedIn(entry, pass)));
			await queries.runEach(
				queries
					.update(blobUses)
					.set(
						mapValues(
							placeholders({ photoId, size, keyId, bytes }),
							(value) => sql`${value}`,
						),
					)
					.where(
						and(
							eq(recordId, sql.placeholder('recordId')),
							eq(key, sql.placeholder('key')),
						),
					),
				named.flat(),
			);
		});
	}
}
