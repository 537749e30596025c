import type { Size } from '@/ports/images';

export function fitWithin({ width, height }: Size, longestEdge: number): Size {
	const scale = Math.min(1, longestEdge / Math.max(width, height));
	const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
	return { width: scaled(width), height: scaled(height) };
}
