import './native/networking';

import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';

import { NativeModules, Platform } from 'react-native';

import app from '../../../app.json';
import { disk, documentsPath, FileSystem } from './native/file-system';
import { ExpoImageManipulator } from './native/image-manipulator';
import { ExponentImagePicker, picker } from './native/image-picker';
import { connection, ExpoNetwork } from './native/network';
import { NOTIFICATION_MODULES, notificationCentre } from './native/notifications';
import { ExpoSecureStore, keychain, sensor } from './native/secure-store';
import { ExpoSQLite } from './native/sqlite';
import { ExpoWebBrowser } from './native/web-browser';

/** Stand-ins for the Swift and Kotlin halves of Expo's modules. Their JavaScript halves run as they are. */
const NATIVE_MODULES: Record<string, object | null> = {
	ExponentConstants: { manifest: app.expo, executionEnvironment: 'bare' },
	ExpoCrypto: {
		randomUUID,
		getRandomValues: randomFillSync,
		digestStringAsync: async (algorithm, text, { encoding }) =>
			createHash(algorithm).update(text).digest(encoding),
	},
	ExpoGo: null,
	ExpoImageManipulator,
	ExponentImagePicker,
	ExpoNetwork,
	ExpoSecureStore,
	ExpoSQLite,
	ExpoWebBrowser,
	FileSystem,
	...NOTIFICATION_MODULES,
};

const core = require('expo-modules-core');
for (const finder of ['requireNativeModule', 'requireOptionalNativeModule']) {
	const findExpoMock = core[finder];
	core[finder] = (name: string) =>
		name in NATIVE_MODULES ? NATIVE_MODULES[name] : findExpoMock(name);
}

const constants = NativeModules.PlatformConstants.getConstants();
NativeModules.PlatformConstants.getConstants = () => ({ ...constants, Model: 'Pixel 9' });
if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);

jest.mock('expo-screen-capture', () => ({ usePreventScreenCapture: jest.fn() }));
jest.mock('react-native-nitro-image', () => require('./native/nitro-image'));
jest.mock('react-native-quick-crypto', () => require('./native/quick-crypto'));
jest.mock('react-native-quick-base64', () => ({
	fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString('base64'),
}));

function erasePhone() {
	keychain.clear();
	sensor.recognises = true;
	connection.isConnected = true;
	disk.freeBytes = Infinity;
	Object.assign(picker, { chosen: [], cameraProblem: null });
	notificationCentre.erase();
	rmSync(documentsPath, { recursive: true, force: true });
}

beforeEach(erasePhone);
afterAll(erasePhone);
