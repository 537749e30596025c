import { type Image, Images } from 'react-native-nitro-image';

import type { Bytes } from '@/ports/cryptography';

const WHITE = { r: 1, g: 1, b: 1 };

/** Draws the picture in a file over white. `quality` runs from 0 to 1. */
export async function jpegOnWhite(uri: string, quality: number): Promise<Bytes> {
	const held: Image[] = [];
	function hold(image: Image): Image {
		held.push(image);
		return image;
	}
	try {
		const picture = hold(await Images.loadFromFileAsync(uri));
		const { width, height } = picture;
		// Without an alpha channel, Android would keep only 16 bits of colour.
		const sheet = hold(await Images.createBlankImageAsync(width, height, true, WHITE));
		const drawn = hold(await sheet.renderIntoAsync(picture, 0, 0, width, height));
		const { buffer } = await drawn.toEncodedImageDataAsync('jpg', Math.round(quality * 100));
		return new Uint8Array(buffer);
	} finally {
		held.forEach((image) => image.dispose());
	}
}
