import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSyncOutcome } from '@/hooks/use-sync';

/** Being offline is no fault, so it gets a word and not a warning. */
export function OfflineMark(): ReactNode {
	if (useSyncOutcome().phase !== 'offline') return null;
	return (
		<View
			role="status"
			className="flex-row items-center gap-1.5 rounded-full bg-default px-3 py-1.5"
		>
			<Icon as={CloudOff} size={14} tone="muted" />
			<Text variant="caption" tone="muted">
				Offline
			</Text>
		</View>
	);
}
