import { createPorts } from '@/platform';
import { parseServerUrl } from '@/platform/phone/server-url';

import { storageCases } from '../ports/storage-cases';
import { ExpoNetwork } from './support/native/network';
import { keychain } from './support/native/secure-store';

const ports = createPorts('https://clasp.test');

test.each(Object.entries(storageCases))('%s', (_, check) => check(ports));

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
