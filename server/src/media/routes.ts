import {
	BLOB_TYPE,
	blobAddressSchema,
	LIMITS,
	missingRequestSchema,
	unsealedRequestSchema,
} from '@clasp/contract';
import multipart from '@fastify/multipart';

import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { findUnsealed } from './collect';
import { noSuchBlob } from './rules';
import { badForm, receiveBlob } from './upload';

/** Whatever was uploaded, no browser may take it for a page or a script of this origin. */
const BLOB_HEADERS = {
	'content-type': BLOB_TYPE,
	'content-disposition': 'attachment',
	'content-security-policy': "default-src 'none'; sandbox",
};

export async function addMediaRoutes(api: Api, context: Context): Promise<void> {
	await api.register(multipart, {
		limits: { fileSize: LIMITS.blobBytes, files: 1, fields: 8, fieldSize: 256 },
	});

	api.post('/media', async (request) => {
		try {
			const part = await request.file().catch(() => undefined);
			if (!part) throw badForm();
			return { remoteKey: await receiveBlob(context, callerOf(request).userId, part) };
		} finally {
			// A client that is still sending doesn't hear its refusal.
			request.raw.unpipe().resume();
		}
	});

	api.get(
		'/media/:remoteKey',
		{ schema: { params: blobAddressSchema }, compress: false },
		async (request, reply) => {
			const blob = await context.media.open(
				callerOf(request).userId,
				request.params.remoteKey,
			);
			if (!blob) throw noSuchBlob();
			return reply
				.headers({ ...BLOB_HEADERS, 'content-length': blob.bytes })
				.send(blob.stream);
		},
	);

	api.post('/media/missing', { schema: { body: missingRequestSchema } }, async (request) => {
		const { userId } = callerOf(request);
		const { keys } = request.body;
		const isStored = await Promise.all(keys.map((key) => context.media.has(userId, key)));
		return { missingMedia: keys.filter((_key, index) => !isStored[index]) };
	});

	api.post('/media/unsealed', { schema: { body: unsealedRequestSchema } }, async (request) => ({
		keys: await findUnsealed(context, callerOf(request).userId, request.body),
	}));
}
