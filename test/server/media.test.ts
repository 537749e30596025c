import { randomUUID } from 'node:crypto';
import { readdirSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { type RealServer, startRealServer } from '../support/real-server';
import { entry, withJournal } from './fixtures';

let server: RealServer;
beforeAll(async () => void (server = await startRealServer()));
afterAll(() => server.close());

const PAGE = new Blob(['<script>alert(1)</script>'.repeat(1000)], { type: 'text/html' });
const incoming = () => readdirSync(join(server.mediaFolder, 'incoming'));

function formOf(parts: object) {
	const form = new FormData();
	for (const [name, value] of Object.entries(parts)) form.append(name, value);
	return form;
}

async function begin() {
	const device = await withJournal(server);
	const headers = { authorization: `Bearer ${device.session.token}` };
	const fields = { remoteKey: randomUUID(), journalId: device.days.id };
	const send = (body) => fetch(`${server.url}/media`, { method: 'POST', headers, body });
	return { ...device, headers, fields, send };
}

test('an ordinary form uploads, and what it holds is never served as a page', async () => {
	const { headers, fields, send } = await begin();
	expect(await (await send(formOf({ ...fields, file: PAGE }))).json()).toEqual({
		remoteKey: fields.remoteKey,
	});
	const url = `${server.url}/media/${fields.remoteKey}`;
	const reply = await fetch(url, { headers });
	expect(await reply.text()).toBe(await PAGE.text());
	expect(Object.fromEntries(reply.headers)).toMatchObject({
		'content-type': 'application/octet-stream',
		'content-disposition': 'attachment',
		'x-content-type-options': 'nosniff',
		'cache-control': 'no-store',
	});
	expect((await fetch(url)).status).toBe(401);
});

test('a malformed upload gets a 400, and stores nothing', async () => {
	const { fields, media, send } = await begin();
	const forms = [
		fields,
		{ file: PAGE },
		{ ...fields, remoteKey: '../other', file: PAGE },
		{ ...fields, file: new Blob([]) },
	];
	for (const body of ['text', ...forms.map(formOf)]) expect((await send(body)).status).toBe(400);
	expect([await media.missing([fields.remoteKey]), incoming()]).toEqual([[fields.remoteKey], []]);
});

test.each(['destroy', 'end'])('an upload that is cut short by “%s” leaves nothing', async (cut) => {
	const { headers, fields, media } = await begin();
	const whole = new Response(formOf({ ...fields, file: PAGE }));
	const upload = request(
		`${server.url}/media`,
		{ method: 'POST', headers: { ...headers, ...Object.fromEntries(whole.headers) } },
		(reply) => reply.resume(),
	);
	upload
		.on('error', () => undefined)
		.write(Buffer.from(await whole.arrayBuffer()).subarray(0, 9000));
	await expect.poll(incoming, { timeout: 10_000 }).toHaveLength(1);
	upload[cut]();
	await expect.poll(incoming, { timeout: 10_000 }).toEqual([]);
	expect(await media.missing([fields.remoteKey])).toHaveLength(1);
});

test('a folder and a database from different backups are brought into line', async () => {
	const { days, fields, media, pull, push, send, session } = await begin();
	const [lost, unknown] = [fields.remoteKey, randomUUID()];
	for (const remoteKey of [lost, unknown])
		await send(formOf({ ...fields, remoteKey, file: PAGE }));
	await push([entry(days.id, { mediaKeys: [lost] })]);
	const { cursor: caughtUp } = await pull();
	rmSync(join(server.mediaFolder, session.user.id, lost));
	await server.pool.query('delete from blobs where key = $1', [unknown]);
	await server.takeStock();
	expect(await pull(caughtUp)).toMatchObject({ missingMedia: [lost], remaining: 0 });
	expect(await media.missing([unknown])).toEqual([]);
	await server.advanceDays(31);
	expect(await media.missing([unknown])).toEqual([unknown]);
});
