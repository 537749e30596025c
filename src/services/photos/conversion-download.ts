import { and, eq, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { blobUses } from '@/db/schema';

import type { Context } from '../account/context';
import { readJournal, requirePass } from '../locks/gated-reads';
import { identifyBlobs } from './identify-blobs';

const IS_ELSEWHERE = sql`not exists (
	select 1 from blobs where blobs.photo_id = blob_uses.photo_id and blobs.size = 'full')`;

/** The bytes of photos, thumbnails aside, that changing this journal's encryption would download. */
export async function measureConversionDownload(
	context: Context,
	journalId: string,
): Promise<number> {
	await identifyBlobs(context, await requirePass(context, journalId));
	const photos = await readJournal(context, journalId, (queries) =>
		queries
			.selectDistinct({ id: blobUses.photoId, bytes: blobUses.bytes })
			.from(blobUses)
			.where(and(eq(blobUses.journalId, journalId), IS_ELSEWHERE)),
	);
	return sumBy(photos, ({ bytes }) => bytes);
}
