import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { readSettings } from '@clasp/server/settings';
import { Events } from 'oauth2-mock-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { type LocalProvider, startLocalProvider } from '../../dev/local-provider';
import { allow, providerPagesAnswering } from '../support/provider-pages';
import { type RealServer, startRealServer, TEST_ENV } from '../support/real-server';
import { beginStory } from '../support/story';
import { encryption, entry, newEmail, signIn, withJournal } from './fixtures';

const NAME = 'Test provider';
const EXPIRED = { code: 'code_expired' };
let provider: LocalProvider;
let real: RealServer;

beforeAll(async () => {
	provider = await startLocalProvider();
	const { settings } = provider;
	const broken = { ...settings, name: 'Broken', issuer: `${settings.issuer}/missing` };
	real = await startRealServer({ env: { OPENID_PROVIDERS: JSON.stringify([settings, broken]) } });
	// The server's port isn't known until it has started, so its public address lacks it.
	provider.service.on(Events.BeforeAuthorizeRedirect, ({ url }) => {
		url.host = new URL(real.url).host;
	});
});
afterAll(() => Promise.all([real.close(), provider.close()]));

async function visit(form: Record<string, string>, name = NAME) {
	const { open, codeVerifier } = await providerPagesAnswering(real.url, form).prepare(name);
	const { code, error } = await open();
	const redeem = (verifier = codeVerifier) =>
		real.server.auth.redeemSocialCode({ code, codeVerifier: verifier, deviceName: 'iPad' });
	return { code, error, redeem };
}

function claiming(claims: object) {
	const change = ({ payload }) => Object.assign(payload, claims);
	provider.service.on(Events.BeforeTokenSigning, change);
	onTestFinished(() => void provider.service.off(Events.BeforeTokenSigning, change));
}

test('the app signs in to the account with that verified address, and explains a refusal', async () => {
	const { a, email } = await beginStory(real);
	await a.client.signOut();
	expect(await a.client.social.listProviders()).toEqual([NAME, 'Broken']);
	function answer(form: Record<string, string>) {
		a.hardware.providerPages = providerPagesAnswering(real.url, form);
		return a.client.social.begin(NAME);
	}

	await expect(answer({ answer: 'deny' })).rejects.toThrow('Sign-in was cancelled');
	await expect(answer({ email, answer: 'allow' })).rejects.toThrow('isn’t verified');
	await answer(allow(email.toUpperCase()));
	await a.sync();
	expect(await a.journals()).toMatchObject([{ title: 'Daily' }]);
});

test('a link from a sign-in that began elsewhere signs no one in', async () => {
	const { a } = await beginStory(real);
	await a.client.signOut();
	await a.client.social.finish({ code: (await visit(allow(newEmail()))).code, state: 'theirs' });
	expect(a.client.state.getState().status).toBe('signed-out');
});

test.each([
	['audience', { aud: 'another-app' }],
	['issuer', { iss: 'https://issuer.invalid' }],
	['nonce', { nonce: 'replayed' }],
	['expiry', { exp: 1 }],
])('an ID token with the wrong %s is refused', async (_claim, claims) => {
	claiming(claims);
	expect(await visit(allow(newEmail()))).toMatchObject({
		code: undefined,
		error: 'server_error',
	});
});

test('an address that only looks like another does not join its account', async () => {
	await signIn(real, 'kim@example.com');
	expect((await visit(allow('\u212Aim@example.com'))).error).toBe('email_unverified');
});

test('an identity keeps its account when its address changes', async () => {
	claiming({ sub: 'one person' });
	const first = await (await visit(allow(newEmail()))).redeem();
	const second = await (await visit(allow((await signIn(real)).email))).redeem();
	expect(second.user).toEqual(first.user);
});

test('a code needs its verifier, works once, and soon expires', async () => {
	const { redeem } = await visit(allow(newEmail()));
	await expect(redeem('x'.repeat(43))).rejects.toMatchObject(EXPIRED);
	await expect(redeem()).resolves.toHaveProperty('token');
	await expect(redeem()).rejects.toMatchObject(EXPIRED);

	const late = await visit(allow(newEmail()));
	await real.advanceDays(3 / (24 * 60));
	await expect(late.redeem()).rejects.toMatchObject(EXPIRED);
});

test('a code is sent only to the app', async () => {
	const pages = providerPagesAnswering(real.url, allow(newEmail()), 'other-app://sign-in');
	await expect((await pages.prepare(NAME)).open()).rejects.toThrow('invalid_request');
});

test.each(['Broken', 'Unheard of'])('the provider "%s" sends the writer back', async (name) => {
	expect((await visit({}, name)).error).toBe('server_error');
});

test.each([
	['Google', /JSON list/],
	['[{"name":"A","issuer":"http://id.invalid","clientId":"a","clientSecret":"b"}]', /https/],
])('the setting %s is refused, with the reason', (OPENID_PROVIDERS, reason) => {
	expect(() =>
		readSettings({ ...TEST_ENV, DATABASE_URL: real.databaseUrl, OPENID_PROVIDERS }),
	).toThrow(reason);
});

test('deleting an account leaves nothing of it but the hashes of its id and tokens', async () => {
	const tables = async () => {
		// Counts by IP address aren't the account's.
		const { rate_limits, ...rest } = JSON.parse(await real.dump());
		return { ...rest, limited: rate_limits.map(({ key }) => key).sort() };
	};
	await visit(allow((await signIn(real)).email));
	const before = await tables();

	const { email, days, resets, management, media, push } = await withJournal(real, encryption());
	await push([entry(days.id, { keyId: days.data.keyId, body: 'c2VhbGVk' })]);
	const blob = { remoteKey: randomUUID(), journalId: days.id, keyId: days.data.keyId };
	await media.upload(blob, new Uint8Array(9));
	await (await visit(allow(email))).redeem();
	await visit(allow(email));
	const lock = { journalId: days.id, kdfSalt: days.data.kdfSalt };
	await resets.sendCode(lock);
	await resets.start(lock, real.lastCode(email));
	await resets.sendCode(lock);
	await real.server.auth.sendCode(email);
	await management.deleteAccount('DELETE');

	const hash = { hash: expect.any(String), deleted_at: expect.any(String) };
	expect(await tables()).toEqual({ ...before, deleted_tokens: Array(5).fill(hash) });
	expect(readdirSync(real.mediaFolder, { recursive: true })).toEqual(['incoming']);
});
