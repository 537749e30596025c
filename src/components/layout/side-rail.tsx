import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Mark } from '@/components/ui/mark';
import { Text } from '@/components/ui/text';
import { useIsOnTab } from '@/hooks/use-is-on-tab';
import { useIsWide } from '@/hooks/use-is-wide';

import { DestinationButton } from './destination-button';
import { type Destination, DESTINATIONS } from './destinations';

export function SideRail(): ReactNode {
	const router = useRouter();
	const isOnTab = useIsOnTab();
	if (!useIsWide()) return null;

	function open({ href }: Destination): void {
		if (isOnTab) router.navigate(href);
		else router.dismissTo(href);
	}

	return (
		<View role="navigation" className="w-56 gap-1 border-r border-border px-3 pt-safe-offset-7">
			<View className="mb-6 flex-row items-center gap-2 px-3">
				<Mark size={32} />
				<Text variant="title">Clasp</Text>
			</View>
			{DESTINATIONS.map((destination) => (
				<DestinationButton
					key={destination.name}
					destination={destination}
					onPress={() => open(destination)}
				/>
			))}
		</View>
	);
}
