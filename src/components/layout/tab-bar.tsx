import { useIsFocused, useRouter } from 'expo-router';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWide } from '@/hooks/use-is-wide';

import { DestinationButton } from './destination-button';
import { DESTINATIONS } from './destinations';

export function TabBar(): ReactNode {
	const router = useRouter();
	const isFocused = useIsFocused();
	if (useIsWide()) return null;
	return (
		<View
			role="navigation"
			aria-hidden={!isFocused}
			className={cn(
				'flex-row justify-evenly border-t border-border bg-surface pt-2 pb-safe-or-2',
				!isFocused && 'web:invisible',
			)}
		>
			{DESTINATIONS.map((destination) => (
				<DestinationButton
					key={destination.name}
					destination={destination}
					onPress={() => router.navigate(destination.href)}
				/>
			))}
		</View>
	);
}
