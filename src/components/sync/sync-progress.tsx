import type { ReactNode } from 'react';

import { Progress } from '@/components/ui/progress';
import type { SyncProgress as Transfer } from '@/services/sync/run-sync';

export function SyncProgress({ direction, done, total }: Transfer): ReactNode {
	return (
		<Progress
			label={direction === 'download' ? 'Downloading…' : 'Uploading…'}
			done={done}
			total={total}
		/>
	);
}
