import { File } from 'expo-file-system';
import {
	ImageManipulator,
	type ImageManipulatorContext,
	type ImageRef,
	SaveFormat,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { Bytes } from '@/ports/cryptography';
import type { JpegRecipe, Rendering, RenderPlan } from '@/ports/images';

import { fitWithin } from '../common/fit-within';
import { jpegOnWhite } from './jpeg-on-white';

/** The library that draws on white uses calls that came with this version. */
const ANDROID_8 = 26;

function finish(context: ImageManipulatorContext): Promise<ImageRef> {
	return context.renderAsync().finally(() => context.release());
}

/** Android reads four pixels for each that it makes, so a step of more than half looks jagged. */
function shrink(image: ImageRef, longestEdge: number): Promise<ImageRef> {
	const context = ImageManipulator.manipulate(image);
	for (let edge = Math.max(image.width, image.height) / 2; edge > longestEdge; edge /= 2)
		context.resize(fitWithin(image, edge));
	return finish(context.resize(fitWithin(image, longestEdge)));
}

/** Android's JPEG encoder turns transparency black, and the manipulator can't draw a background. */
async function encode(image: ImageRef, quality: number, { isOpaque }: RenderPlan): Promise<Bytes> {
	const needsWhite = Platform.OS === 'android' && Platform.Version >= ANDROID_8 && !isOpaque;
	const format = needsWhite ? SaveFormat.PNG : SaveFormat.JPEG;
	const { uri } = await image.saveAsync({ format, compress: quality });
	const file = new File(uri);
	return (needsWhite ? jpegOnWhite(uri, quality) : file.bytes()).finally(() => file.delete());
}

/** The manipulator turns a picture upright as it loads it, and saves nothing but its pixels. */
export async function renderImage(uri: string, plan: RenderPlan): Promise<Rendering> {
	let image = await finish(ImageManipulator.manipulate(uri));

	// Each bitmap is released as soon as the next is made: the garbage collector would let them pile up.
	async function shrinkTo({ longestEdge, quality }: JpegRecipe): Promise<Bytes> {
		const larger = image;
		image = await shrink(larger, longestEdge);
		larger.release();
		return encode(image, quality, plan);
	}

	try {
		const jpeg = await shrinkTo(plan.full);
		const { width, height } = image;
		return { jpeg, width, height, thumbnail: await shrinkTo(plan.thumbnail) };
	} finally {
		image.release();
	}
}
