import { existsSync } from 'node:fs';

import { expect, test } from 'vitest';

import { runExpo } from '../../scripts/expo';

const { stdout } = await runExpo(['config', '--type', 'introspect', '--json'], { stdio: 'pipe' });
const config = JSON.parse(String(stdout));
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

test('the app has its name, scheme and pictures', () => {
	expect(ios.infoPlist.CFBundleDisplayName).toBe('Clasp');
	expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('clasp');
	expect(JSON.stringify(manifest.application)).toContain('"android:scheme":"clasp"');

	const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
	const pictures = [
		config.icon,
		config.android.adaptiveIcon.foregroundImage,
		splash.image,
		splash.dark.image,
	];
	expect(pictures.filter((path) => !existsSync(path))).toEqual([]);
});

test.each(['expo.sqlite.useSQLCipher', 'expo.sqlite.enableFTS'])('%s is on', (key) => {
	expect(ios.podfileProperties[key]).toBe('true');
	expect(android.gradleProperties).toContainEqual({ type: 'property', key, value: 'true' });
});

test('Android makes no backups', () => {
	expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the app declares only the permissions that it uses', () => {
	const declared = manifest['uses-permission']
		.filter(({ $ }) => $['tools:node'] !== 'remove')
		.map(({ $ }) => $['android:name'].replace('android.permission.', ''));
	// Before Android 10 the camera needs storage. CAMERA is merged in from the picker's own manifest.
	expect(declared.sort()).toEqual([
		'INTERNET',
		'SCHEDULE_EXACT_ALARM',
		'VIBRATE',
		'WRITE_EXTERNAL_STORAGE',
	]);
	const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
	expect(reasons.sort()).toEqual([
		'NSCameraUsageDescription',
		'NSFaceIDUsageDescription',
		'NSLocalNetworkUsageDescription',
		'NSPhotoLibraryUsageDescription',
	]);
});
