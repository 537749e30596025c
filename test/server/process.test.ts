import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { createHttpServer } from '@/platform/http';
import { UnreachableError } from '@/ports/server';

import { startRealServer, TEST_ENV } from '../support/real-server';
import { entry, ids, journal, post, withJournal } from './fixtures';

const PATIENCE = { timeout: 45_000, interval: 20 };

const real = await startRealServer();
afterAll(() => real.close());

function launch(env: Record<string, string> = {}) {
	const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
		env: {
			...process.env,
			...TEST_ENV,
			HOST: '127.0.0.1',
			DATABASE_URL: real.databaseUrl,
			...env,
		},
	});
	onTestFinished(() => void child.kill('SIGKILL'));
	return { child, exit: once(child, 'exit') };
}

/** A second instance in its own process, used with a sign-in from the first. */
async function connectToChild(env?: Record<string, string>) {
	const { child, exit } = launch(env);
	let log = '';
	child.stdout.on('data', (chunk) => (log += String(chunk)));
	const url = await vi.waitUntil(() => /listening at ([^"]+)"/.exec(log)?.[1], PATIENCE);
	const device = await withJournal(real);
	return { child, exit, url, ...device, ...createHttpServer(url).connect(device.credentials) };
}

test('SIGKILL during concurrent pushes loses nothing acknowledged, and splits no push', async () => {
	const { child, sync, days, pullAll, cursor } = await connectToChild();
	const sent: string[][] = [];
	const acknowledged: (string | null)[] = [];

	async function pushUntilKilled() {
		for (;;) {
			const records = range(25).map(() => entry(days.id));
			sent.push(records.map(({ id }) => id));
			const { accepted } = await sync.push({ records });
			if (acknowledged.push(...ids(accepted)) >= 1000) child.kill('SIGKILL');
		}
	}
	await Promise.all(
		range(8).map(() => expect(pushUntilKilled()).rejects.toThrow(UnreachableError)),
	);

	const stored = new Set(ids((await pullAll(cursor)).records));
	expect(acknowledged.length).toBeGreaterThanOrEqual(1000);
	expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
	for (const batch of sent)
		expect([0, 25]).toContain(batch.filter((id) => stored.has(id)).length);
});

test('SIGTERM lets a push in flight finish', async () => {
	const { child, exit, sync, days } = await connectToChild();
	const blocker = await real.pool.connect();
	await blocker.query('begin; select from heads for update');
	const reply = sync.push({ records: [entry(days.id)] });
	const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
	await vi.waitUntil(async () => (await real.pool.query(waiting)).rowCount, PATIENCE);

	child.kill('SIGTERM');
	await blocker.query('select pg_sleep(0.3); commit');
	blocker.release();
	expect((await reply).accepted).toHaveLength(1);
	expect(await exit).toEqual([0, null]);
});

test('the costliest pushes are answered within a heap of 160 MiB', async () => {
	const { url, session, sync } = await connectToChild({
		NODE_OPTIONS: '--max-old-space-size=160',
	});
	const bearer = { authorization: `Bearer ${session.token}` };
	for (const record of ['['.repeat(8e6) + ']'.repeat(8e6), `[${'{},'.repeat(5e6)}0]`]) {
		const reply = await post(`${url}/sync/push`, `{"records":["\\\\",${record}]}`, bearer);
		expect(await reply.json()).toMatchObject({ code: 'too_large' });
	}
	const faulty = range(190).map(() => journal({ retiredKeys: Array(1000).fill({}) }));
	const { accepted, rejected } = await sync.push({ records: [...faulty, journal()] });
	expect([accepted.length, rejected.length]).toEqual([1, faulty.length]);
});

test('bad settings stop it, with a line for each', async () => {
	const { child, exit } = launch({ AUTH_SECRET: 'hunter2', PORT: 'eighty', SMTP_URL: '' });
	const output = await text(child.stderr);
	expect(output.match(/^[A-Z_]+(?= must)/gm)).toEqual(['SMTP_URL', 'AUTH_SECRET', 'PORT']);
	expect(output).not.toContain('hunter2');
	expect(await exit).toEqual([1, null]);
});
