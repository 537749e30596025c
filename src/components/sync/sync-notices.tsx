import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Info from 'lucide-react-native/icons/info';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { useAccount } from '@/hooks/use-account';
import { useAccountQuery } from '@/hooks/use-account-query';
import { useConflictReview } from '@/hooks/use-conflict-review';
import { useSyncNow, useSyncOutcome, useSyncStatus, useSyncSummary } from '@/hooks/use-sync';
import { dismissNotice, listNotices } from '@/services/sync/notices';

import { SyncProgress } from './sync-progress';
import { describeConflicts } from './sync-wording';

/** What sync has to tell the writer, if anything, for under a page's title. */
export function SyncNotices(): ReactNode {
	const account = useAccount();
	const { progress } = useSyncStatus();
	const { lastError } = useSyncOutcome();
	const conflicts = useSyncSummary()?.conflicts ?? 0;
	const notices = useAccountQuery(['notices'], listNotices, { isAside: true }).data ?? [];
	const dismiss = useMutation({ mutationFn: (id: number) => dismissNotice(account, id) });
	const sync = useSyncNow();
	const review = useConflictReview();

	if (!progress && lastError === null && conflicts === 0 && notices.length === 0) return null;
	return (
		<View className="gap-3 pt-4">
			{progress && <SyncProgress {...progress} />}
			{lastError !== null && !progress && (
				<Notice
					icon={CloudAlert}
					message={`Sync failed. ${lastError}`}
					action={{ label: 'Try again', onPress: sync.start }}
				/>
			)}
			{conflicts > 0 && (
				<Notice
					tone="warning"
					icon={Split}
					message={describeConflicts(conflicts)}
					action={{ label: 'Review', onPress: review }}
				/>
			)}
			{notices.map(({ id, message }) => (
				<Notice
					key={id}
					icon={Info}
					message={message}
					onDismiss={() => dismiss.mutate(id)}
				/>
			))}
			<ErrorNotice error={dismiss.error} />
		</View>
	);
}
