import './native/networking';

import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';

import app from '../../../app.json';
import { documentsPath, FileSystem } from './native/file-system';
import { ExpoImageManipulator, ExponentImagePicker } from './native/images';
import { ExpoNetwork } from './native/network';
import { NOTIFICATION_MODULES, notificationCentre } from './native/notifications';
import { ExpoSecureStore, keychain, sensor } from './native/secure-store';
import { ExpoSQLite } from './native/sqlite';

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
	FileSystem,
	...NOTIFICATION_MODULES,
};

const core = require('expo-modules-core');
for (const finder of ['requireNativeModule', 'requireOptionalNativeModule']) {
	const findExpoMock = core[finder];
	core[finder] = (name: string) =>
		name in NATIVE_MODULES ? NATIVE_MODULES[name] : findExpoMock(name);
}

jest.mock('expo-screen-capture', () => ({ usePreventScreenCapture: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('react-native-quick-crypto', () => require('./native/quick-crypto'));
jest.mock('react-native-quick-base64', () => ({
	fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString('base64'),
}));

function erasePhone() {
	keychain.clear();
	sensor.recognises = true;
	notificationCentre.erase();
	rmSync(documentsPath, { recursive: true, force: true });
}

beforeEach(erasePhone);
afterAll(erasePhone);
