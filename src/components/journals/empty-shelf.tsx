import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { Signpost } from '@/components/ui/signpost';
import { useSyncOutcome } from '@/hooks/use-sync';

export function EmptyShelf({ onCreate }: { readonly onCreate: () => void }): ReactNode {
	const { phase, lastSyncedAt } = useSyncOutcome();

	// A writer on a new device shouldn't be told, even for a moment, that they have no journals.
	if (phase === 'syncing' && lastSyncedAt === null) {
		return <Signpost icon={CloudDownload} title="Looking for your journals…" />;
	}
	if (phase !== 'idle' && lastSyncedAt === null) {
		return (
			<Signpost
				icon={CloudOff}
				title="Not synced yet"
				detail="Any journals you have will arrive once Clasp can sync."
			/>
		);
	}
	return (
		<Signpost
			icon={NotebookPen}
			title={'No journals yet.\nCreate your first journal.'}
			action={{ label: 'Create a journal', onPress: onCreate }}
		/>
	);
}
