import { noop } from 'es-toolkit';
import sharp from 'sharp';

import type { Bytes } from '@/ports/cryptography';
import type { CameraProblem, Images, JpegRecipe, PickedFile } from '@/ports/images';

function pickedFile([name, content]: [string, Bytes]): PickedFile {
	const draw = ({ longestEdge, quality }: JpegRecipe) =>
		sharp(content, { autoOrient: true })
			.resize(longestEdge, longestEdge, { fit: 'inside', withoutEnlargement: true })
			.flatten({ background: 'white' })
			.jpeg({ quality: Math.round(quality * 100) })
			.toBuffer({ resolveWithObject: true });
	return {
		name,
		bytes: content.length,
		read: async () => content,
		async render(plan) {
			const { data, info } = await draw(plan.full);
			const thumbnail = new Uint8Array((await draw(plan.thumbnail)).data);
			return {
				jpeg: new Uint8Array(data),
				thumbnail,
				width: info.width,
				height: info.height,
			};
		},
		discard: noop,
	};
}

interface NodeImages extends Images {
	/** The name and content of each file that the writer will pick. */
	chosen: [string, Bytes][];
	cameraProblem: CameraProblem | null;
	/** The addresses not yet released. */
	links: Set<string>;
}

export function createImages() {
	const images: NodeImages = {
		chosen: [],
		cameraProblem: null,
		links: new Set(),
		pick: async (source) =>
			(source === 'camera' && images.cameraProblem) || images.chosen.map(pickedFile),
		recover: async () => [],
		onOffer: () => noop,
		link(jpeg) {
			const uri = URL.createObjectURL(new Blob([jpeg]));
			images.links.add(uri);
			function release() {
				URL.revokeObjectURL(uri);
				images.links.delete(uri);
			}
			return { uri, release };
		},
		openSettings: null,
	};
	return images;
}
