import { LIMITS, type PushedRecord } from '@clasp/contract';
import { chunk } from 'es-toolkit';

import { createHttpServer } from '@/platform/http';
import type { AccountApi } from '@/ports/server';

import type { Backend } from '../backend';
import { uploadLandscape } from './photos';
import { entryRecords, journalRecords, type Sample, SAMPLE_ENTRIES } from './records';

type Target = Pick<Backend, 'url' | 'mail'>;

async function signIn({ url, mail }: Target, email: string): Promise<AccountApi> {
	const server = createHttpServer(url);
	const [code] = await Promise.all([mail.nextCode(email), server.auth.sendCode(email)]);
	let session = await server.auth.verifyCode(email, code);
	return server.connect({
		token: () => session.token,
		async renew() {
			session = await server.auth.refresh(session.refreshToken);
			return session.token;
		},
	});
}

/** Gives the number added. Records that are there already come back as conflicts, untouched. */
async function push({ sync }: AccountApi, all: Iterable<PushedRecord>): Promise<number> {
	let added = 0;
	for (const records of chunk([...all], LIMITS.pageRecords)) {
		const { accepted, rejected } = await sync.push({ records });
		if (rejected[0]) console.warn(`${rejected.length} refused: ${rejected[0].message}`);
		added += accepted.length;
	}
	return added;
}

/** The server refuses photos for a sample journal that has since been deleted or encrypted. */
async function withPhotos(
	{ media }: AccountApi,
	entry: (typeof SAMPLE_ENTRIES)[number],
): Promise<Sample> {
	const uploads = entry.photos.map((name) => uploadLandscape(media, entry.journalId, name));
	const photos = await Promise.all(uploads).catch((error: Error) => {
		console.warn(`No photos for “${entry.title}”: ${error.message}`);
		return [];
	});
	return { ...entry, photos };
}

export async function seedAccount(
	target: Target,
	email: string,
	entryCount = SAMPLE_ENTRIES.length,
): Promise<number> {
	const api = await signIn(target, email);
	const journals = await push(api, journalRecords());
	const samples = await Promise.all(SAMPLE_ENTRIES.map((entry) => withPhotos(api, entry)));
	return journals + (await push(api, entryRecords(samples, entryCount)));
}
