import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { UnreachableError } from '@/ports/server';

import type { Context } from '../account/context';
import { describeError } from '../errors';
import type { ReadonlyStore } from '../store';
import { coalesce } from '../turns';
import { readCursor } from './cursor';
import { rereadSetAside } from './reread';
import { runSync, type SyncProgress } from './run-sync';
import { scheduleSync } from './sync-schedule';

export interface SyncStatus {
	readonly phase: 'idle' | 'syncing' | 'offline' | 'error';
	/** Milliseconds since 1970, or null if this device has never finished a sync. */
	readonly lastSyncedAt: number | null;
	/** Words for the writer, in the `error` phase. */
	readonly lastError: string | null;
	/** Set while a sync has more to move than one request holds. */
	readonly progress: SyncProgress | null;
}

export interface Sync {
	readonly status: ReadonlyStore<SyncStatus>;
	/** Resolves when a sync that began after this call has ended. `status` says how it went. */
	readonly now: () => Promise<void>;
	stop(): void;
}

function failureStatus(error: unknown): Partial<SyncStatus> {
	if (error instanceof UnreachableError) return { phase: 'offline' };
	return { phase: 'error', lastError: describeError(error) };
}

/** Syncs now and at every trigger from here on: one at a time, across tabs too. */
export async function startSync(context: Context): Promise<Sync> {
	const { clock, tabs } = context.ports;
	const { lastSyncedAt } = await context.database.read(readCursor);
	const status = createStore<SyncStatus>(() => ({
		phase: 'syncing',
		lastSyncedAt,
		lastError: null,
		progress: null,
	}));
	const schedule = scheduleSync(context, () => void now());

	let isStopped = false;

	async function run(): Promise<void> {
		if (isStopped) return;
		const isServerExpected = status.getState().phase === 'idle';
		status.setState({ phase: 'syncing', lastError: null });
		const outcome = await runSync(context, {
			isServerExpected,
			onProgress: (progress) => status.setState({ progress }),
		}).then(
			(): Partial<SyncStatus> => ({ phase: 'idle', lastSyncedAt: clock.now() }),
			failureStatus,
		);
		status.setState({ ...outcome, progress: null });
		if (!isStopped) schedule.noteResult(outcome.phase === 'idle');
	}

	const now = coalesce((work) => tabs.exclusively(`sync.${context.user.id}`, work), run);

	// If this fails they stay set aside, and reported, until the next launch.
	rereadSetAside(context).catch(noop);
	void now();
	return {
		status,
		now,
		stop() {
			isStopped = true;
			schedule.stop();
		},
	};
}
