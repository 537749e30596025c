import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

import { connection } from './network';

// React Native installs this at start-up, which Jest's preset skips.
Object.assign(globalThis, { XMLHttpRequest });

/** Takes a request as Swift or Kotlin would, with a body of text or base64. */
export async function exchange({ url, method = 'GET', headers = {}, data = {} }) {
	if (!connection.isConnected) throw new Error('The network is down');
	const sent = data.base64 ? Buffer.from(data.base64, 'base64') : Buffer.from(data.string ?? '');
	const sending = request(url, {
		method,
		headers: { ...headers, 'content-length': sent.length },
	});
	const [reply] = await once(sending.end(sent), 'response');
	return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
}

async function respond(id: number, call) {
	const emit = (event: string, ...args: unknown[]) =>
		DeviceEventEmitter.emit(event, [id, ...args]);
	const reply = await exchange(call).catch(() => null);
	if (!reply) return emit('didCompleteNetworkResponse', 'The connection failed', false);
	const { status, headers, body } = reply;
	emit('didReceiveNetworkResponse', status, headers, call.url);
	if (call.responseType === 'base64') emit('didReceiveNetworkData', body.toString('base64'));
	else emit('didReceiveNetworkIncrementalData', body.toString(), body.length, -1);
	emit('didCompleteNetworkResponse', null, false);
}

let lastId = 0;
NativeModules.Networking.sendRequest.mockImplementation(
	Platform.select({
		ios(call, onCreate) {
			onCreate((lastId += 1));
			void respond(lastId, call);
		},
		android(method, url, id, headers, data, responseType) {
			void respond(id, {
				method,
				url,
				headers: Object.fromEntries(headers),
				data,
				responseType,
			});
		},
	}),
);
