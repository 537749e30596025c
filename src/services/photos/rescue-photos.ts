import { sql } from 'drizzle-orm';
import { intersection } from 'es-toolkit';

import type { Queries } from '@/db/database';
import type { BlobName } from '@/db/named-blobs';
import { blobs } from '@/db/schema';
import { isAmong } from '@/db/statements';
import { UnreachableError } from '@/ports/server';

import type { Context } from '../account/context';
import { type JournalLock, loadLocks } from '../locks/journal-lock';
import { blobUnder, currentKeyId, keysOf, plainBlobAt } from './blob-keys';
import { download } from './find-picture';
import { findHeld, holdBlob } from './held-blobs';
import { isKeyShared } from './stale';
import { doubtUploads } from './upload-state';

// The server erases an encrypted journal's plaintext as soon as nothing names it. Undo or another
// device's edit can still bring a deleted photo back, so the device that sets this off keeps a copy.

/** The blobs that unsynced records have stopped naming, each with its journal. */
const RELEASED = sql`
	select ifnull(copies ->> '$.base.data.journalId', outbox.id), named.value
	from outbox, json_each(copies, '$.base.data.mediaKeys') as named
	where state = 'pending' and instr(copies, '"mediaKeys":["')
		and not exists (select 1 from blob_uses where blob_uses.key = named.value)`;

/** Writing isn't held up for good by a deleted photo that can't be fetched or stored. */
const MOST_FAILURES_IN_A_ROW = 3;

export interface Rescue {
	/** Whether what is pending now could erase a photo that `run` hasn't seen to. */
	isDue(queries: Queries): Promise<boolean>;
	run(): Promise<void>;
}

interface Erasure {
	readonly lock: JournalLock;
	readonly released: readonly string[];
	/** The server is about to learn that the journal is encrypted. */
	readonly isTurningOn: boolean;
}

/** Leaves out the blobs and the journals in `covered`. */
async function findErasures(queries: Queries, covered: ReadonlySet<string>): Promise<Erasure[]> {
	const encrypted = (await loadLocks(queries)).filter(
		({ journal, protection, isDisputed }) =>
			protection.keyId !== null && !isDisputed && journal.deletedAt === null,
	);
	if (encrypted.length === 0) return [];
	const rows = await queries.values<[journalId: string, key: string]>(RELEASED);
	return encrypted
		.map((lock) => ({
			lock,
			released: rows
				.filter(([id, key]) => id === lock.journal.id && !covered.has(key))
				.map(([, key]) => key),
			isTurningOn:
				lock.guard.sealedKeyId === null &&
				!isKeyShared(lock) &&
				!covered.has(lock.journal.id),
		}))
		.filter(({ released, isTurningOn }) => isTurningOn || released.length > 0);
}

/** The plaintext that will be erased, and of which there is no sealed copy here or on the server. */
async function findLastCopies(
	context: Context,
	{ lock, released, isTurningOn }: Erasure,
): Promise<BlobName[]> {
	const { media } = context.api;
	const listed = await media.unsealed(lock.journal.id, released);
	// At any other time, a blob that wasn't asked about could only be one that the server made up.
	const plain = (isTurningOn ? listed : intersection(listed, released)).map((key) =>
		plainBlobAt(lock.journal.id, key),
	);
	if (plain.length === 0) return [];
	const sealedKey = (blob: BlobName): string => blobUnder(currentKeyId(lock), blob).key;
	const lacking = new Set(await media.missing(plain.map(sealedKey)));
	for (const { key } of await findHeld(context, isAmong(blobs.key, [...lacking])))
		lacking.delete(key);
	return plain.filter((blob) => lacking.has(sealedKey(blob)));
}

/** Resolves to whether any was kept. One that fails is tried again after the rest. */
async function fetchAll(context: Context, wanted: readonly BlobName[]): Promise<boolean> {
	const queue = [...wanted];
	let hasKept = false;
	let failures = 0;
	for (const blob of queue) {
		try {
			const bytes = await download(context, blob);
			if (!bytes) continue;
			await holdBlob(context, { ...blob, state: 'doubted' }, bytes);
			hasKept = true;
			failures = 0;
		} catch {
			failures += 1;
			if (failures === MOST_FAILURES_IN_A_ROW) break;
			queue.push(blob);
		}
	}
	return hasKept;
}

async function keepLastCopies(context: Context, erasure: Erasure): Promise<void> {
	const last = await findLastCopies(context, erasure);
	if (last.length === 0) return;
	await context.database.write((queries) => doubtUploads(queries, keysOf(last)));
	const held = new Set(keysOf(await findHeld(context, isAmong(blobs.key, keysOf(last)))));
	const wanted = last.filter(({ key }) => !held.has(key));
	// Another device may have deleted more in the meantime.
	if (await fetchAll(context, wanted)) await keepLastCopies(context, erasure);
}

/** For one push. The photos' next round seals and uploads what it has kept. */
export function createRescue(context: Context): Rescue {
	const covered = new Set<string>();
	return {
		isDue: async (queries) => (await findErasures(queries, covered)).length > 0,
		async run() {
			const erasures = await context.database.read((queries) =>
				findErasures(queries, covered),
			);
			for (const erasure of erasures) {
				await keepLastCopies(context, erasure).catch((error: unknown) => {
					// Any other failure, as of a server too old for the call, would hold up writing for good.
					if (error instanceof UnreachableError) throw error;
				});
				if (erasure.isTurningOn) covered.add(erasure.lock.journal.id);
				for (const key of erasure.released) covered.add(key);
			}
		},
	};
}
