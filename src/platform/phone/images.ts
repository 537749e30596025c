import { attempt, noop } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';
import * as Picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { fromByteArray } from 'react-native-quick-base64';

import type { CameraProblem, Images, PickedFile } from '@/ports/images';

import { renderImage } from './render-image';

/** Where the two libraries leave unencrypted copies, in the cache. */
const TEMPORARY_FOLDERS = ['ImagePicker', 'ImageManipulator'];

/** The picker hands each file over as it is, instead of decoding them all to compress them. */
const ORIGINALS: Picker.ImagePickerOptions = {
	mediaTypes: 'images',
	quality: 1,
	preferredAssetRepresentationMode: Picker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

function pickedFile({ uri, fileName }: Picker.ImagePickerAsset): PickedFile {
	const file = new File(uri);
	return {
		name: fileName ?? 'Photo',
		bytes: file.size,
		read: () => file.bytes(),
		render: (plan) => renderImage(uri, plan),
		discard() {
			// For a file of unknown type, Android gives the writer's own document instead of a copy.
			if (!uri.startsWith('file:')) return;
			// What this misses, the next launch removes.
			attempt(() => file.delete());
		},
	};
}

async function takePhoto(): Promise<PickedFile[] | CameraProblem> {
	if (!(await Picker.requestCameraPermissionsAsync()).granted) return 'denied';
	return Picker.launchCameraAsync(ORIGINALS).then(
		({ assets }) => (assets ?? []).map(pickedFile),
		// Before Android 10, the camera asks for storage as well.
		({ code }: { code?: string }) =>
			code === 'ERR_USER_REJECTED_PERMISSIONS' ? 'denied' : 'unavailable',
	);
}

/** The system's picker shares only what is chosen, so it needs no permission. */
async function choosePhotos(most: number): Promise<PickedFile[]> {
	const { assets } = await Picker.launchImageLibraryAsync({
		...ORIGINALS,
		allowsMultipleSelection: most > 1,
		selectionLimit: most,
		orderedSelection: true,
	});
	return (assets ?? []).map(pickedFile);
}

async function recover(): Promise<PickedFile[]> {
	const pending = await Picker.getPendingResultAsync().catch(() => null);
	const assets = (pending && 'assets' in pending && pending.assets) || [];
	const wanted = assets.map(({ uri }) => new File(uri).name);
	TEMPORARY_FOLDERS.map((name) => new Directory(Paths.cache, name))
		.flatMap((folder) => (folder.exists ? folder.list() : []))
		.filter(({ name }) => !wanted.includes(name))
		.forEach((leftover) => attempt(() => leftover.delete()));
	return assets.map(pickedFile);
}

export const images: Images = {
	pick: (source, most) => (source === 'camera' ? takePhoto() : choosePhotos(most)),
	recover,
	onOffer: () => noop,
	link: (jpeg) => ({ uri: `data:image/jpeg;base64,${fromByteArray(jpeg)}`, release: noop }),
	openSettings: () => Linking.openSettings(),
};
