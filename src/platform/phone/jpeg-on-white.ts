import { type Image, Images } from 'react-native-nitro-image';

import type { Bytes } from '@/ports/cryptography';

/** A blank image's own fill needs Android 8, so one white pixel is stretched instead. */
const whitePixel = (): Image =>
	Images.loadFromRawPixelData({
		buffer: new Uint8Array(4).fill(255).buffer,
		width: 1,
		height: 1,
		pixelFormat: 'RGBA',
	});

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
		const sheet = hold(await hold(whitePixel()).resizeAsync(width, height));
		const drawn = hold(await sheet.renderIntoAsync(picture, 0, 0, width, height));
		const { buffer } = await drawn.toEncodedImageDataAsync('jpg', Math.round(quality * 100));
		return new Uint8Array(buffer);
	} finally {
		held.forEach((image) => image.dispose());
	}
}
