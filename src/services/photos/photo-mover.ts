import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { UnreachableError } from '@/ports/server';

import type { Context } from '../account/context';
import { describeError } from '../errors';
import type { ReadonlyStore } from '../store';
import type { Sync } from '../sync/sync';
import { coalesce } from '../turns';
import { sweepFiles } from './cache';
import { runPhotoRound } from './photo-round';
import { createUploadQueue } from './upload-queue';

export interface PhotoStatus {
	/** The photo that this tab is sending. */
	readonly uploadingId: string | null;
	/** Words for the writer, if the last round stopped for another reason than being offline. */
	readonly lastError: string | null;
}

/** Uploads, converts and fetches photos after each sync, and never in its way. */
export interface PhotoMover {
	readonly status: ReadonlyStore<PhotoStatus>;
	/** Resolves when all that can be done for now has been. */
	readonly now: () => Promise<void>;
	/** Syncs, and gives one photo all its tries again, or every photo that has failed. */
	retry(photoId?: string): Promise<void>;
	stop(): void;
}

export function startPhotoMover(context: Context, sync: Sync): PhotoMover {
	const { tabs, network } = context.ports;
	const status = createStore<PhotoStatus>(() => ({ uploadingId: null, lastError: null }));
	const queue = createUploadQueue(context, {
		onUploading: (uploadingId) => status.setState({ uploadingId }),
		onDue: () => void sync.now(),
	});
	let isOnline = false;
	let isOvertaken = false;
	let fetchedUpTo = 0;

	async function run(): Promise<void> {
		isOvertaken = false;
		const lastError = await runPhotoRound({
			context,
			queue,
			isOnline,
			fetchedUpTo,
			isOvertaken: () => isOvertaken,
			onRecordsChanged: () => void sync.now(),
			onFetchedUpTo(sequence) {
				if (!isOvertaken) fetchedUpTo = sequence;
			},
		}).then(
			() => null,
			(error: unknown) => (error instanceof UnreachableError ? null : describeError(error)),
		);
		status.setState({ lastError });
	}

	const runInTurn = coalesce((work) => tabs.exclusively(`photos.${context.user.id}`, work), run);

	function now(): Promise<void> {
		isOvertaken = true;
		return runInTurn();
	}

	const subscriptions = [
		sync.status.subscribe(({ phase }, before) => {
			if (phase === 'syncing' || before.phase !== 'syncing') return;
			isOnline = phase !== 'offline';
			void now();
		}),
		context.gate.unlocked.subscribe((passes) => {
			if (passes.size === 0) return;
			// A key tells which blobs of older, sealed entries are thumbnails.
			fetchedUpTo = 0;
			void now();
		}),
		// The sync that a new connection sets off is followed by a round.
		network.onChange((isConnected) => {
			if (isConnected) queue.reset().catch(noop);
		}),
	];
	// What this misses, the next launch finds.
	sweepFiles(context).catch(noop);

	return {
		status,
		now,
		async retry(photoId) {
			await Promise.allSettled([queue.reset(photoId)]);
			await sync.now();
		},
		stop: () => [...subscriptions, queue.stop].forEach((cancel) => cancel()),
	};
}
