import type { CameraProblem, Images } from '@/ports/images';

import { onOffer } from './offers';
import { pickedFile } from './picked-file';
import { takeWebcamPhoto } from './webcam';

/**
 * expo-image-picker's web build loads every file at once, and drops the whole pick if one has no
 * image type, as HEIC files on Windows don't.
 */
function chooseFiles(options: Partial<HTMLInputElement>): Promise<File[]> {
	const input = document.createElement('input');
	Object.assign(input, { type: 'file', accept: 'image/*,.heic,.heif', hidden: true }, options);
	document.body.append(input);
	return new Promise<File[]>((resolve) => {
		input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
		input.addEventListener('cancel', () => resolve([]));
		input.click();
	}).finally(() => input.remove());
}

function takePhoto(): Promise<File[] | CameraProblem> {
	const hasCameraApp = 'capture' in HTMLInputElement.prototype;
	return hasCameraApp ? chooseFiles({ capture: 'environment' }) : takeWebcamPhoto();
}

export const images: Images = {
	async pick(source, most) {
		const picked = await (source === 'camera'
			? takePhoto()
			: chooseFiles({ multiple: most > 1 }));
		return typeof picked === 'string' ? picked : picked.map(pickedFile);
	},
	recover: () => Promise.resolve([]),
	onOffer,
	link(jpeg) {
		const uri = URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' }));
		return { uri, release: () => URL.revokeObjectURL(uri) };
	},
	openSettings: null,
};
