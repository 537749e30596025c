import { screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Linking } from 'react-native';

import { cameraJpeg } from '../../support/pictures';
import { cachedPictures } from '../support/native/file-system';
import { bitmaps } from '../support/native/image-manipulator';
import { ExponentImagePicker, pickedAsset, picker } from '../support/native/image-picker';
import { createPhone, EMAIL } from '../support/phone';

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
	picker.cameraProblem = 'denied';
	await phone.addFrom('Camera');
	expect(
		await screen.findByText('Allow camera access in Settings to add photos'),
	).toBeOnTheScreen();
	await phone.press('Open Settings');
	expect(openSettings).toHaveBeenCalled();

	picker.chosen = Array(10).fill(['beach.jpg', await cameraJpeg(6)]);
	await phone.addFrom('Library');
	await screen.findByLabelText('Photo 10 of 10');
	expect(cachedPictures()).toEqual([]);
	expect(bitmaps).toMatchObject({ held: 0, most: 2 });

	await phone.addFrom('Library');
	expect(await screen.findByText('Maximum 10 photos per entry')).toBeOnTheScreen();
	await waitFor(() =>
		expect(phone.cloud.records(EMAIL).at(-1)?.data).toMatchObject({
			photos: Array(10).fill({ width: 90, height: 120 }),
		}),
	);
});

test('a photo outlives the app being ended behind the camera, and leftovers are removed', async () => {
	const phone = await phoneInEditor();
	ExponentImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(noop));
	await phone.addFrom('Camera');
	await phone.quit();

	const jpeg = await cameraJpeg();
	pickedAsset(jpeg);
	ExponentImagePicker.getPendingResultAsync.mockResolvedValueOnce({
		assets: [pickedAsset(jpeg)],
	});
	await phone.launch();
	await phone.press('Open');
	expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
	expect(cachedPictures()).toEqual([]);
});
