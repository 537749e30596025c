import { clamp } from 'es-toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Animated, Keyboard, Platform, useWindowDimensions } from 'react-native';

import type { Size } from '@/ports/images';

import { createStage, glide, type Stage } from './stage';

const GAP = 16;
const KEY_TURNS: Readonly<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

interface Viewer {
	readonly index: number;
	readonly stage: Stage;
	turn(by: number): void;
	offsetOf(place: number): Animated.AnimatedInterpolation<number>;
}

export function useViewer(photos: readonly Size[], first: number, close: () => void): Viewer {
	const frame = useWindowDimensions();
	const [wanted, setWanted] = useState(first);
	const [position] = useState(() => new Animated.Value(first));
	// The first is kept, since a new stage would undo the zoom whenever the page beneath renders.
	const [onClose] = useState(() => close);
	const last = photos.length - 1;
	// Another device may remove photos meanwhile.
	const index = Math.min(wanted, last);
	const { width, height } = photos[index] ?? frame;

	const turn = useCallback(
		(by: number) => setWanted((at) => clamp(Math.min(at, last) + by, 0, last)),
		[last],
	);
	const stage = useMemo(
		() =>
			createStage({
				frame,
				photo: { width, height },
				index,
				position,
				onTurn: turn,
				onClose,
			}),
		[frame, width, height, index, position, turn, onClose],
	);

	useEffect(() => glide(position, index), [position, index]);
	useEffect(() => {
		if (Platform.OS !== 'web') return Keyboard.dismiss();
		const onKey = ({ key }: KeyboardEvent): void => turn(KEY_TURNS[key] ?? 0);
		document.addEventListener('keydown', onKey);
		return (): void => document.removeEventListener('keydown', onKey);
	}, [turn]);

	return {
		index,
		stage,
		turn,
		offsetOf: (place) =>
			position.interpolate({
				inputRange: [place - 1, place],
				outputRange: [frame.width + GAP, 0],
			}),
	};
}
