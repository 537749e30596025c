import { base64urlnopad } from '@scure/base';
import { assert } from 'chai';

import { becomes } from './support/outcomes';
import type { Suite } from './support/world';

async function challengeOf(codeVerifier: string) {
	const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
	return base64urlnopad.encode(new Uint8Array(digest));
}

export const providerPages: Suite = {
	async 'each visit has a state and a PKCE verifier of its own'({ providerPages }) {
		const first = await providerPages.prepare('Google');
		const second = await providerPages.prepare('Google');
		assert.match(first.codeVerifier, /^[\w.~-]{43,128}$/);
		assert.notEqual(first.codeVerifier, second.codeVerifier);
		assert.notEqual(first.state, second.state);
	},

	async 'the server gets the challenge and not the verifier, and no answer is null'(
		{ providerPages },
		{ peer },
	) {
		// A browser stays where it is when a page has no content.
		await peer.answer({ status: 204 });
		const { state, codeVerifier, open } = await providerPages.prepare('Work & Co');
		assert.isNull(await open());

		await becomes(async () => (await peer.requests()).length, 1);
		const [{ url }] = await peer.requests();
		const [path, query] = url.split('?');
		const asked = Object.fromEntries(new URLSearchParams(query));
		assert.strictEqual(path, '/auth/social/start');
		assert.include(asked, {
			provider: 'Work & Co',
			state,
			code_challenge: await challengeOf(codeVerifier),
			code_challenge_method: 'S256',
		});
		assert.match(asked.redirect_uri, /^(clasp:\/|http:\/\/127\.0\.0\.1:\d+)\/sign-in$/);
		assert.notInclude(query, codeVerifier);
	},

	async 'an app that stays running gets the answer, a refusal too'({ providerPages }, { peer }) {
		for (const answer of [{ code: 'one+time' }, { error: 'access_denied' }]) {
			const { state, open } = await providerPages.prepare('Google');
			const location = `clasp://sign-in?${new URLSearchParams({ ...answer, state })}`;
			await peer.answer({ status: 302, headers: { location } });
			assert.deepEqual(await open(), { ...answer, state });
		}
	},
};
