import { type Copy, type LocalEntry, type Revision, type Versioned } from '@/db/record-types';

import { includes, type Meeting, rebase, relate } from '../records/lineage';
import { revisionOf, unsyncedOf } from '../records/revise';

export type SaySame = (one: Copy<'entry'>, other: Copy<'entry'>) => boolean | 'unknown';

type Winner = 'server' | 'device' | 'neither' | 'unknown';

/** Written over nothing, as when Undo brings back an entry whose tombstone was forgotten here. */
function isBegunHere(local: LocalEntry): boolean {
	const { base, sent } = unsyncedOf(local);
	return base === null && local.history.length === sent.length;
}

/** A purged tombstone can't say whether it deleted our base or a copy that we sent since. */
function isBaseInDoubt({ local, server }: Meeting<'entry'>): boolean {
	return server.version === 0 && unsyncedOf(local).sent.length > 0;
}

function decide(meeting: Meeting<'entry'>, saySame: SaySame): Winner {
	const { local, server } = meeting;
	const relation = relate(meeting);
	if (relation.is === 'behind') return 'server';
	if (relation.is === 'ahead') return 'device';
	const isSame = saySame(local, server);
	if (isSame === true) return 'server';
	if (isBaseInDoubt(meeting)) return 'neither';
	if (!relation.base && !server.data && isBegunHere(local)) return 'device';
	const [isOursBase, isTheirsBase] = [local, server].map(
		(side) => relation.base !== null && saySame(side, relation.base),
	);
	if (isOursBase === true) return 'server';
	if (isTheirsBase === true) return 'device';
	return [isSame, isOursBase, isTheirsBase].includes('unknown') ? 'unknown' : 'neither';
}

/** A restored server may have lost the copy that we were in conflict with. We still hold it. */
function heldOnlyHere({ local, isServerRestored }: Meeting<'entry'>): readonly Revision<'entry'>[] {
	const { theirs, displaced } = unsyncedOf(local);
	return theirs && isServerRestored ? [revisionOf(theirs), ...displaced] : displaced;
}

function withoutBase(entry: LocalEntry): LocalEntry {
	return { ...entry, unsynced: { ...unsyncedOf(entry), base: null } };
}

/** A base that a restore has lost mustn't count when the conflict meets a later server copy. */
function withoutLostBase({ local, server, isServerRestored }: Meeting<'entry'>): LocalEntry {
	const unsynced = unsyncedOf(local);
	if (!isServerRestored || !unsynced.base || includes(server, unsynced.base)) return local;
	return withoutBase(local);
}

function withRivals(
	entry: LocalEntry,
	theirs: Versioned<'entry'> | null,
	displaced: readonly Revision<'entry'>[],
	isUndecided = false,
): LocalEntry {
	if (!entry.unsynced && !theirs && displaced.length === 0) return entry;
	return { ...entry, unsynced: { ...unsyncedOf(entry), theirs, displaced, isUndecided } };
}

/** Our own record of the server's copy may have been converted along with ours: see `recast`. */
function asHeldHere({ local, server }: Meeting<'entry'>): Versioned<'entry'> {
	const { base, sent } = unsyncedOf(local);
	const held = [base, ...sent].find((copy) => copy?.changeId === server.changeId);
	return held ? { ...server, data: held.data } : server;
}

/** What an entry becomes on meeting the server's copy. In doubt it keeps both, as a conflict. */
export function settleEntry(meeting: Meeting<'entry'>, saySame: SaySame): LocalEntry {
	const { local, server } = meeting;
	const displaced = heldOnlyHere(meeting);
	const notOnServer = displaced.filter((revision) => !includes(server, revision));
	switch (decide(meeting, saySame)) {
		case 'server':
			return withRivals({ ...server, unsynced: null }, null, notOnServer);
		case 'device':
			return withRivals(rebase(local, asHeldHere(meeting)), null, displaced);
		case 'neither': {
			// Ours didn't start from a copy that it displaced, so that one mustn't live on as its base.
			const ours =
				notOnServer.length < displaced.length
					? withoutBase(local)
					: withoutLostBase(meeting);
			return withRivals(ours, server, notOnServer);
		}
		case 'unknown':
			// The server's copy may yet prove to be no rival, so it can't stand in for a displaced one.
			return withRivals(withoutLostBase(meeting), server, displaced, true);
	}
}
