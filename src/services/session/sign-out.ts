import { noop } from 'es-toolkit';
import { z } from 'zod';

import type { Ports } from '@/ports';

import { removeAccountStorage } from '../account/account-storage';
import { type SecretSlot, secretSlot } from '../secret-slot';
import { changeSession, readSession } from './stored-session';

/** The user whose data is still to be removed, so that a sign-out survives being cut short. */
function leavingUser({ secrets }: Ports): SecretSlot<string> {
	return secretSlot(secrets, 'leaving-user', z.string());
}

export async function beginSignOut(ports: Ports): Promise<void> {
	const session = await readSession(ports);
	if (!session) return;
	await leavingUser(ports).write(session.user.id);
	await changeSession(ports, () => null);
	// Signing out works offline. Tokens that can't be revoked are held by no one, and expire.
	if (session.tokens) ports.server.auth.revoke(session.tokens.refreshToken).catch(noop);
}

/** Call once this tab has closed the account. */
export function finishSignOut(ports: Ports): Promise<void> {
	return ports.tabs.exclusively('sign-out', async () => {
		const userId = await leavingUser(ports).read();
		if (userId === null) return;
		await changeSession(ports, () => null);
		await removeAccountStorage(ports, userId);
		// A failure mustn't keep the app from starting, and the next sign-in replaces the schedules.
		await ports.notifications.clear().catch(noop);
		await leavingUser(ports).clear();
	});
}
