import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { getConversionStatus } from '@/services/encryption/conversion-status';

import { loseNextReply, recordCalls } from '../../support/faults';
import { fillJournal } from '../../support/fill-journal';
import {
	countJpegs,
	openedFiles,
	photosIn,
	syncPhotos,
	writeWithPhoto,
} from '../../support/photos';
import { encrypted } from '../../support/protection';
import { startRealServer } from '../../support/real-server';
import { buildIndex, indexedWords } from '../../support/search';
import { beginStory } from '../../support/story';

const MARKER = 'quixoticzebra';

const filesOf = ({ folder }) =>
	Buffer.concat(readdirSync(folder).map((file) => readFileSync(join(folder, file))));

test('encrypting a journal leaves its plaintext nowhere', { timeout: 180_000 }, async () => {
	const log = [];
	const server = await startRealServer({
		logger: { level: 'trace', stream: { write: (line) => log.push(line) } },
	});
	onTestFinished(server.close);
	const { a, b, email, journalId } = await beginStory(server);
	const requests = [recordCalls(a, 'sync.'), recordCalls(b, 'sync.')];

	async function placesWithMarker() {
		const places = {
			server: await server.dump(),
			log: log.join(),
			requests: JSON.stringify(requests.map((calls) => calls.splice(0))),
			'files of A': filesOf(a),
			'files of B': filesOf(b),
			secrets: JSON.stringify([...a.hardware.secrets, ...b.hardware.secrets]),
		};
		return Object.keys(places).filter((name) => places[name].includes(MARKER));
	}

	const uploads = recordCalls(a, 'media.upload');

	async function placesWithJpeg() {
		const places = {
			store: (await server.blobs(email)).values(),
			uploads: uploads.splice(0).map(({ args }) => Buffer.from(args[1])),
			'files of A': [filesOf(a), ...(await openedFiles(a.account))],
			'files of B': [filesOf(b), ...(await openedFiles(b.account))],
		};
		return Object.keys(places).filter((name) => countJpegs(places[name]) > 0);
	}

	await fillJournal(
		a,
		journalId,
		range(3000).map((index) => ({
			title: `${MARKER} ${index}`,
			body: `${MARKER}${index} `.repeat(1 + (index % 400)),
			tags: [`${MARKER}${index % 50}`],
		})),
	);
	const [edited, deleted] = [
		await writeWithPhoto(a, journalId, MARKER),
		await writeWithPhoto(a, journalId, MARKER),
	];
	await syncPhotos(a, b);
	await photosIn(b, edited);
	for (const device of [a, b]) {
		await buildIndex(device);
		expect(await indexedWords(device)).toContain(MARKER);
	}
	await a.remove(deleted);
	await a.edit(edited, `${MARKER} sent`);
	loseNextReply(a);
	await a.sync();
	await a.edit(edited, `${MARKER} unsent`);
	expect(await placesWithMarker()).toEqual(['server', 'requests', 'files of A', 'files of B']);
	expect(await placesWithJpeg()).toEqual(['store', 'uploads', 'files of A', 'files of B']);
	expect(log).not.toEqual([]);

	await a.protect(journalId, encrypted('first words'));
	await syncPhotos(a, b);
	expect(await getConversionStatus(a.account, journalId)).toBeNull();
	expect(await placesWithMarker()).toEqual([]);
	expect(await placesWithJpeg()).toEqual([]);

	await b.unlock(journalId, 'first words');
	expect(await b.read(edited)).toMatchObject({ body: `${MARKER} unsent` });
	expect(await photosIn(b, edited)).toEqual([MARKER]);
	expect(await b.journals()).toMatchObject([{ entryCount: 3001 }]);
});
