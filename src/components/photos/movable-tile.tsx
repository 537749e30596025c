import { clamp } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ScrimButton } from './scrim-button';

export interface Ordering {
	readonly columns: number;
	/** From one tile to the next, across or down. */
	readonly pitch: number;
	readonly onLift: () => void;
	readonly onMove: (index: number) => void;
}

interface Props extends Ordering, PropsWithChildren {
	readonly index: number;
	readonly count: number;
}

/** Is dragged to another place in the grid, or stepped there with its arrows, which go round at the ends. */
export function MovableTile({
	index,
	count,
	columns,
	pitch,
	onLift,
	onMove,
	children,
}: Props): ReactNode {
	const [offset] = useState(() => new Animated.ValueXY());
	const drag = Gesture.Pan()
		.runOnJS(true)
		.minDistance(4)
		.onStart(onLift)
		.onUpdate(({ translationX: x, translationY: y }) => offset.setValue({ x, y }))
		.onEnd(({ translationX, translationY }) => {
			const column = clamp(
				(index % columns) + Math.round(translationX / pitch),
				0,
				columns - 1,
			);
			const row = Math.floor(index / columns) + Math.round(translationY / pitch);
			offset.setValue({ x: 0, y: 0 });
			onMove(row * columns + column);
		});
	const step = (by: number): void => onMove((index + by + count) % count);
	return (
		<GestureDetector gesture={drag}>
			<Animated.View style={{ transform: offset.getTranslateTransform() }}>
				<View className="web:cursor-grab">{children}</View>
				<View className="absolute inset-x-0 bottom-0 flex-row justify-between">
					<ScrimButton
						icon={ChevronLeft}
						label={`Move photo ${index + 1} earlier`}
						onPress={() => step(-1)}
					/>
					<ScrimButton
						icon={ChevronRight}
						label={`Move photo ${index + 1} later`}
						onPress={() => step(1)}
					/>
				</View>
			</Animated.View>
		</GestureDetector>
	);
}
