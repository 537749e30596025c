import { useIsFocused } from 'expo-router';
import { cn } from 'heroui-native/utils';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { KeyboardAvoidingView } from '@/components/layout/keyboard';
import { useIsWide } from '@/hooks/use-is-wide';

import { IconButton } from './icon-button';
import { Layer } from './layer';
import { Text } from './text';

interface Props extends PropsWithChildren {
	readonly title: string;
	readonly onClose: () => void;
	/** Sits in the middle on a phone too, as every sheet does on a wide screen. */
	readonly isCentred?: boolean;
}

/** Open for as long as it is mounted, so whatever unmounts a screen takes its sheets away too. */
export function Sheet({ title, onClose, isCentred = false, children }: Props): ReactNode {
	const isFloating = useIsWide() || isCentred;
	// The browser's Back and Forward can hide a screen while its sheet is open.
	if (!useIsFocused()) return null;
	return (
		<Layer fades label={title} onClose={onClose}>
			<KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
				<View
					className={cn(
						'flex-1 items-center pt-safe-offset-4',
						isFloating ? 'justify-center px-4 pb-4' : 'justify-end',
					)}
				>
					<View
						className="absolute inset-0 bg-backdrop"
						onStartShouldSetResponder={() => true}
						onResponderRelease={() => onClose()}
					/>
					<View
						className={cn(
							'w-full max-w-md shrink bg-overlay shadow-overlay',
							isFloating ? 'rounded-panel' : 'rounded-t-panel pb-safe',
						)}
					>
						<View className="flex-row items-start gap-2 pt-5 pr-3 pl-6">
							<Text
								role="heading"
								aria-level={2}
								variant="title"
								className="min-w-0 flex-1 pt-1.5 text-2xl leading-tight xs:pt-0.5 xs:text-3xl"
							>
								{title}
							</Text>
							<IconButton icon={X} label="Close" onPress={onClose} />
						</View>
						<ScrollView
							keyboardShouldPersistTaps="handled"
							alwaysBounceVertical={false}
							contentContainerClassName="gap-4 px-6 pt-2 pb-6"
						>
							{children}
						</ScrollView>
					</View>
				</View>
			</KeyboardAvoidingView>
		</Layer>
	);
}
