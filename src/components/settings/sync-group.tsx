import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';

import { SyncStatusRow } from '@/components/sync/sync-status-row';
import { describeConflicts } from '@/components/sync/sync-wording';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useConflictReview } from '@/hooks/use-conflict-review';
import { useSyncNow, useSyncSummary } from '@/hooks/use-sync';

export function SyncGroup(): ReactNode {
	const conflicts = useSyncSummary()?.conflicts ?? 0;
	const sync = useSyncNow();
	const review = useConflictReview();
	return (
		<RowGroup title="Sync">
			<SyncStatusRow />
			<Row icon={RefreshCw} label="Sync now" onPress={sync.start} />
			{conflicts > 0 && (
				<Row
					icon={Split}
					tone="warning"
					label="Conflicts"
					value={describeConflicts(conflicts)}
					hasChevron
					onPress={review}
				/>
			)}
		</RowGroup>
	);
}
