import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { delay, range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { loseNextReply, onNext, recordCalls } from '../support/faults';
import { beginStory, onBothServers, syncInTurn } from '../support/story';

onBothServers('sessions', (begin) => {
	test('an expired token is refreshed once for two tabs', async () => {
		const { a, backend, addTab } = await begin();
		const tab = await addTab(a);
		await backend.expireTokens();
		const refreshes = recordCalls(a, 'auth.refresh');
		await Promise.all([a.sync(), tab.sync()]);
		expect([a.status.phase, tab.status.phase]).toEqual(['idle', 'idle']);
		expect(refreshes).toHaveLength(1);
	});

	test('a lost refresh reply signs no one out', async () => {
		const { a, backend } = await begin();
		await backend.expireTokens();
		loseNextReply(a, 'auth.refresh');
		await syncInTurn(a, a);
		expect(a.status.phase).toBe('idle');
	});

	test('writing left by an ended sign-in waits for its owner, unseen by anyone else', async () => {
		const { a, journalId, backend, email, addDevice } = await begin();
		await Promise.all(range(3).map(() => a.write(journalId, 'mine')));
		await backend.revokeSessions();
		await a.sync();
		await vi.waitFor(() =>
			expect(a.client.state.getState()).toEqual({
				status: 'signed-out',
				expiredEmail: email,
			}),
		);

		await a.signIn(`other-${email}`);
		await a.sync();
		expect(await a.journals()).toEqual([]);
		expect(await backend.records(`other-${email}`)).toEqual([]);
		await a.client.signOut();

		await a.signIn(email);
		const c = await addDevice();
		await syncInTurn(a, c);
		expect(await c.texts(journalId)).toEqual(['mine', 'mine', 'mine']);
	});
});

test('signing in offline says that it needs internet', async () => {
	const { a, email } = await beginStory();
	a.hardware.setOnline(false);
	await expect(a.client.sendCode(email)).rejects.toThrow('No connection; sign-in needs internet');
});

test('signing out removes the database and the keys, revokes the tokens, and reaches every tab', async () => {
	const { a, backend, addTab } = await beginStory();
	const tab = await addTab(a);
	const { refreshToken } = JSON.parse(a.hardware.secrets.get('session')).tokens;
	await a.client.signOut();
	await delay(0);
	expect(readdirSync(a.folder)).toEqual([]);
	expect([...a.hardware.secrets.keys()]).toEqual([]);
	expect(tab.client.state.getState().status).toBe('signed-out');
	await expect(backend.server.auth.refresh(refreshToken)).rejects.toMatchObject({
		code: 'unauthorized',
	});
});

test('a sign-out that is cut short ends at the next launch', async () => {
	const { a } = await beginStory();
	onNext(a, 'databases.remove', () => Promise.reject(new Error('killed')));
	await expect(a.client.signOut()).rejects.toThrow('killed');
	await a.relaunch();
	expect(readdirSync(a.folder)).toEqual([]);
});

test('a database that cannot be read is set aside and pulled again', async () => {
	const { a, journalId } = await beginStory();
	await a.write(journalId, 'one');
	await a.sync();
	await a.kill();
	writeFileSync(
		join(a.folder, readdirSync(a.folder)[0]),
		'sealed under a key that is gone'.repeat(99),
	);
	await a.launch();
	await a.sync();
	expect(await a.texts(journalId)).toEqual(['one']);
	expect(readdirSync(a.folder).filter((file) => file.includes('aside'))).toHaveLength(1);
});

test('a database from a later release is refused, with the reason', async () => {
	const { a } = await beginStory();
	await a.account.database.write((queries) => queries.run(sql`PRAGMA user_version = 999`));
	await a.relaunch();
	expect(a.client.state.getState()).toEqual({
		status: 'failed',
		message: expect.stringMatching(/newer version/),
	});
});
