import { Animated, Platform } from 'react-native';
import {
	type ComposedGesture,
	Gesture,
	type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

import type { Size } from '@/ports/images';

import { confined, type Point, WHOLE, type Zoom, zoomAbout } from './zoom';

const TAP_SCALE = 2.5;
/** A flick counts for as far as it would coast in this many seconds. */
const COAST = 0.15;
/** The part of the frame that a swipe must cover. */
const SWIPE = 0.25;

export function glide(value: Animated.Value, toValue: number): void {
	Animated.spring(value, {
		toValue,
		bounciness: 0,
		speed: 18,
		useNativeDriver: Platform.OS !== 'web',
	}).start();
}

interface Setting {
	readonly frame: Size;
	readonly photo: Size;
	readonly index: number;
	/** How far along the row of photos the frame is, in photos. */
	readonly position: Animated.Value;
	onTurn(by: number): void;
	onClose(): void;
}

export interface Stage {
	readonly zoom: Readonly<Record<keyof Zoom, Animated.Value>>;
	readonly gesture: ComposedGesture;
	toggleZoom(focus?: Point): void;
}

/** The gestures on one photo. A drag moves it if it is zoomed, and otherwise turns or closes. */
export function createStage({ frame, photo, index, position, onTurn, onClose }: Setting): Stage {
	const values = {
		scale: new Animated.Value(1),
		x: new Animated.Value(0),
		y: new Animated.Value(0),
	};
	const now: { zoom: Zoom; drag: 'move' | 'turn' | 'close' | null } = { zoom: WHOLE, drag: null };

	function show(zoom: Zoom, isGliding = false): void {
		now.zoom = confined(zoom, photo, frame);
		for (const part of ['scale', 'x', 'y'] as const) {
			if (isGliding) glide(values[part], now.zoom[part]);
			else values[part].setValue(now.zoom[part]);
		}
	}

	function toggleZoom(focus: Point = { x: frame.width / 2, y: frame.height / 2 }): void {
		show(now.zoom.scale > 1 ? WHOLE : zoomAbout(WHOLE, TAP_SCALE, focus, frame), true);
	}

	function letGo({
		translationX,
		translationY,
		velocityX,
		velocityY,
	}: PanGestureHandlerEventPayload): void {
		const across = (translationX + velocityX * COAST) / frame.width;
		const down = (translationY + velocityY * COAST) / frame.height;
		glide(position, index);
		show(now.zoom, true);
		if (now.drag === 'turn' && Math.abs(across) > SWIPE) onTurn(-Math.sign(across));
		if (now.drag === 'close' && Math.abs(down) > SWIPE) onClose();
	}

	const pan = Gesture.Pan()
		.runOnJS(true)
		.averageTouches(true)
		.onStart(() => (now.drag = now.zoom.scale > 1 ? 'move' : null))
		.onChange(({ translationX, translationY, changeX, changeY, numberOfPointers }) => {
			if (numberOfPointers > 1) now.drag = 'move';
			if (translationX !== 0 || translationY !== 0)
				now.drag ??= Math.abs(translationX) > Math.abs(translationY) ? 'turn' : 'close';
			if (now.drag === 'move')
				show({ ...now.zoom, x: now.zoom.x + changeX, y: now.zoom.y + changeY });
			if (now.drag === 'turn') position.setValue(index - translationX / frame.width);
			if (now.drag === 'close') values.y.setValue(translationY);
		})
		.onEnd(letGo);
	const pinch = Gesture.Pinch()
		.runOnJS(true)
		.onChange(({ scaleChange, focalX: x, focalY: y }) =>
			show(zoomAbout(now.zoom, scaleChange, { x, y }, frame)),
		);
	const doubleTap = Gesture.Tap()
		.runOnJS(true)
		.numberOfTaps(2)
		.maxDistance(24)
		.onStart(toggleZoom);

	return {
		zoom: values,
		toggleZoom,
		gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch)),
	};
}
