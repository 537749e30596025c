import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { useGoBack } from '@/hooks/use-go-back';

import { Column } from './column';

interface Props extends PropsWithChildren {
	readonly parent: Href;
	readonly leavesStack?: boolean;
	readonly isBroad?: boolean;
}

export function TopBar({ parent, leavesStack, isBroad = false, children }: Props): ReactNode {
	const goBack = useGoBack(parent, leavesStack);
	return (
		<Column isBroad={isBroad} className="py-2 md:pt-6">
			<View className="-mx-3 flex-row items-center">
				<IconButton icon={ArrowLeft} label="Back" onPress={goBack} />
				<View className="flex-1 flex-row items-center justify-end gap-1">{children}</View>
			</View>
		</Column>
	);
}
