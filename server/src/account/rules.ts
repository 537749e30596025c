import { ApiError, type Device, LIMITS, type LockName, type Reset } from '@clasp/contract';

import { DAY_MS } from '../durations';
import type { RecordFacts } from '../sync/rules/stored-record';

export interface StoredDevice {
	readonly id: string;
	readonly deviceName: string;
	readonly createdAt: Date;
	readonly seenAt: Date;
	readonly endedAt: Date | null;
}

export interface StoredReset extends LockName {
	readonly id: string;
	readonly requestedAt: Date;
}

type StoredJournal = Pick<RecordFacts, 'protection' | 'buriedAt'>;

export function describeDevice(device: StoredDevice, callerSessionId: string): Device {
	return {
		id: device.id,
		name: device.deviceName,
		signedInAt: device.createdAt.toISOString(),
		lastSeenAt: device.seenAt.toISOString(),
		isCurrent: device.id === callerSessionId,
		isSignedIn: device.endedAt === null,
	};
}

export function describeReset({ id, journalId, kdfSalt, requestedAt }: StoredReset): Reset {
	const readyAt = new Date(requestedAt.getTime() + LIMITS.resetDays * DAY_MS).toISOString();
	return { id, journalId, kdfSalt, requestedAt: requestedAt.toISOString(), readyAt };
}

/** A reset is void once this is false. */
export function hasLock(journal: StoredJournal | undefined, { kdfSalt }: LockName): boolean {
	return journal?.buriedAt === null && journal.protection?.kdfSalt === kdfSalt;
}

export function checkLock(journal: StoredJournal | undefined, lock: LockName): void {
	if (hasLock(journal, lock)) return;
	throw new ApiError('reset_void', 'This journal’s lock has changed. Sync, then try again.');
}

export function checkReady(reset: Reset | undefined, now: Date): void {
	if (!reset) {
		const message = 'This request was cancelled, because the journal was unlocked or changed.';
		throw new ApiError('reset_void', message);
	}
	if (now < new Date(reset.readyAt)) {
		throw new ApiError('reset_waiting', `The wait of ${LIMITS.resetDays} days isn’t over yet.`);
	}
}
