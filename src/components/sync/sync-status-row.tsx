import { compact } from 'es-toolkit';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useSyncStatus, useSyncSummary } from '@/hooks/use-sync';
import type { SyncStatus } from '@/services/sync/sync';
import type { SyncSummary } from '@/services/sync/sync-summary';

import { SyncProgress } from './sync-progress';
import { describeBacklog, describeLastSync } from './sync-wording';

const HEADLINES = {
	checking: { icon: Cloud, label: 'Checking…' },
	syncing: { icon: Cloud, label: 'Syncing…' },
	offline: { icon: CloudOff, label: 'Offline' },
	error: { icon: CloudAlert, label: 'Sync failed', tone: 'danger' },
	stuck: { icon: CloudAlert, label: 'Needs your attention', tone: 'warning' },
	waiting: { icon: CloudUpload, label: 'About to sync' },
	done: { icon: CloudCheck, label: 'Up to date', tone: 'success' },
} as const;

function standingOf(
	{ phase }: SyncStatus,
	summary: SyncSummary | undefined,
): keyof typeof HEADLINES {
	if (phase !== 'idle') return phase;
	if (!summary) return 'checking';
	const { conflicts, rejected, failedPhotos, unreadable, awaitingUnlock } = summary;
	if (conflicts + rejected + failedPhotos + unreadable + awaitingUnlock.length > 0)
		return 'stuck';
	return summary.pending > 0 ? 'waiting' : 'done';
}

export function SyncStatusRow(): ReactNode {
	const { clock } = useAccount().ports;
	const status = useSyncStatus();
	const summary = useSyncSummary();
	const details = compact([status.lastError, ...(summary ? describeBacklog(summary) : [])]);
	return (
		<View role="status">
			<Row
				{...HEADLINES[standingOf(status, summary)]}
				value={describeLastSync(status, clock.now())}
			>
				{details.map((detail) => (
					<Text key={detail} variant="detail">
						{detail}
					</Text>
				))}
				{status.progress && <SyncProgress {...status.progress} />}
			</Row>
		</View>
	);
}
