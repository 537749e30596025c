import { cn } from 'heroui-native/utils';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { SyncState } from '@/db/record-types';

const LOOKS = {
	synced: { icon: CloudCheck, tone: 'muted' },
	pending: { icon: CloudUpload, tone: 'ink' },
	conflict: { icon: Split, tone: 'warning' },
} as const;

export function SyncBadge({ state }: { readonly state: SyncState }): ReactNode {
	const { icon, tone } = LOOKS[state];
	return (
		<View
			className={cn(
				'flex-row items-center gap-1',
				state === 'conflict' && '-my-1 rounded-full bg-warning-wash px-2.5 py-1',
			)}
		>
			<Icon as={icon} size={14} tone={tone} />
			<Text variant="caption" tone={tone}>
				{state}
			</Text>
		</View>
	);
}
