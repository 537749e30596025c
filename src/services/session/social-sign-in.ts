import { type SocialError, socialErrorSchema } from '@clasp/contract';
import { z } from 'zod';

import type { Ports } from '@/ports';
import type { ProviderAnswer } from '@/ports/provider-pages';

import { ClaspError } from '../errors';
import { secretSlot } from '../secret-slot';
import { explainOffline, startSession } from './sign-in';
import { finishSignOut } from './sign-out';

export interface SocialSignIn {
	listProviders(): Promise<string[]>;
	/** Opens the provider's page. Where the app stays running meanwhile, it also finishes. */
	begin(provider: string): Promise<void>;
	/** Takes the answer from a link. Android hands it both to the link and to `begin`: it counts once. */
	finish(answer: ProviderAnswer): Promise<void>;
}

const MESSAGES: Record<SocialError, string> = {
	access_denied: 'Sign-in was cancelled.',
	email_unverified:
		'That account’s email address isn’t verified. Sign in with an emailed code instead.',
	server_error: 'That sign-in didn’t work. Try again, or use an emailed code.',
};

const visitSchema = z.object({ state: z.string(), codeVerifier: z.string() });

export function createSocialSignIn(ports: Ports, onSignedIn: () => Promise<void>): SocialSignIn {
	const { deviceName, providerPages, server, tabs } = ports;
	// Stored, because a browser leaves the app for the provider, and Android may end it meanwhile.
	const pendingVisit = secretSlot(ports.secrets, 'provider-visit', visitSchema);

	async function redeem({ state, code, error }: ProviderAnswer): Promise<void> {
		const visit = await pendingVisit.read();
		if (visit?.state === state) await pendingVisit.clear();
		if (!code)
			throw new ClaspError(MESSAGES[socialErrorSchema.catch('server_error').parse(error)]);
		if (!visit) return;
		if (visit.state !== state) throw new ClaspError(MESSAGES.server_error);

		await finishSignOut(ports);
		const request = { code, codeVerifier: visit.codeVerifier, deviceName };
		await startSession(
			ports,
			await server.auth.redeemSocialCode(request).catch(explainOffline),
		);
		await onSignedIn();
	}

	function finish(answer: ProviderAnswer): Promise<void> {
		return tabs.exclusively('provider-visit', () => redeem(answer));
	}

	return {
		listProviders: () => server.auth.listProviders(),
		async begin(provider) {
			// Offline, the browser would show its own error page in place of the app.
			await server.auth.listProviders().catch(explainOffline);
			const { open, ...visit } = await providerPages.prepare(provider);
			await pendingVisit.write(visit);
			const answer = await open();
			if (answer) await finish(answer);
		},
		finish,
	};
}
