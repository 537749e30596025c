import { useMutation } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DangerDialog } from '@/components/ui/danger-dialog';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { counted } from '@/components/ui/wording';
import { useAccount } from '@/hooks/use-account';
import { useClient } from '@/hooks/use-client';
import { useSyncNow, useSyncOutcome, useSyncSummary } from '@/hooks/use-sync';

export function SignOutDialog({ onClose }: { readonly onClose: () => void }): ReactNode {
	const { mutate, isPending, error } = useMutation({ mutationFn: useClient().signOut });
	const summary = useSyncSummary();
	const reports = useStore(useAccount().intake.reports);
	// Photos that wait for their journal to be unlocked are in no entry yet.
	const waiting = sumBy(Object.values(reports), ({ total, done }) => total - done);
	const isOffline = useSyncOutcome().phase === 'offline';
	const sync = useSyncNow();
	const syncFirst = { label: sync.isRunning ? 'Syncing…' : 'Sync first', onPress: sync.start };
	return (
		<DangerDialog
			title="Sign out?"
			action={{ label: 'Sign out', onPress: mutate }}
			isBusy={isPending}
			error={error}
			onClose={onClose}
		>
			{!summary && <Notice tone="warning" message="Any unsynced changes will be lost" />}
			{summary && summary.unsynced > 0 && (
				<Notice
					tone="danger"
					message={`${counted(summary.unsynced, 'unsynced change')} will be lost`}
					action={summary.pending > 0 && !isOffline ? syncFirst : undefined}
				/>
			)}
			{waiting > 0 && (
				<Notice
					tone="danger"
					message={`${counted(waiting, 'photo')} still being added will be lost. If the journal is locked, unlock it first.`}
				/>
			)}
			<Text tone="muted">
				Your journals will be removed from this device. All that has synced comes back when
				you sign in again.
			</Text>
		</DangerDialog>
	);
}
