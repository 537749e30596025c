export interface Layer {
	readonly d: string;
	readonly fill: string;
	readonly stroke?: string;
	readonly strokeWidth?: number;
}

export interface CoverPreset {
	readonly name: string;
	readonly cloth: readonly [top: string, bottom: string];
	readonly layers: readonly Layer[];
}

export const GILT = '#e4c07a';
export const CREAM = '#f8eedb';

export const solid = (fill: string, d: string): Layer => ({ d, fill });
export const line = (stroke: string, strokeWidth: number, d: string): Layer => ({
	d,
	fill: 'none',
	stroke,
	strokeWidth,
});
