import { BLOB_TYPE } from '@clasp/contract';
import { range } from 'es-toolkit';

import { createHttpServer } from '@/platform/http';
import { UnreachableError } from '@/ports/server';

import { answerRequest } from './support/native/networking';

const remoteKey = crypto.randomUUID();
const EVERY_BYTE = new Uint8Array(range(256));
const { media } = createHttpServer('https://clasp.test').connect({ token: () => 'token' });
const json = (status, body) => ({ status, type: 'application/json', body: JSON.stringify(body) });

test('a photo is uploaded byte for byte, without the buffer behind it', async () => {
	answerRequest.mockReturnValueOnce(json(200, { remoteKey }));
	await media.upload({ remoteKey }, new Uint8Array([9, ...EVERY_BYTE, 9]).subarray(1, -1));

	const [{ url, headers, data }] = answerRequest.mock.lastCall;
	const [, boundary] = headers['content-type'].split('multipart/form-data; boundary=');
	expect([url, headers.authorization]).toEqual(['https://clasp.test/media', 'Bearer token']);
	expect(atob(data.base64)).toContain(
		`\r\n\r\n${String.fromCharCode(...EVERY_BYTE)}\r\n--${boundary}--`,
	);
});

test('a photo is downloaded byte for byte', async () => {
	answerRequest.mockReturnValueOnce({ status: 200, type: BLOB_TYPE, body: EVERY_BYTE });
	expect(await media.download(remoteKey)).toEqual(EVERY_BYTE);
});

test('a refusal is told from a dead network', async () => {
	answerRequest.mockReturnValueOnce(json(404, { code: 'not_found', message: 'No such photo' }));
	await expect(media.download(remoteKey)).rejects.toThrow('No such photo');
	await expect(media.download(remoteKey)).rejects.toThrow(UnreachableError);
});
