import { expose } from 'comlink';
import libheif from 'libheif-js/wasm-bundle';

import { drawJpegs, type RenderFile } from './draw-jpegs';

/** libheif applies the file's rotation and mirroring. */
async function decode(file: Blob): Promise<ImageData> {
	const images = new libheif.HeifDecoder().decode(new Uint8Array(await file.arrayBuffer()));
	const image = images.find((candidate) => candidate.is_primary());
	if (!image) throw new Error('The file holds no picture');
	const pixels = await new Promise<ImageData | null>((resolve) =>
		image.display(new ImageData(image.get_width(), image.get_height()), resolve),
	);
	if (!pixels) throw new Error('The picture could not be decoded');
	return pixels;
}

const render: RenderFile = async (file, plan) => drawJpegs(await decode(file), plan);

expose(render);
