import { type Href, useIsFocused } from 'expo-router';
import { cn } from 'heroui-native/utils';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '@/components/ui/add-button';
import type { Action } from '@/components/ui/button';

import { Column } from './column';
import { TopBar } from './top-bar';

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

interface Props extends PropsWithChildren {
	/** Gives the page a top bar whose Back leads here if no screen lies behind it. */
	readonly parent?: Href;
	/** Back passes over the other screens of this page's stack. */
	readonly leavesStack?: boolean;
	readonly tools?: ReactNode;
	/** The round floating button. */
	readonly add?: Action;
	readonly isBroad?: boolean;
}

/** The shell of every screen. */
export function Page({ parent, leavesStack, tools, add, isBroad, children }: Props): ReactNode {
	const isFocused = useIsFocused();
	return (
		<View
			role="main"
			aria-hidden={!isFocused}
			className={cn('flex-1 bg-background pt-safe', !isFocused && 'web:invisible')}
		>
			{parent !== undefined && (
				<TopBar parent={parent} leavesStack={leavesStack} isBroad={isBroad}>
					{tools}
				</TopBar>
			)}
			{/* Ahead of the content, so that the keyboard reaches it before an endless list. */}
			{add && (
				<Column
					isBroad
					style={styles.passThrough}
					className={cn(
						'absolute z-10 items-end',
						parent === undefined
							? 'bottom-5 md:bottom-8'
							: 'bottom-safe-offset-5 md:bottom-8',
					)}
				>
					<AddButton {...add} />
				</Column>
			)}
			{children}
		</View>
	);
}
