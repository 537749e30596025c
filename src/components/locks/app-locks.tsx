import { cn } from 'heroui-native/utils';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { PinLockPage } from '@/components/pin/pin-lock-page';
import { useForgetOnLock } from '@/hooks/use-forget-on-lock';
import { useIsAppLocked } from '@/hooks/use-locks';

import { SwitcherCover } from './switcher-cover';

/** While the app is locked, only its empty navigators lie under the keypad: see `BehindPin`. */
export function AppLocks({ children }: PropsWithChildren): ReactNode {
	const isLocked = useIsAppLocked();
	useForgetOnLock();
	return (
		<View className="flex-1">
			<View aria-hidden={isLocked} className={cn('flex-1', isLocked && 'web:invisible')}>
				{children}
			</View>
			{isLocked && (
				<View className="absolute inset-0">
					<PinLockPage />
				</View>
			)}
			<SwitcherCover />
		</View>
	);
}
