import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';
import { noop, range } from 'es-toolkit';
import { Linking } from 'react-native';

import {
	bitmaps,
	cachedPictures,
	ExponentImagePicker as picker,
	pickedAsset,
} from '../support/native/images';
import { createPhone, EMAIL } from '../support/phone';

const HEIC = readFileSync('test/fixtures/quarters.heic');

async function phoneInEditor() {
	const phone = createPhone();
	await phone.launch();
	await phone.signIn();
	await phone.press('New journal');
	await phone.fill('Journal title', 'Daily');
	for (const name of ['Save', /^Daily/, 'New entry']) await phone.press(name);
	const addFrom = (source: string) => phone.press('Add photo').then(() => phone.press(source));
	return { ...phone, addFrom };
}

test('a refused camera leads to Settings, and the library fills an entry up to ten', async () => {
	const phone = await phoneInEditor();
	const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
	picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
	await phone.addFrom('Camera');
	expect(
		await screen.findByText('Allow camera access in Settings to add photos'),
	).toBeOnTheScreen();
	await phone.press('Open Settings');
	expect(openSettings).toHaveBeenCalled();

	picker.launchImageLibraryAsync.mockResolvedValue({
		assets: range(10).map(() => pickedAsset(HEIC)),
	});
	await phone.addFrom('Library');
	await screen.findByLabelText('Photo 10 of 10');
	expect(cachedPictures()).toEqual([]);
	expect(bitmaps).toEqual({ held: 0, most: 2 });

	await phone.addFrom('Library');
	expect(await screen.findByText('Maximum 10 photos per entry')).toBeOnTheScreen();
	await waitFor(() =>
		expect(phone.cloud.records(EMAIL).at(-1)?.data).toMatchObject({
			photos: Array(10).fill({ width: 1536, height: 2048 }),
		}),
	);
});

test('a photo outlives the app being ended behind the camera, and leftovers are removed', async () => {
	const phone = await phoneInEditor();
	picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
	picker.launchCameraAsync.mockReturnValue(new Promise(noop));
	await phone.addFrom('Camera');
	await phone.quit();

	pickedAsset(HEIC);
	picker.getPendingResultAsync.mockResolvedValueOnce({ assets: [pickedAsset(HEIC)] });
	await phone.launch();
	await phone.press('Open');
	expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
	expect(cachedPictures()).toEqual([]);
});
