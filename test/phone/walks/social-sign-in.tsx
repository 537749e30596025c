import { createHash } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createMemoryServer } from '../../support/memory-server';
import { systemBrowser } from '../support/native/web-browser';
import { createPhone, EMAIL } from '../support/phone';

test('a provider’s page can be closed, and its code is redeemed with the PKCE verifier', async () => {
	const cloud = createMemoryServer();
	const { auth } = cloud.server;
	auth.listProviders = async () => ['Google'];
	const redeem = jest.spyOn(auth, 'redeemSocialCode').mockImplementation(async () => {
		await auth.sendCode(EMAIL);
		return auth.verifyCode(EMAIL, cloud.lastCode(EMAIL));
	});
	let asked: Record<string, string>;
	jest.spyOn(systemBrowser, 'visit')
		.mockResolvedValueOnce(undefined)
		.mockImplementationOnce(async (url) => {
			asked = Object.fromEntries(new URL(url).searchParams);
			return `${asked.redirect_uri}?code=one-time&state=${asked.state}`;
		});

	const phone = createPhone({ cloud });
	await phone.launch();
	await phone.press('Continue with Google');
	await screen.findByRole('button', { name: 'Continue with Google', disabled: false });
	await phone.press('Continue with Google');
	await screen.findAllByRole('button', { name: 'New journal' });

	expect(redeem).toHaveBeenCalledTimes(1);
	const [[{ code, codeVerifier }]] = redeem.mock.calls;
	expect(code).toBe('one-time');
	expect(asked).toMatchObject({
		provider: 'Google',
		redirect_uri: 'clasp://sign-in',
		code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
	});
});
