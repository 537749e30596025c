import { File } from 'expo-file-system';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';

import { createPorts } from '@/platform';
import { parseServerUrl } from '@/platform/phone/server-url';
import { preparePhoto } from '@/services/photo-intake/prepare-photo';

import { CASES, titlesExcept } from '../ports/support/cases';
import { createPeer, serve } from '../ports/support/peer';
import { START } from '../ports/support/world';
import { drawQuarters } from '../support/pictures';
import { disk } from './support/native/file-system';
import { bitmaps } from './support/native/image-manipulator';
import { ExponentImagePicker, picker } from './support/native/image-picker';
import { notificationCentre } from './support/native/notifications';
import { keychain } from './support/native/secure-store';
import { phoneWorld } from './support/world';

const isAndroid = Platform.OS === 'android';
const TITLES = titlesExcept('notifications: another tab', 'tabs: another tab');

const peer = createPeer();
let site: Awaited<ReturnType<typeof serve>>;
let ports: ReturnType<typeof createPorts>;

beforeAll(async () => {
	site = await serve(peer.listener);
});
afterAll(() => site.close());

beforeEach(() => {
	jest.useFakeTimers({
		now: START,
		advanceTimers: true,
		doNotFake: ['nextTick', 'queueMicrotask'],
	});
	ports = createPorts(site.url);
});
afterEach(() => jest.useRealTimers());

test.each(TITLES)('%s', async (title) =>
	CASES[title](ports, { ...phoneWorld, peer: peer.controls }),
);

test('secrets never leave the device', async () => {
	await ports.secrets.set('key', 'value');
	await ports.biometrics.set('key', 'value');
	const item = { keychainAccessible: expect.stringMatching(/this device only/) };
	expect([...keychain.values()]).toMatchObject([item, item]);
});

test('a release takes only an HTTPS server', () => {
	expect(parseServerUrl(' https://clasp.test ')).toBe('https://clasp.test');
	for (const setting of [undefined, '', 'clasp.test', 'http://clasp.test']) {
		expect(() => parseServerUrl(setting)).toThrow('EXPO_PUBLIC_SERVER_URL');
	}
});

test('a large photo is shrunk by at most half at a time', async () => {
	picker.chosen = [['large.jpg', await drawQuarters(3300, 4400).jpeg().toBuffer()]];
	const [file] = await ports.images.pick('library', 1);
	bitmaps.widths = [];
	expect(await preparePhoto(file)).toMatchObject({ width: 1536, height: 2048 });
	expect(bitmaps.widths).toEqual([1650, 1536, 768, 384, 360]);
});

test('no bitmap outlives a picture that may be transparent', async () => {
	picker.chosen = [['drawing.png', await drawQuarters().png().toBuffer()]];
	const [file] = await ports.images.pick('library', 1);
	bitmaps.held = 0;
	await preparePhoto(file);
	expect(bitmaps.held).toBe(0);
});

if (isAndroid) {
	test('Android 7, which can’t draw on white, still takes a PNG', async () => {
		jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(25).mockReturnValueOnce(25);
		const load = jest.spyOn(Images, 'loadFromFileAsync');
		picker.chosen = [['drawing.png', await drawQuarters(90, 120).png().toBuffer()]];
		const [file] = await ports.images.pick('library', 1);
		expect(await preparePhoto(file)).toMatchObject({ width: 90, height: 120 });
		expect(load).not.toHaveBeenCalled();
	});

	test('a file that the disk took only part of is not written', async () => {
		disk.freeBytes = 2;
		await expect(ports.files.write('album', 'one', new Uint8Array(3))).rejects.toThrow(
			'No space left',
		);
	});

	test('a document that the picker did not copy is never deleted', async () => {
		const remove = jest.spyOn(File.prototype, 'delete');
		jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(1);
		ExponentImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
			assets: [{ type: null, uri: 'content://documents/document/7' }],
		});
		const [file] = await ports.images.pick('library', 1);
		file.discard();
		expect(remove).not.toHaveBeenCalled();
	});

	test('notifications count as denied once their channel is turned off', async () => {
		await ports.notifications.requestPermission();
		notificationCentre.channels.get('reminders').importance = AndroidImportance.NONE;
		expect(await ports.notifications.permission()).toBe('denied');
	});
}
