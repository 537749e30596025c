import { differenceBy, noop } from 'es-toolkit';

import type { Cancel } from '@/ports/cancel';

import type { Account } from '../account/account';
import type { EntryOverview } from '../entries/entry-overview';
import { listConflicts } from './conflicts';

/** As each sync from now on ends, tells of the conflicts that it found in open journals, if any. */
export function watchConflicts(
	account: Account,
	onFound: (entries: readonly EntryOverview[]) => void,
): Cancel {
	const read = (): Promise<EntryOverview[] | void> => listConflicts(account).catch(noop);
	let known = read();
	let isWatching = true;

	async function compare(): Promise<void> {
		const earlier = known;
		known = read();
		const [before, after] = await Promise.all([earlier, known]);
		const found = before && after ? differenceBy(after, before, ({ id }) => id) : [];
		if (isWatching && found.length > 0) onFound(found);
	}

	const unsubscribe = account.sync.status.subscribe(({ phase }) => {
		if (phase !== 'syncing') void compare();
	});
	return () => {
		isWatching = false;
		unsubscribe();
	};
}
