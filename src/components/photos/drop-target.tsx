import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOfferedPhotos } from '@/hooks/use-photo-intake';
import type { EntryAddress } from '@/services/entries/read-entry';

/** Makes the whole page take pasted and dropped photos. */
export function DropTarget({ address }: { readonly address: EntryAddress }): ReactNode {
	if (!useOfferedPhotos(address)) return null;
	return (
		<View className="pointer-events-none absolute inset-3 z-20 items-center justify-center gap-3 rounded-panel border-2 border-dashed border-muted bg-background/95">
			<Icon as={ImagePlus} size={40} tone="muted" />
			<Text variant="heading">Drop photos to add them</Text>
		</View>
	);
}
