import type { Bytes } from '@/ports/cryptography';
import type { JpegRecipe, Rendering, RenderPlan } from '@/ports/images';

import { fitWithin } from '../../common/fit-within';

/** What each of the two workers offers. */
export type RenderFile = (file: Blob, plan: RenderPlan) => Promise<Rendering>;

function shrink(source: ImageBitmap | OffscreenCanvas, recipe: JpegRecipe): OffscreenCanvas {
	const { width, height } = fitWithin(source, recipe.longestEdge);
	const canvas = new OffscreenCanvas(width, height);
	const pen = canvas.getContext('2d', { willReadFrequently: true });
	if (!pen) throw new Error('There is no canvas to draw on');
	// JPEG has no transparency, and would turn it black.
	pen.fillStyle = 'white';
	pen.fillRect(0, 0, width, height);
	pen.imageSmoothingQuality = 'high';
	pen.drawImage(source, 0, 0, width, height);
	return canvas;
}

async function encode(canvas: OffscreenCanvas, { quality }: JpegRecipe): Promise<Bytes> {
	const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
	return new Uint8Array(await blob.arrayBuffer());
}

export async function drawJpegs(source: Blob | ImageData, plan: RenderPlan): Promise<Rendering> {
	const original = await createImageBitmap(source);
	const full = shrink(original, plan.full);
	original.close();
	return {
		width: full.width,
		height: full.height,
		jpeg: await encode(full, plan.full),
		thumbnail: await encode(shrink(full, plan.thumbnail), plan.thumbnail),
	};
}
