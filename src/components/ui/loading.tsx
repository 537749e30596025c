import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';

/** Most local reads end sooner, and a spinner that flashes makes them feel slow. */
const QUIET_MS = 300;

export function Loading(): ReactNode {
	const { muted } = usePalette();
	const [isSlow, setIsSlow] = useState(false);
	useEffect(() => {
		const timer = setTimeout(() => setIsSlow(true), QUIET_MS);
		return (): void => clearTimeout(timer);
	}, []);
	return (
		<View className="min-h-40 grow items-center justify-center">
			{isSlow && <ActivityIndicator aria-label="Loading" size="large" color={muted} />}
		</View>
	);
}
