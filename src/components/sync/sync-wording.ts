import { counted, formatInstant } from '@/components/ui/wording';
import type { SyncStatus } from '@/services/sync/sync';
import type { SyncSummary } from '@/services/sync/sync-summary';

export function describeConflicts(count: number): string {
	return `${counted(count, 'entry was', 'entries were')} changed in two places`;
}

export function describeLastSync({ lastSyncedAt }: SyncStatus, now: number): string {
	return lastSyncedAt === null
		? 'Not synced yet'
		: `Last synced ${formatInstant(lastSyncedAt, now)}`;
}

/** A sentence for each thing that keeps this device and the server from agreeing. */
export function describeBacklog({
	pending,
	rejected,
	failedPhotos,
	unreadable,
}: SyncSummary): string[] {
	return [
		pending > 0 &&
			`${counted(pending, 'change is', 'changes are')} saved on this device, waiting to sync.`,
		failedPhotos > 0 &&
			`${counted(failedPhotos, 'photo')} didn’t upload. Sync now tries again.`,
		rejected > 0 && `The server refused ${counted(rejected, 'change')}.`,
		unreadable > 0 &&
			`${counted(unreadable, 'item')} from the server couldn’t be read. Updating Clasp may help.`,
	].filter((sentence) => sentence !== false);
}
