import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android's Back does this instead of closing the top screen. */
export function useAndroidBack(action: () => void): void {
	const onBack = useEffectEvent(action);
	useEffect(() => {
		if (Platform.OS !== 'android') return undefined;
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			onBack();
			return true;
		});
		return (): void => subscription.remove();
	}, []);
}
