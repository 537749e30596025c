import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { difference, partition, union } from 'es-toolkit';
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

/** What Gradle will merge in from the native libraries' own manifests. */
function librariesPermissions(): string[] {
	return readdirSync('node_modules')
		.map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
		.filter(existsSync)
		.flatMap((path) => [
			...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?android:name="(.+?)"/g),
		])
		.map(([, name]) => name);
}

test('the app has only the permissions for which the manual gives a reason', () => {
	const [blocked, own] = partition(
		manifest['uses-permission'],
		({ $ }) => $['tools:node'] === 'remove',
	).map((list) => list.map(({ $ }) => $['android:name']));
	const declared = [
		...difference(union(own, librariesPermissions()), blocked).map((name) =>
			name.replace('android.permission.', ''),
		),
		...Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
	];
	const [table] = /(?<=## Permissions\s+)(\|.*\n)+/.exec(readFileSync('docs/phone.md', 'utf8'));
	expect(declared.sort()).toEqual(table.match(/(?<=`)\w+(?=`)/g).sort());
});

test('each of iOS’s prompts gives Clasp’s own reason', () => {
	for (const [key, reason] of Object.entries(ios.infoPlist))
		if (key.endsWith('UsageDescription')) expect(reason).toMatch(/^Clasp /);
});

test('the app has no remote push, and no plain HTTP to the internet', () => {
	expect(ios.entitlements).toEqual({});
	expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
	expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
});
