import type { RecordKind } from '@clasp/contract';
import { uniq } from 'es-toolkit';

import type { LocalRecord, Revision, Versioned } from '@/db/record-types';

import { revisionOf, unsyncedOf, type UnsyncedRecord } from './revise';

/** How this device's copy stands to the server's. */
export type Relation<Kind extends RecordKind> =
	| { readonly is: 'behind' }
	| { readonly is: 'ahead' }
	| { readonly is: 'diverged'; readonly base: Revision<Kind> | null };

export interface Meeting<Kind extends RecordKind> {
	readonly local: LocalRecord<Kind>;
	readonly server: Versioned<Kind>;
	/** After a restore, the server's copy need not descend from the one that it gave us before. */
	readonly isServerRestored: boolean;
}

export function includes(copy: Versioned<RecordKind>, { changeId }: Revision<RecordKind>): boolean {
	return copy.changeId === changeId || copy.history.includes(changeId);
}

/** Compares by change ids alone. Neither a clock nor a version number says which copy is newer. */
export function relate<Kind extends RecordKind>(meeting: Meeting<Kind>): Relation<Kind> {
	const { local, server, isServerRestored } = meeting;
	if (includes(server, local)) return { is: 'behind' };
	if (includes(local, server)) return { is: 'ahead' };
	if (!local.unsynced && !isServerRestored) return { is: 'behind' };

	const { sent, base } = unsyncedOf(local);
	const unacknowledged = sent.find((revision) => includes(server, revision));
	if (unacknowledged) return { is: 'diverged', base: unacknowledged };
	const isBaseShared = base !== null && (!isServerRestored || includes(server, base));
	return { is: 'diverged', base: isBaseShared ? base : null };
}

/** Keeps this device's copy, to be pushed over the server's. */
export function rebase<Kind extends RecordKind>(
	local: LocalRecord<Kind>,
	server: Versioned<Kind>,
): UnsyncedRecord<Kind> {
	return {
		...local,
		version: Math.max(local.version, server.version + 1),
		history: includes(local, server)
			? local.history
			: uniq([server.changeId, ...local.history, ...server.history]),
		unsynced: {
			...unsyncedOf(local),
			baseVersion: server.version,
			base: revisionOf(server),
			// A request still on its way can land later, so only what the server has is forgotten.
			sent: unsyncedOf(local).sent.filter((revision) => !includes(server, revision)),
			theirs: null,
		},
	};
}
