import { LinearGradient } from 'expo-linear-gradient';
import { cn } from 'heroui-native/utils';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CoverClasp } from './cover-clasp';
import { coverPreset } from './presets';

// Light across a bound book: the round of the spine, the groove of the hinge, the board's edge.
const BINDING = [
	'#00000059',
	'#ffffff1f',
	'#00000024',
	'#00000061',
	'#ffffff38',
	'#ffffff00',
	'#00000000',
	'#0000001f',
] as const;
const BINDING_STOPS = [0, 0.025, 0.06, 0.08, 0.092, 0.13, 0.96, 1] as const;

interface Props extends PropsWithChildren {
	readonly preset: number;
	readonly isSmall?: boolean;
	readonly hasClasp?: boolean;
	readonly isUnlocked?: boolean;
}

/** An upright book, as wide as its parent. A photo, as its child, lies over the preset. */
export const BookCover = memo(function BookCover({
	preset,
	isSmall = false,
	hasClasp = false,
	isUnlocked = false,
	children,
}: Props): ReactNode {
	const { cloth, layers } = coverPreset(preset);
	const corners = isSmall ? 'rounded-l-xs rounded-r-md' : 'rounded-l-sm rounded-r-xl';
	return (
		<View
			aria-hidden
			className={cn('aspect-3/4 w-full', corners, isSmall ? 'shadow-surface' : 'shadow-book')}
		>
			<View className={cn('flex-1 overflow-hidden', corners)}>
				<LinearGradient colors={cloth} style={StyleSheet.absoluteFill} />
				<Svg
					viewBox="0 0 120 160"
					width="100%"
					height="100%"
					style={StyleSheet.absoluteFill}
				>
					{layers.map((layer, index) => (
						<Path key={index} {...layer} />
					))}
				</Svg>
				{children}
				<LinearGradient
					colors={BINDING}
					locations={BINDING_STOPS}
					start={[0, 0]}
					end={[1, 0]}
					style={StyleSheet.absoluteFill}
				/>
			</View>
			{hasClasp && <CoverClasp isUnlocked={isUnlocked} />}
		</View>
	);
});
