import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { journalPath } from '@/hooks/paths';
import { useSyncSummary } from '@/hooks/use-sync';

/** The locked journals that hold sync up, each leading to its Unlock screen. */
export function AwaitingUnlock(): ReactNode {
	const router = useRouter();
	const journals = useSyncSummary()?.awaitingUnlock ?? [];
	if (journals.length === 0) return null;
	return (
		<RowGroup title="Waiting to be unlocked">
			{journals.map(({ id, title }) => (
				<Row
					key={id}
					icon={Lock}
					tone="warning"
					label={title}
					value="Unlock it to finish syncing its changes."
					hasChevron
					onPress={() => router.navigate(journalPath(id))}
				/>
			))}
		</RowGroup>
	);
}
