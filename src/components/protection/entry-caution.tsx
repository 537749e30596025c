import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { EntryOverview } from '@/services/entries/entry-overview';

import { UNREADABLE } from './unreadable-wording';

const SUSPECT = { icon: ShieldAlert, title: 'Arrived unencrypted' };

/** The line on an entry's card that says why it can't be read, or shouldn't be trusted. */
export function EntryCaution({ entry }: { readonly entry: EntryOverview }): ReactNode {
	if (!entry.unreadable && !entry.isSuspect) return null;
	const { icon, title } = entry.unreadable ? UNREADABLE[entry.unreadable] : SUSPECT;
	return (
		<View className="flex-row items-center gap-2 py-1">
			<Icon as={icon} size={18} tone="warning" />
			<Text variant="label" tone="warning" className="flex-1 text-sm">
				{title}
			</Text>
		</View>
	);
}
