import { ApiError } from '@clasp/contract';

import type { Ports } from '@/ports';
import type { Credentials } from '@/ports/server';

import { changeSession, readSession, type StoredSession, toStoredSession } from './stored-session';

interface CredentialOptions {
	readonly userId: string;
	readonly token: string;
	readonly onExpired: () => void;
	/** The server has said, in so many words, that the account is gone. */
	readonly onDeleted: () => void;
}

export function isAccountDeleted(error: unknown): boolean {
	return error instanceof ApiError && error.code === 'account_deleted';
}

async function refresh(ports: Ports, { user, tokens }: StoredSession): Promise<void> {
	if (!tokens) return;
	const next = await ports.server.auth
		.refresh(tokens.refreshToken)
		.then(toStoredSession, (error: unknown) => {
			if (error instanceof ApiError && error.code === 'unauthorized')
				return { user, tokens: null };
			throw error;
		});
	// The writer may have signed out, or in again, while the request was under way.
	await changeSession(ports, (current) =>
		current?.tokens?.token === tokens.token ? next : current,
	);
}

/** Tokens for one user only: whoever signs in next never lends theirs to this account's calls. */
export function createCredentials(ports: Ports, options: CredentialOptions): Credentials {
	let token = options.token;

	async function renewInTurn(refusedToken: string): Promise<string> {
		const before = await readSession(ports);
		// If it differs, another call or another tab has refreshed already.
		if (before?.tokens?.token === refusedToken) await refresh(ports, before);
		const session = await readSession(ports);
		if (session?.user.id !== options.userId || !session.tokens) {
			options.onExpired();
			throw new ApiError('unauthorized', 'Sign in again to keep syncing.');
		}
		token = session.tokens.token;
		return token;
	}

	return {
		token: () => token,
		async renew(refusedToken) {
			try {
				return await ports.tabs.exclusively('refresh', () => renewInTurn(refusedToken));
			} catch (error) {
				if (isAccountDeleted(error)) options.onDeleted();
				throw error;
			}
		},
	};
}
