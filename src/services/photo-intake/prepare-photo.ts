import { attempt } from 'es-toolkit';
import { imageSize } from 'image-size';

import type { Bytes } from '@/ports/cryptography';
import type { PickedFile, Rendering } from '@/ports/images';

import { ClaspError } from '../errors';
import { IMAGE_FORMATS, type ImageFormat } from './image-formats';

const MOST_MEGABYTES = 50;
const MOST_MEGAPIXELS = 100;
const FULL = { longestEdge: 2048, quality: 0.8 };
const THUMBNAIL = { longestEdge: 480, quality: 0.7 };

const FAULTS = {
	heavy: `is larger than ${MOST_MEGABYTES} MB`,
	vast: `has more than ${MOST_MEGAPIXELS} megapixels`,
	foreign: 'isn’t a JPEG, PNG, WebP, GIF or HEIC picture',
	cut: 'is incomplete: part of the file is missing',
	unreadable: 'couldn’t be opened. It may be damaged',
};

class UnusableFileError extends ClaspError {
	override readonly name = 'UnusableFileError';

	constructor(file: PickedFile, fault: keyof typeof FAULTS, cause?: unknown) {
		super(`“${file.name}” ${FAULTS[fault]}.`, { cause });
	}
}

/** Goes by what is in the file, whatever it is called, and decodes nothing. */
function inspect(file: PickedFile, bytes: Bytes): ImageFormat {
	const [cause, header] = attempt(() => imageSize(bytes));
	const format = IMAGE_FORMATS[header?.type ?? ''];
	if (!header || !format) throw new UnusableFileError(file, 'foreign', cause);
	if (header.width * header.height > MOST_MEGAPIXELS * 1e6)
		throw new UnusableFileError(file, 'vast');
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
	const [, isWhole] = attempt(() => format.isWhole(bytes, view));
	if (!isWhole) throw new UnusableFileError(file, 'cut');
	return format;
}

/** Rejects with a message that names the file. */
export async function preparePhoto(file: PickedFile): Promise<Rendering> {
	function fail(cause: unknown): never {
		throw new UnusableFileError(file, 'unreadable', cause);
	}
	if (file.bytes > MOST_MEGABYTES * 2 ** 20) throw new UnusableFileError(file, 'heavy');
	const { isHeic = false, isOpaque = false } = inspect(file, await file.read().catch(fail));
	return file.render({ full: FULL, thumbnail: THUMBNAIL, isHeic, isOpaque }).catch(fail);
}
