import { delay } from 'es-toolkit';

import { UNSEALED } from '@/db/schema';
import { SEQUENCE_LIMIT } from '@/db/search-index';

import type { Context } from '../account/context';
import { type DecryptedEntries, readerFor } from '../encryption/decrypted-entries';
import type { Pass } from '../locks/gate';
import { foldedText, satisfies } from './criteria';
import { findNewest, type Listed } from './find-newest';
import type { Found, Hunt } from './hunt';
import { isAfter, MINUTE_MS, minuteOf, newestFirst, type Place } from './place';

/** After this long the scan lets the screen draw the next letter. */
const SLICE_MS = 25;

const inOrder = new WeakMap<DecryptedEntries, Found[]>();

function placeAt(id: string, time: number): Place {
	const minute = minuteOf(time);
	// Within a minute these come before every stored sequence, so no two sources share a place.
	return { id, minute, sequence: SEQUENCE_LIMIT - ((minute + 1) * MINUTE_MS - time) };
}

function placeOf({ id, keyId, entryTime }: Listed): Place[] {
	return keyId === UNSEALED ? [] : [placeAt(id, entryTime ?? 0)];
}

function ordered(entries: DecryptedEntries): readonly Found[] {
	const list =
		inOrder.get(entries) ??
		Array.from(entries, ([id, fields]) => ({
			fields,
			...placeAt(id, Date.parse(fields.entryDate)),
		})).sort(newestFirst);
	inOrder.set(entries, list);
	return list;
}

async function scan(hunt: Hunt, entries: DecryptedEntries): Promise<Found[]> {
	const found: Found[] = [];
	let sliceStart = performance.now();
	for (const entry of ordered(entries)) {
		const isMatch = isAfter(hunt.after, entry) && satisfies(entry.fields, hunt.criteria);
		if (isMatch && found.push(entry) === hunt.wanted) break;
		if (performance.now() - sliceStart < SLICE_MS) continue;
		await delay(0, { signal: hunt.signal });
		sliceStart = performance.now();
	}
	return found;
}

export async function findSealed(hunt: Hunt, pass: Pass): Promise<Found[]> {
	const reader = readerFor(hunt.context, pass);
	const newest = !reader.hasCaughtUp() && (await findNewest(hunt, pass.journalId, placeOf));
	return newest || scan(hunt, await reader.all());
}

/** Decrypts and folds the unlocked journals while the writer is still thinking of a word. */
export async function prepareSealed(context: Context, signal: AbortSignal): Promise<void> {
	for (const pass of context.gate.unlocked.getState().values()) {
		const reader = readerFor(context, pass);
		do {
			await context.precedence.giveWay();
			if (signal.aborted) return;
			(await reader.readMore()).forEach(foldedText);
		} while (!reader.hasCaughtUp());
		ordered(await reader.all());
	}
}
