import { usePathname } from 'expo-router';
import { cn } from 'heroui-native/utils';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { useCurrentToast, useShowToast } from '@/hooks/use-toast';

import { Text } from './text';
import { TextButton } from './text-button';

const TIME_TO_READ_MS = 4000;
const TIME_TO_ACT_MS = 10_000;

const styles = StyleSheet.create({
	passThrough: { pointerEvents: 'box-none' },
	untouchable: { pointerEvents: 'none' },
});

function placeOn(path: string): string {
	// The foot of the editor belongs to its photos, its tags and the keyboard.
	if (path.includes('/entries/')) return 'top-safe-offset-14 md:top-18';
	// Only the shelf has both the tab bar and the round button to stay clear of.
	return cn(
		path === '/journals' ? 'bottom-safe-offset-40' : 'bottom-safe-offset-22',
		'md:bottom-9',
	);
}

export function ToastHost(): ReactNode {
	const toast = useCurrentToast();
	const show = useShowToast();
	const place = placeOn(usePathname());

	useEffect(() => {
		if (!toast) return undefined;
		// iOS has no live regions.
		if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
		const timer = setTimeout(() => show(null), toast.action ? TIME_TO_ACT_MS : TIME_TO_READ_MS);
		return (): void => clearTimeout(timer);
	}, [toast, show]);

	function act(): void {
		show(null);
		toast?.action?.onPress();
	}

	return (
		<View
			aria-live="polite"
			style={toast?.action ? styles.passThrough : styles.untouchable}
			className={cn('absolute inset-x-5 items-center', place)}
		>
			{toast && (
				<View className="w-full max-w-sm flex-row items-center gap-2 rounded-control bg-accent pr-2 pl-5 shadow-overlay">
					<Text tone="inverse" className="flex-1 py-3.5">
						{toast.message}
					</Text>
					{toast.action && (
						<TextButton label={toast.action.label} tone="inverse" onPress={act} />
					)}
				</View>
			)}
		</View>
	);
}
