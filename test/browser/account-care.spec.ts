import pg from 'pg';

import { createHttpServer } from '@/platform/http';

import { button, card, startJournal, field, nudgeSync, shareEntry, shown } from './steps';
import type { BuiltBackend } from './support/backend';
import { expect, test } from './support/fixtures';
import { requestCode } from './support/sign-in';

/** Another client gives the account's journal a password that no one knows. */
async function lockElsewhere({ url, mail }: BuiltBackend, email: string) {
	const server = createHttpServer(url);
	const [code] = await Promise.all([mail.nextCode(email), server.auth.sendCode(email)]);
	const { token } = await server.auth.verifyCode(email, code);
	const { sync } = server.connect({ token: () => token, renew: async () => token });
	await expect.poll(async () => (await sync.pull(null)).records).toHaveLength(1);
	const [journal] = (await sync.pull(null)).records;
	const data = {
		...journal.data,
		protection: 'password',
		kdfSalt: 'c2FsdA==',
		passwordVerifier: 'a2V5',
	};
	await sync.push({
		records: [
			{ ...journal, data, baseVersion: journal.version, changeId: crypto.randomUUID() },
		],
	});
}

test('social sign-in comes back from a refusal, and then signs in', async ({
	openDevice,
	email,
}) => {
	const { page } = await openDevice('A', { isInstalled: true, isSignedIn: false });
	await button(page, 'Continue with Test provider').click();
	await button(page, 'Deny').click();
	await expect(shown(page, 'Sign-in was cancelled')).toBeVisible();

	await button(page, 'Continue with Test provider').click();
	await field(page, 'Address').fill(email);
	await button(page, 'Allow').click();
	await expect(shown(page, 'No journals yet')).toBeVisible();
	await expect(page).toHaveURL('/journals');
});

test('a device whose account is gone, with no word of a deletion, asks about its journals', async ({
	openDevice,
	backend,
	email,
}) => {
	const { page: a } = await openDevice('A');
	const { page: b } = await openDevice('B');
	await shareEntry(a, b);
	await button(a, 'Back').click();
	await expect(shown(a, /New sign-in: “Chrome on \w+”/)).toBeVisible();

	await a.goto('/settings/devices');
	await button(a, 'Sign out other devices').click();
	await button(a, 'Sign them out').click();
	await expect(shown(a, 'No other device is signed in')).toBeVisible();
	await button(a, 'Back').click();
	await button(a, 'Delete account').click();
	await expect(shown(a, '1 journal and 1 entry will be gone')).toBeVisible();
	await expect(button(a, 'Delete account')).toBeDisabled();
	await field(a, 'Type DELETE to confirm').fill('DELETE');
	await button(a, 'Delete account').click();
	await expect(shown(a, 'Your account has been deleted')).toBeVisible();

	// As a server would answer that had been restored to before the account began.
	await b.context().route('**/auth/check-account', (route) => route.fulfill({ status: 204 }));
	await nudgeSync(b);
	const code = await requestCode(b, backend.mail, email);
	await field(b, 'Code').fill(code);
	await button(b, 'Bring into this account').click();
	await expect(card(b, 'Daily')).toContainText('1 entry');
});

test('a forgotten password takes a code and a wait to remove', async ({
	openDevice,
	backend,
	email,
}) => {
	const { page } = await openDevice('A');
	await startJournal(page, 'Daily');
	await lockElsewhere(backend, email);
	await nudgeSync(page);
	await card(page, 'Daily').click();
	await button(page, 'Forgot password').click();
	const code = backend.mail.nextCode(email);
	await button(page, 'Send code').click();
	await field(page, 'Code').fill(await code);
	await button(page, 'Done').click();
	await expect(shown(page, 'A request to remove the password of “Daily”')).toBeVisible();

	const database = new pg.Pool({ connectionString: backend.databaseUrl });
	await database.query(`update resets set requested_at = requested_at - interval '7 days'`);
	await database.end();
	await button(page, 'Forgot password').click();
	await button(page, 'Remove password').click();
	await expect(shown(page, 'Start writing')).toBeVisible();
});
