import {
	BLOB_TYPE,
	blobAddressSchema,
	type BlobFields,
	LIMITS,
	missingReplySchema,
	unsealedReplySchema,
} from '@clasp/contract';
import { chunk, uniq } from 'es-toolkit';
import { z } from 'zod';

import type { Bytes } from '@/ports/cryptography';
import type { MediaApi } from '@/ports/server';

import type { Call, Send } from './send';

/**
 * React Native's `FormData` takes a file only from disk, where a photo would lie unencrypted for as
 * long as its upload takes, or for good after a crash. So the form is put together in memory.
 */
function multipart(fields: BlobFields, file: Bytes): Pick<Call, 'data' | 'contentType'> {
	// The key is random, and is chosen after the photo is made, so the photo can't contain it.
	const boundary = `clasp-${fields.remoteKey}`;
	const part = (name: string): string =>
		`--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
	const texts = Object.entries(fields).map(([name, value]) =>
		value === null ? '' : `${part(name)}\r\n\r\n${value}\r\n`,
	);
	const head = new TextEncoder().encode(
		`${texts.join('')}${part('file')}; filename="blob"\r\nContent-Type: ${BLOB_TYPE}\r\n\r\n`,
	);
	const tail = new TextEncoder().encode(`\r\n--${boundary}--\r\n`);
	const body = new Uint8Array(head.length + file.length + tail.length);
	body.set(head);
	body.set(file, head.length);
	body.set(tail, head.length + file.length);
	return { data: body.buffer, contentType: `multipart/form-data; boundary=${boundary}` };
}

export function createMediaApi(send: Send): MediaApi {
	return {
		async upload(fields, bytes) {
			await send(
				{ method: 'POST', url: '/media', ...multipart(fields, bytes) },
				blobAddressSchema,
			);
		},
		download: (remoteKey) =>
			send(
				{ method: 'GET', url: `/media/${remoteKey}`, responseType: 'arraybuffer' },
				z.instanceof(Uint8Array),
			),
		async missing(allKeys) {
			const missing: string[] = [];
			for (const keys of chunk(allKeys, LIMITS.keysPerCheck)) {
				const call = { method: 'POST', url: '/media/missing', data: { keys } };
				missing.push(...(await send(call, missingReplySchema)).missingMedia);
			}
			return missing;
		},
		async unsealed(journalId, allKeys) {
			const found: string[][] = [];
			for (const keys of allKeys.length > 0 ? chunk(allKeys, LIMITS.keysPerCheck) : [[]]) {
				const call = { method: 'POST', url: '/media/unsealed', data: { journalId, keys } };
				found.push((await send(call, unsealedReplySchema)).keys);
			}
			return uniq(found.flat());
		},
	};
}
