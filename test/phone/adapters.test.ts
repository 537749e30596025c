import { createPorts } from '@/platform';
import { parseServerUrl } from '@/platform/phone/server-url';

import vectors from '../fixtures/vectors.json';
import { recomputeWith } from '../ports/known-answers';
import { storageCases } from '../ports/storage-cases';
import { ExpoNetwork } from './support/native/network';
import { notificationCentre } from './support/native/notifications';
import { keychain } from './support/native/secure-store';

const ports = createPorts('https://clasp.test');

test.each(Object.entries(storageCases))('%s', (_, check) => check(ports));

test('cryptography gives the known answers', async () => {
	expect(await recomputeWith(ports.cryptography, vectors)).toEqual(vectors);
});

test('notifications count as denied only once the writer has refused them', async () => {
	expect(await ports.notifications.permission()).toBe('undetermined');
	notificationCentre.answer = 'denied';
	await ports.notifications.requestPermission();
	expect(await ports.notifications.permission()).toBe('denied');
});

test('secrets never leave the device', async () => {
	await ports.secrets.set('key', 'value');
	expect(keychain.get('key')?.keychainAccessible).toMatch(/this device only/);
});

test('changes of connection are reported until cancelled', () => {
	const listener = jest.fn();
	const cancel = ports.network.onChange(listener);
	ExpoNetwork.emit('onNetworkStateChanged', { isConnected: false });
	ExpoNetwork.emit('onNetworkStateChanged', { isConnected: true, isInternetReachable: false });
	cancel();
	ExpoNetwork.emit('onNetworkStateChanged', { isConnected: false });
	expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a release takes only an HTTPS server', () => {
	expect(parseServerUrl(' https://clasp.test ')).toBe('https://clasp.test');
	for (const setting of [undefined, '', 'clasp.test', 'http://clasp.test']) {
		expect(() => parseServerUrl(setting)).toThrow('EXPO_PUBLIC_SERVER_URL');
	}
});
