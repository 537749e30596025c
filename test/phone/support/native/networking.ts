import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

// React Native installs this at start-up, which Jest's preset skips.
Object.assign(globalThis, { XMLHttpRequest });

/** Gets each request as Swift or Kotlin would. It gives `{ status, type, body }`, or nothing if offline. */
export const answerRequest = jest.fn();

function respond(id: number, request) {
	const emit = (event: string, ...args: unknown[]) =>
		DeviceEventEmitter.emit(event, [id, ...args]);
	const reply = answerRequest(request);
	if (!reply) return emit('didCompleteNetworkResponse', 'The network is down', false);
	const body = Buffer.from(reply.body);
	emit('didReceiveNetworkResponse', reply.status, { 'Content-Type': reply.type }, request.url);
	if (request.responseType === 'base64') emit('didReceiveNetworkData', body.toString('base64'));
	else emit('didReceiveNetworkIncrementalData', body.toString(), body.length, -1);
	emit('didCompleteNetworkResponse', null, false);
}

let lastId = 0;
NativeModules.Networking.sendRequest.mockImplementation(
	Platform.select({
		ios(request, onCreate) {
			onCreate((lastId += 1));
			setTimeout(respond, 0, lastId, request);
		},
		android(method, url, id, headers, data, responseType) {
			const request = {
				method,
				url,
				headers: Object.fromEntries(headers),
				data,
				responseType,
			};
			setTimeout(respond, 0, id, request);
		},
	}),
);
