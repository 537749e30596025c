import { clamp } from 'es-toolkit';

import type { Size } from '@/ports/images';

const MOST_SCALE = 6;

export interface Point {
	readonly x: number;
	readonly y: number;
}

/** A photo is scaled about its middle, then moved by `x` and `y`. */
export interface Zoom extends Point {
	readonly scale: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };

/** Keeps what lies under `focus` there. */
export function zoomAbout(zoom: Zoom, factor: number, focus: Point, frame: Size): Zoom {
	const scale = clamp(zoom.scale * factor, 1, MOST_SCALE);
	const moved = (offset: number, fromMiddle: number): number =>
		fromMiddle + ((offset - fromMiddle) * scale) / zoom.scale;
	return {
		scale,
		x: moved(zoom.x, focus.x - frame.width / 2),
		y: moved(zoom.y, focus.y - frame.height / 2),
	};
}

/** Lets no edge of the photo come further in than the edge of the frame. */
export function confined({ scale, x, y }: Zoom, photo: Size, frame: Size): Zoom {
	const shown = scale * Math.min(frame.width / photo.width, frame.height / photo.height);
	function within(offset: number, side: keyof Size): number {
		const slack = Math.max(0, (photo[side] * shown - frame[side]) / 2);
		return clamp(offset, -slack, slack);
	}
	return { scale, x: within(x, 'width'), y: within(y, 'height') };
}
