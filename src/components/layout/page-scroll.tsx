import { cn } from 'heroui-native/utils';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';

import { Column } from './column';
import { KeyboardAwareScrollView } from './keyboard';

/** Leaves room under the caret for the next line, or a field's error. */
const CARET_CLEARANCE = 56;

interface Props extends PropsWithChildren {
	readonly isBroad?: boolean;
	readonly className?: string;
	/** The height of a bar that rides on the keyboard. */
	readonly keyboardBarHeight?: number;
	readonly refreshControl?: ScrollViewProps['refreshControl'];
}

export function PageScroll({
	isBroad,
	className,
	refreshControl,
	keyboardBarHeight = 0,
	children,
}: Props): ReactNode {
	return (
		<KeyboardAwareScrollView
			bottomOffset={CARET_CLEARANCE + keyboardBarHeight}
			refreshControl={refreshControl}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
			style={{ flex: 1 }}
			contentContainerStyle={{ flexGrow: 1 }}
		>
			<Column isBroad={isBroad} className={cn('mb-safe grow gap-6 pb-8', className)}>
				{children}
			</Column>
		</KeyboardAwareScrollView>
	);
}
