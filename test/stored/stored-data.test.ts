import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';

import { listReminders } from '@/services/reminders/reminders';

import { look, syncPhotos } from '../support/photos';
import { createTestDatabase } from '../support/postgres';
import { startRealServer } from '../support/real-server';
import { excerpts } from '../support/search';
import { deviceIn, scratchFolder, STORED, WRITER } from './stored-data';

/** Unlocks every journal, and gives each entry as a line. */
async function readEverything(device) {
	const lines = [];
	for (const { id, title, protection } of await device.journals()) {
		await device.unlock(id, protection === 'encrypted' ? WRITER.passphrase : WRITER.password);
		for (const entry of await device.entries(id)) {
			const photos = await Promise.all(entry.photos.map((photo) => look(device, id, photo)));
			const parts = [title, protection, entry.title, entry.excerpt, entry.tags, photos];
			lines.push([...parts, entry.utcOffsetMinutes].join('|'));
		}
	}
	return lines.sort();
}

const SYNCED = [
	'Locked|password|Locked|Locked 海边 🌊|sea|Locked|345',
	'Open|none|Open|Open 海边 🌊|sea|Open|345',
	'Sealed|encrypted|Sealed|Sealed 海边 🌊|sea|Sealed|345',
];
const [MINE, THEIRS, UNSENT] = [
	'Open|none||mine|||0',
	'Open|none||theirs|||0',
	'Open|none||unsent||unsent|0',
];

describe.each(readdirSync(STORED))('what release %s stored', (release) => {
	const read = (file) => readFileSync(join(STORED, release, file), 'utf8');
	const { recordedAt, secrets, files } = JSON.parse(read('device.json'));

	function copyOf(folder) {
		const copy = scratchFolder();
		if (folder) cpSync(join(STORED, release, folder), copy, { recursive: true });
		onTestFinished(() => rmSync(copy, { recursive: true }));
		return copy;
	}

	async function restoreServer() {
		const database = await createTestDatabase();
		onTestFinished(database.drop);
		const client = new pg.Client(database.url);
		await client.connect();
		await client.query(read('server.sql')).finally(() => client.end());
		const env = { DATABASE_URL: database.url, MEDIA_DIR: copyOf('media') };
		const server = await startRealServer({ env, now: () => new Date(recordedAt) });
		onTestFinished(server.close);
		return server;
	}

	async function launch(device) {
		onTestFinished(() => device.kill());
		return device.launch();
	}

	async function restoreDevice(server) {
		const device = deviceIn(copyOf('device'), server);
		for (const [name, value] of secrets) device.hardware.secrets.set(name, value);
		for (const [folder, name, bytes] of files) {
			await device.hardware.files.write(
				folder,
				name,
				new Uint8Array(Buffer.from(bytes, 'base64')),
			);
		}
		device.hardware.setOnline(false);
		return launch(device);
	}

	test('opens whole on the server and on the device, and the two go on syncing', async () => {
		const server = await restoreServer();
		const fresh = await launch(deviceIn(copyOf(), server));
		await fresh.signIn(WRITER.email);
		await fresh.sync();
		expect(await readEverything(fresh)).toEqual([...SYNCED, THEIRS].sort());

		const old = await restoreDevice(server);
		expect(old.account.appLock.state.getState().isLocked).toBe(true);
		await old.account.appLock.unlockBy(() => old.account.appLock.check(WRITER.pin));
		expect(await excerpts(old, { query: '海边' })).toEqual(['Open [海边] 🌊']);
		expect(await readEverything(old)).toEqual([...SYNCED, MINE, UNSENT].sort());
		expect(await listReminders(old.account)).toMatchObject([
			{ time: '21:00', weekdays: [1, 3] },
		]);

		const [{ id: journalId }] = await old.journals();
		const contested = (await old.entries(journalId)).find(
			(entry) => entry.syncState === 'conflict',
		);
		await old.resolve({ journalId, entryId: contested.id }, 'both');
		old.hardware.setOnline(true);
		await syncPhotos(old, fresh);
		expect(await readEverything(fresh)).toEqual([...SYNCED, MINE, THEIRS, UNSENT].sort());
	});
});
