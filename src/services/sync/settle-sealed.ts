import { compact, difference } from 'es-toolkit';

import { type Copy, isWaiting, type LocalEntry } from '@/db/record-types';
import type { Random } from '@/ports/random';

import { withoutEmptyConflict } from '../conflicts/rivals';
import type { Keyring } from '../crypto/journal-key';
import { readFields, sameFields } from '../entries/entry-fields';
import { withBlobsOf } from '../photos/replace-photos';
import { type Meeting, relate } from '../records/lineage';
import { revise, unsyncedOf } from '../records/revise';
import { type SaySame, settleEntry } from './settle-entry';

/** Compares these copies of an entry by what they say once decrypted, as far as the keys allow. */
async function comparing(
	id: string,
	copies: readonly Copy<'entry'>[],
	keys: Keyring,
): Promise<SaySame> {
	const opened = new Map(
		await Promise.all(
			copies.map(async ({ data }) => [data, await readFields(id, data, keys)] as const),
		),
	);
	return ({ data: one }, { data: other }) => {
		if (!one || !other) return one === other;
		if (one.keyId !== null && one.body === other.body) return one.entryDate === other.entryDate;
		const [first = null, second = null] = [opened.get(one), opened.get(other)];
		if (first === 'damaged' || second === 'damaged') return false;
		return first === 'sealed' || second === 'sealed' ? 'unknown' : sameFields(first, second);
	};
}

/** Whether each copy names a blob that the other doesn't, as when a photo has been converted. */
function differInBlobs(one: Copy<'entry'>, other: Copy<'entry'>): boolean {
	const [first = [], second = []] = [one.data?.mediaKeys, other.data?.mediaKeys];
	return difference(first, second).length > 0 && difference(second, first).length > 0;
}

/** The server's copy may be older than ours, from a restore, and yet have the only blobs left. */
function mayBeRestored({ local, isServerRestored }: Meeting<'entry'>): boolean {
	return isServerRestored || isWaiting(local);
}

/** This device's text has won. Its photos take the server's blobs, the only ones sure to be there. */
async function keepingServerBlobs(
	meeting: Meeting<'entry'>,
	won: LocalEntry,
	keys: Keyring,
	random: Random,
): Promise<LocalEntry> {
	const { local, server } = meeting;
	if (mayBeRestored(meeting) && (await readFields(won.id, won.data, keys)) === 'sealed') {
		const { displaced } = unsyncedOf(won);
		return {
			...local,
			unsynced: { ...unsyncedOf(local), displaced, theirs: server, isUndecided: true },
		};
	}
	const data = await withBlobsOf(server.data, won, keys);
	return data === won.data
		? won
		: revise(won, { changeId: random.uuid(), data, deletedAt: null });
}

export async function settleWithKeys(
	meeting: Meeting<'entry'>,
	keys: Keyring,
	random: Random,
): Promise<LocalEntry> {
	const { local, server } = meeting;
	const relation = relate(meeting);
	const copies = relation.is === 'diverged' ? compact([local, server, relation.base]) : [];
	const saySame = await comparing(local.id, copies, keys);
	const settled = withoutEmptyConflict(settleEntry(meeting, saySame));
	if (settled.unsynced?.theirs || !differInBlobs(settled, server)) return settled;
	if (relation.is === 'ahead' && !mayBeRestored(meeting)) return settled;
	return keepingServerBlobs(meeting, settled, keys, random);
}

/** Drops each displaced copy that turns out to be just what the editor had loaded, sealed anew. */
async function settleDisplaced(entry: LocalEntry, keys: Keyring): Promise<LocalEntry> {
	if (!entry.unsynced) return entry;
	const copies = entry.unsynced.displaced.flatMap((copy) =>
		copy.unlessSameAs ? [copy, copy.unlessSameAs] : [],
	);
	const saySame = await comparing(entry.id, copies, keys);
	const displaced = entry.unsynced.displaced.flatMap((copy) => {
		const { unlessSameAs, ...revision } = copy;
		const isSame = unlessSameAs && saySame(copy, unlessSameAs);
		if (isSame === 'unknown') return [copy];
		return isSame ? [] : [revision];
	});
	return { ...entry, unsynced: { ...entry.unsynced, displaced } };
}

/** Settles an entry that has been waiting for a key. It stays as it is if it still must. */
export async function settleAgain(
	entry: LocalEntry,
	keys: Keyring,
	random: Random,
): Promise<LocalEntry> {
	if (!isWaiting(entry)) return entry;
	const local = await settleDisplaced(entry, keys);
	const server = local.unsynced?.theirs;
	const settled = server
		? await settleWithKeys({ local, server, isServerRestored: false }, keys, random)
		: withoutEmptyConflict(local);
	return isWaiting(settled) ? entry : settled;
}
