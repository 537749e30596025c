import { noop } from 'es-toolkit';

import type { Ports } from '@/ports';

import { storageIdOf } from '../account/storage-id';
import { changeSession, readSession } from '../session/stored-session';
import { erasePin } from './stored-pin';

/** Drops the sign-in, and only then the PIN, so that being cut short never leaves the app open. */
export async function forgetPin(ports: Ports, closeAccount: () => Promise<void>): Promise<void> {
	const session = await readSession(ports);
	if (!session) return;
	await changeSession(ports, () => ({ ...session, tokens: null }));
	if (session.tokens) ports.server.auth.revoke(session.tokens.refreshToken).catch(noop);
	await closeAccount();
	await erasePin(ports, await storageIdOf(ports, session.user.id));
}
