import { difference } from 'es-toolkit';

import type { Context } from '../account/context';
import { loadLocks } from '../locks/journal-lock';
import { readNews } from '../news/stored-news';
import { listUnlocks, overruledResets } from './unlocks';

export interface PendingReset {
	readonly id: string;
	readonly journalId: string;
	readonly kdfSalt: string;
	readonly title: string;
	/** Nothing can open an encrypted journal without its passphrase, so its reset deletes it. */
	readonly isDeletion: boolean;
	/** Milliseconds since 1970, on the server's clock. */
	readonly readyAt: number;
	/** This device's estimate. The server has the last word. */
	readonly isReady: boolean;
}

/** Works offline, and leaves out those that this device has cancelled or made void. */
export function listPendingResets({ database, ports }: Context): Promise<PendingReset[]> {
	return database.read(async (queries) => {
		const stored = await readNews(queries);
		if (!stored?.news.resets.length) return [];
		const overruled = overruledResets(stored, await listUnlocks(queries));
		const locks = await loadLocks(queries);
		const serverNow = ports.clock.now() + stored.serverLead;

		return difference(stored.news.resets, overruled).flatMap((reset) => {
			const { id, journalId, kdfSalt } = reset;
			const lock = locks.find(({ journal }) => journal.id === journalId);
			if (lock?.journal.deletedAt !== null || lock.protection.kdfSalt !== kdfSalt) return [];
			const readyAt = Date.parse(reset.readyAt);
			return {
				id,
				journalId,
				kdfSalt,
				title: lock.journal.data.title,
				isDeletion: lock.protection.protection === 'encrypted',
				readyAt,
				isReady: readyAt <= serverNow,
			};
		});
	});
}
