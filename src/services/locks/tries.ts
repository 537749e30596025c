import { millisecondsInSecond } from 'date-fns/constants';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { TryCount } from '@/db/schema';
import type { Ports } from '@/ports';
import type { Cancel } from '@/ports/cancel';

import { ClaspError } from '../errors';
import type { ReadonlyStore } from '../store';

/** Where the count for one secret is kept, so that it survives a restart. */
export interface TryRecord {
	readonly name: string;
	read(): Promise<TryCount | null>;
	write(count: TryCount): Promise<void>;
}

/** Slows the guessing of one secret. */
export interface Tries {
	readonly count: ReadonlyStore<TryCount>;
	/** Counts a try, then runs `check`, which gives null for a wrong secret. */
	attempt<Result>(check: () => Promise<Result | null>): Promise<Result | null>;
	stop(): void;
}

export class LockedOutError extends ClaspError {
	override readonly name = 'LockedOutError';

	constructor() {
		super('Too many wrong tries. Wait a little, then try again.');
	}
}

const TRIES_PER_LOCKOUT = 5;
const FIRST_LOCKOUT_SECONDS = 30;
const CLEAN: TryCount = { failures: 0, secondsLeft: 0 };

function afterFailure(count: TryCount): TryCount {
	const failures = count.failures + 1;
	const lockouts = failures / TRIES_PER_LOCKOUT;
	return {
		failures,
		secondsLeft: Number.isInteger(lockouts) ? FIRST_LOCKOUT_SECONDS * 2 ** (lockouts - 1) : 0,
	};
}

/** A lockout runs down on timers, while the app runs, so that changing the date doesn't end it. */
export function createTries({ clock, tabs }: Ports, record: TryRecord): Tries {
	const count = createStore(() => CLEAN);
	let cancelTick: Cancel | undefined;
	let isStopped = false;

	function show(next: TryCount): void {
		count.setState(next);
		cancelTick?.();
		if (next.secondsLeft > 0 && !isStopped)
			cancelTick = clock.after(millisecondsInSecond, tick);
	}

	function withStored<Result>(
		work: (stored: TryCount) => Result | Promise<Result>,
	): Promise<Result> {
		return tabs.exclusively(`tries.${record.name}`, async () =>
			work((await record.read()) ?? CLEAN),
		);
	}

	function tick(): void {
		const own = count.getState();
		withStored(async (stored) => {
			// Each tab counts from its own last figure, so that more tabs don't make time pass faster.
			const isSameLockout = stored.failures === own.failures;
			const next = isSameLockout
				? { ...stored, secondsLeft: Math.min(stored.secondsLeft, own.secondsLeft - 1) }
				: stored;
			await record.write(next);
			show(next);
		}).catch(() => show(own));
	}

	// Only the display depends on this read: a try reads the stored count again.
	withStored(show).catch(noop);

	return {
		count,
		attempt: (check) =>
			withStored(async (stored) => {
				show(stored);
				if (stored.secondsLeft > 0) throw new LockedOutError();
				// Counted before the answer is looked at, so that ending the app doesn't make a try free.
				const [, result] = await Promise.all([record.write(afterFailure(stored)), check()]);
				if (result !== null) await record.write(CLEAN);
				show(result === null ? afterFailure(stored) : CLEAN);
				return result;
			}),
		stop() {
			isStopped = true;
			cancelTick?.();
		},
	};
}
