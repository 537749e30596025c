import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { photoRemovals } from '../db/schema';

type RemovalContext = Pick<Context, 'db' | 'media'>;

export async function removePhotosOf({ db, media }: RemovalContext, userId: string): Promise<void> {
	await media.removeAll(userId);
	await db.delete(photoRemovals).where(eq(photoRemovals.userId, userId));
}

/** Ends the account deletions that were cut short between the database and the blob store. */
export async function finishPhotoRemovals(context: RemovalContext): Promise<void> {
	for (const { userId } of await context.db.select().from(photoRemovals)) {
		await removePhotosOf(context, userId);
	}
}
