import type { CameraProblem } from '@/ports/images';

import { writeToCache } from './file-system';

/** A copy in the cache, as the picker leaves one. */
export const pickedAsset = (content: Uint8Array, fileName?: string) => ({
	uri: writeToCache('ImagePicker', content),
	fileName,
});

export const picker = {
	/** The name and content of each file that the writer will pick. */
	chosen: [] as [string, Uint8Array][],
	cameraProblem: null as CameraProblem | null,
};

function take(most: number) {
	const assets = picker.chosen
		.slice(0, most)
		.map(([name, content]) => pickedAsset(content, name));
	return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const ExponentImagePicker = {
	requestCameraPermissionsAsync: async () => ({ granted: picker.cameraProblem !== 'denied' }),
	launchCameraAsync: jest.fn(async () => {
		if (picker.cameraProblem) throw new Error('The camera did not open');
		return take(1);
	}),
	launchImageLibraryAsync: jest.fn(async ({ allowsMultipleSelection, selectionLimit }) =>
		take(allowsMultipleSelection ? selectionLimit : 1),
	),
	getPendingResultAsync: jest.fn(async () => null),
};
