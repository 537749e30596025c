export interface Progress {
	readonly done: number;
	readonly total: number;
}

export type OnProgress = (progress: Progress) => void;
