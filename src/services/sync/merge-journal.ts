import type { JournalData } from '@clasp/contract';
import { isEqual, omit, pick } from 'es-toolkit';

import type { Copy, LocalJournal } from '@/db/record-types';

import { protectionOf, strongerProtection } from '../journals/protection';
import { type Meeting, rebase, relate } from '../records/lineage';
import { revise } from '../records/revise';

/** Fields that change together. */
interface Part {
	readonly name: 'title' | 'cover' | 'protection';
	readonly of: (data: JournalData) => Partial<JournalData>;
	/** What the writer would call a change, where that is less than `of`. */
	readonly meaning?: (data: JournalData) => unknown;
	/** Whose value stands when both sides changed it. */
	readonly winner: (mine: JournalData, theirs: JournalData) => JournalData;
}

const PARTS: readonly Part[] = [
	{ name: 'title', of: (data) => pick(data, ['title']), winner: (_mine, theirs) => theirs },
	{
		name: 'cover',
		of: (data) => pick(data, ['coverType', 'coverPreset', 'coverPhoto', 'mediaKeys']),
		meaning: (data) => [data.coverType, data.coverPreset, data.coverPhoto?.id],
		winner: (_mine, theirs) => theirs,
	},
	// Retired keys aren't merged but gathered, from both sides: see `keysToKeep`.
	{
		name: 'protection',
		of: (data) => omit(protectionOf(data), ['retiredKeys']),
		winner: strongerProtection,
	},
];

export interface MergedJournal {
	readonly journal: LocalJournal;
	/** This device's changes that gave way to the server's. */
	readonly overruled: readonly Part['name'][];
}

type JournalCopy = Copy<'journal'>;

interface Sides {
	readonly mine: JournalCopy;
	readonly theirs: JournalCopy;
	readonly base: JournalCopy | null;
}

function differIn(part: Part, one: JournalCopy, other: JournalCopy | null): boolean {
	const { meaning = part.of } = part;
	return !other || !isEqual(meaning(one.data), meaning(other.data));
}

function differ(one: JournalCopy, other: JournalCopy | null): boolean {
	return (
		(one.deletedAt === null) !== (other?.deletedAt === null) ||
		PARTS.some((part) => differIn(part, one, other))
	);
}

function mergePart(part: Part, { mine, theirs, base }: Sides): Partial<JournalData> {
	if (!differIn(part, mine, base)) return part.of(theirs.data);
	if (!differIn(part, theirs, base)) return part.of(mine.data);
	return part.of(part.winner(mine.data, theirs.data));
}

/** An edit beats a delete. */
function mergeDeletion({ mine, theirs, base }: Sides): string | null {
	const isEdited = [mine, theirs].some((side) => side.deletedAt === null && differ(side, base));
	return isEdited ? null : (theirs.deletedAt ?? mine.deletedAt);
}

function merge(sides: Sides): JournalCopy {
	return {
		data: PARTS.reduce(
			(data, part) => ({ ...data, ...mergePart(part, sides) }),
			sides.theirs.data,
		),
		deletedAt: mergeDeletion(sides),
	};
}

/** Journals never conflict: resolving a title by hand could otherwise undo a lock. */
export function mergeJournal(meeting: Meeting<'journal'>, changeId: string): MergedJournal {
	const { local, server } = meeting;
	const relation = relate(meeting);
	const serverAsIs = { ...server, unsynced: null };
	if (relation.is === 'behind') return { journal: serverAsIs, overruled: [] };
	if (relation.is === 'ahead') return { journal: rebase(local, server), overruled: [] };

	const merged = merge({ mine: local, theirs: server, base: relation.base });
	return {
		journal: differ(merged, server)
			? revise(rebase(local, server), { ...merged, changeId })
			: serverAsIs,
		overruled: PARTS.filter(
			(part) => differIn(part, local, relation.base) && differIn(part, local, merged),
		).map((part) => part.name),
	};
}
