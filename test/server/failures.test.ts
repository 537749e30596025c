import { range } from 'es-toolkit';
import { Client } from 'pg';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { localDatabaseUrl } from '../../dev/database';
import { startRealServer } from '../support/real-server';
import { entry, newEmail, signIn, withJournal } from './fixtures';

const UNAVAILABLE = { code: 'unavailable' };

let log = '';
const real = await startRealServer({ logger: { stream: { write: (line) => (log += line) } } });
afterAll(() => real.close());

test('a failed write changes nothing, and logs no writing, address or token', async () => {
	const { push, pull, days, cursor, email, session } = await withJournal(real);
	await real.pool.query(`
		alter table records add check (records.json not like '%my secret%');
		alter table users add check (email not like 'refused%')`);
	for (const failing of [0, 100, 299]) {
		const records = range(300).map((index) =>
			entry(days.id, { body: index === failing ? '\n    at my secret place' : '' }),
		);
		await expect(push(records, cursor)).rejects.toMatchObject({ code: 'internal' });
	}
	await expect(signIn(real, `refused${newEmail()}`)).rejects.toMatchObject({ code: 'internal' });
	expect(await pull(cursor)).toMatchObject({ records: [], cursor, remaining: 0 });

	expect(log).toContain('"route":"/sync/push"');
	expect(log).toContain('"message":"23514"');
	for (const secret of [
		'my secret',
		'@example.com',
		session.token,
		session.refreshToken,
		cursor,
	]) {
		expect(log).not.toContain(secret);
	}
	expect(log).not.toContain(`"${real.lastCode(email)}`);
});

test('PostgreSQL going away, even during a push, gives 503 and then recovery', async () => {
	const { push, pull, days } = await withJournal(real);
	const name = new URL(real.databaseUrl).pathname.slice(1);
	const admin = new Client(localDatabaseUrl('postgres'));
	await admin.connect();
	onTestFinished(() => admin.end());
	const disconnect = `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}' and usename = current_user`;

	const blocker = await real.pool.connect();
	await blocker.query('begin; select from heads for update');
	await Promise.all([
		expect(push([entry(days.id)])).rejects.toMatchObject(UNAVAILABLE),
		vi.waitUntil(
			async () => (await admin.query(`${disconnect} and wait_event_type = 'Lock'`)).rowCount,
			20_000,
		),
	]).finally(() => blocker.release(true));

	await admin.query(`alter database ${name} allow_connections false`);
	await admin.query(disconnect);
	await expect(pull()).rejects.toMatchObject(UNAVAILABLE);
	await expect(signIn(real)).rejects.toMatchObject(UNAVAILABLE);
	expect((await fetch(`${real.url}/health`)).status).toBe(503);

	await admin.query(`alter database ${name} allow_connections true`);
	expect((await push([entry(days.id)])).accepted).toHaveLength(1);
});
