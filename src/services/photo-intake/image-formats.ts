import type { Bytes } from '@/ports/cryptography';

// Decoders draw what there is of a file that was cut short and leave the rest blank, without a word.
// So each format's own end is looked for. Cameras append things after it, such as a moment of video.

export interface ImageFormat {
	readonly isHeic?: boolean;
	readonly isOpaque?: boolean;
	/** May throw a RangeError instead of giving false. */
	isWhole(bytes: Bytes, view: DataView): boolean;
}

const JPEG_SCAN = 0xffda;
const JPEG_FILL = 0xffff;
const JPEG_END = [0xff, 0xd9];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const GIF_END = [0x00, 0x3b];
const GIF_MOST_PADDING = 512;
const MEDIA_DATA_BOX = 0x6d646174;

function hasMarkAfter(bytes: Bytes, start: number, mark: readonly number[]): boolean {
	const isAt = (at: number): boolean => mark.every((byte, index) => bytes[at + index] === byte);
	for (let at = bytes.length - mark.length; at >= start; at -= 1)
		if (bytes[at] === mark[0] && isAt(at)) return true;
	return false;
}

/** Skips the headers first, since the preview in them has an end of its own. */
function isWholeJpeg(bytes: Bytes, view: DataView): boolean {
	let at = 2;
	while (view.getUint16(at) !== JPEG_SCAN) {
		const isSegment = bytes[at] === 0xff && view.getUint16(at) !== JPEG_FILL;
		at += isSegment ? 2 + view.getUint16(at + 2) : 1;
	}
	return hasMarkAfter(bytes, at, JPEG_END);
}

function isWholeHeif({ length }: Bytes, view: DataView): boolean {
	function endOfBox(at: number): number {
		const size = view.getUint32(at);
		// 1 says that a 64-bit size follows, and 0 that the box runs to the end of the file.
		return at + ((size === 1 ? view.getUint32(at + 12) : size) || length - at);
	}
	let at = 0;
	while (view.getUint32(at + 4) !== MEDIA_DATA_BOX) at = endOfBox(at);
	return endOfBox(at) <= length;
}

const HEIC: ImageFormat = { isHeic: true, isWhole: isWholeHeif };

/** By the names that image-size gives them. */
export const IMAGE_FORMATS: Readonly<Record<string, ImageFormat>> = {
	jpg: { isOpaque: true, isWhole: isWholeJpeg },
	png: { isWhole: (bytes) => hasMarkAfter(bytes, 0, PNG_END) },
	gif: { isWhole: (bytes) => hasMarkAfter(bytes, bytes.length - GIF_MOST_PADDING, GIF_END) },
	webp: { isWhole: ({ length }, view) => view.getUint32(4, true) + 8 <= length },
	avif: { isWhole: isWholeHeif },
	heic: HEIC,
	heix: HEIC,
	hevc: HEIC,
	hevx: HEIC,
	mif1: HEIC,
	msf1: HEIC,
};
