import type { Cancel } from './cancel';
import type { Bytes } from './cryptography';

export type ImageSource = 'camera' | 'library';

export type CameraProblem = 'denied' | 'unavailable';

export interface Size {
	readonly width: number;
	readonly height: number;
}

export interface JpegRecipe {
	/** A smaller picture is never enlarged. */
	readonly longestEdge: number;
	readonly quality: number;
}

export interface RenderPlan {
	readonly full: JpegRecipe;
	readonly thumbnail: JpegRecipe;
	readonly isHeic: boolean;
	/** The file's format has no transparency. */
	readonly isOpaque: boolean;
}

/** The size is that of `jpeg`. */
export interface Rendering extends Size {
	readonly jpeg: Bytes;
	readonly thumbnail: Bytes;
}

/** A file that the writer chose, which may turn out to be no picture. */
export interface PickedFile {
	readonly name: string;
	readonly bytes: number;
	read(): Promise<Bytes>;
	/** Decodes it once, off the app's thread, and writes it upright and without its metadata. */
	render(plan: RenderPlan): Promise<Rendering>;
	/** Removes the picker's temporary copy. */
	discard(): void;
}

export interface OfferListener {
	onFiles(files: PickedFile[]): void;
	/** Files are being dragged over the app, or no longer are. */
	onHover(isHovering: boolean): void;
}

/** An address that an image view can draw. It leads to memory, never to a file. */
export interface ImageLink {
	readonly uri: string;
	release(): void;
}

export interface Images {
	/** Asks for permission if it must. Gives no files if cancelled, and may give more than `most`. */
	pick(source: ImageSource, most: number): Promise<PickedFile[] | CameraProblem>;
	/** Gives what was picked while the system had ended the app, and removes all other leftovers. */
	recover(): Promise<PickedFile[]>;
	/** Takes files that are pasted or dropped. */
	onOffer(listener: OfferListener): Cancel;
	link(jpeg: Bytes): ImageLink;
	/** Null in a browser, whose settings no page can open. */
	readonly openSettings: (() => Promise<void>) | null;
}
