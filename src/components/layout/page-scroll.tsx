import { cn } from 'heroui-native/utils';
import {
	type ComponentRef,
	type PropsWithChildren,
	type ReactNode,
	useCallback,
	useRef,
} from 'react';
import { Platform, type ScrollViewProps, type View } from 'react-native';

import { Column } from './column';
import { KeyboardAwareScrollView } from './keyboard';
import { RevealContext } from './use-reveal';

/** Leaves room under the caret for the next line, or a field's error. */
const CARET_CLEARANCE = 56;
/** How much stays in sight above a part that the page scrolls to. */
const HEADROOM = 160;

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
	const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
	const content = useRef<View>(null);
	const reveal = useCallback((part: View) => {
		if (!content.current) return;
		part.measureLayout(content.current, (_left, top) =>
			scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM) }),
		);
	}, []);
	return (
		<KeyboardAwareScrollView
			ref={scroller}
			bottomOffset={CARET_CLEARANCE + keyboardBarHeight}
			refreshControl={refreshControl}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
			style={{ flex: 1 }}
			contentContainerStyle={{ flexGrow: 1 }}
		>
			<Column
				ref={content}
				isBroad={isBroad}
				className={cn('mb-safe grow gap-6 pb-8', className)}
			>
				<RevealContext value={reveal}>{children}</RevealContext>
			</Column>
		</KeyboardAwareScrollView>
	);
}
