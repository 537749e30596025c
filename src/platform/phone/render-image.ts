import { File } from 'expo-file-system';
import {
	ImageManipulator,
	type ImageManipulatorContext,
	type ImageRef,
	SaveFormat,
} from 'expo-image-manipulator';

import type { Bytes } from '@/ports/cryptography';
import type { JpegRecipe, Rendering, RenderPlan } from '@/ports/images';

import { fitWithin } from '../common/fit-within';

function finish(context: ImageManipulatorContext): Promise<ImageRef> {
	return context.renderAsync().finally(() => context.release());
}

/** The manipulator turns a picture upright as it loads it, and saves nothing but its pixels. */
export async function renderImage(uri: string, plan: RenderPlan): Promise<Rendering> {
	let image = await finish(ImageManipulator.manipulate(uri));

	// Each bitmap is released as soon as the next is made: the garbage collector would let them pile up.
	async function shrinkTo({ longestEdge, quality }: JpegRecipe): Promise<Bytes> {
		const larger = image;
		image = await finish(
			ImageManipulator.manipulate(larger).resize(fitWithin(larger, longestEdge)),
		);
		larger.release();
		const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
		const file = new File(saved.uri);
		return file.bytes().finally(() => file.delete());
	}

	try {
		const jpeg = await shrinkTo(plan.full);
		const { width, height } = image;
		return { jpeg, width, height, thumbnail: await shrinkTo(plan.thumbnail) };
	} finally {
		image.release();
	}
}
