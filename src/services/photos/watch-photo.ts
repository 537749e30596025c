import type { Photo } from '@clasp/contract';
import { once, Semaphore } from 'es-toolkit';

import type { PhotoSize } from '@/db/named-blobs';
import type { Cancel } from '@/ports/cancel';
import type { ImageLink } from '@/ports/images';

import type { Account } from '../account/account';
import { describeError } from '../errors';
import { readPhoto } from './read-photo';

/** Nothing tells this device when another has finished uploading. */
const RETRY_MS = 10_000;
const ROWS_AT_ONCE = 3;
/** A slow download gives up its turn, so that thumbnails on this device don't wait for it. */
const LONGEST_TURN_MS = 1000;

const rowTurns = new WeakMap<Account, Semaphore>();

/** Keeps a list's thumbnails from queueing up in the database ahead of its next page. */
async function inRowTurn(account: Account, work: () => Promise<void>): Promise<void> {
	const turns = rowTurns.get(account) ?? new Semaphore(ROWS_AT_ONCE);
	rowTurns.set(account, turns);
	await turns.acquire();
	const release = once(() => turns.release());
	const cancel = account.ports.clock.after(LONGEST_TURN_MS, release);
	await account.precedence.claim(work()).finally(cancel).finally(release);
}

export interface PhotoRequest {
	readonly journalId: string;
	readonly photo: Photo;
	readonly size: PhotoSize;
	/** Waits this long, and then for its turn, so that a row flung past costs no read. */
	readonly delayMs?: number;
}

/** It has neither while the photo loads. */
export interface PhotoSight {
	readonly uri?: string;
	readonly problem?: string;
}

/** Gives a photo an address, which ends with the watch or when its journal locks. Nothing is cached. */
export function watchPhoto(
	account: Account,
	{ journalId, photo, size, delayMs = 0 }: PhotoRequest,
	listener: (sight: PhotoSight) => void,
): Cancel {
	const { clock, images } = account.ports;
	let link: ImageLink | undefined;
	let cancelWait: Cancel | undefined;
	let hasFailed = false;
	/** Goes up to disown a read that is under way. */
	let round = 0;

	function drop(): void {
		round += 1;
		hasFailed = false;
		cancelWait?.();
		link?.release();
		link = undefined;
	}

	async function load(): Promise<void> {
		drop();
		const own = round;
		try {
			const jpeg = await readPhoto(account, journalId, photo, size);
			if (own !== round) return;
			link = images.link(jpeg);
			listener({ uri: link.uri });
		} catch (error) {
			if (own !== round) return;
			hasFailed = true;
			cancelWait = clock.after(RETRY_MS, () => void load());
			listener({ problem: describeError(error) });
		}
	}

	async function loadIfWanted(): Promise<void> {
		if (round === 0) await load();
	}

	const subscriptions = [
		account.gate.locked.subscribe(({ journalIds }, before) => {
			const hasLocked = journalIds.has(journalId) && !before.journalIds.has(journalId);
			if (!hasLocked) return;
			listener({});
			// A cover behind a mere password may still be shown.
			void load();
		}),
		account.gate.unlocked.subscribe(() => {
			if (hasFailed) void load();
		}),
		account.sync.status.subscribe(({ phase }, before) => {
			if (hasFailed && phase === 'idle' && before.phase === 'syncing') void load();
		}),
	];
	if (delayMs > 0) cancelWait = clock.after(delayMs, () => void inRowTurn(account, loadIfWanted));
	else void load();
	return () => [...subscriptions, drop].forEach((cancel) => cancel());
}
