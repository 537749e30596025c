import { codeSchema, emailSchema, type Session } from '@clasp/contract';

import type { Ports } from '@/ports';
import { UnreachableError } from '@/ports/server';

import { ClaspError } from '../errors';
import { wipeDeletedAccounts } from './deleted-accounts';
import { forgetLeftBehind, rememberLeftBehind } from './left-behind';
import { changeSession, readSession, toStoredSession } from './stored-session';

export function explainOffline(error: unknown): never {
	if (!(error instanceof UnreachableError)) throw error;
	throw new ClaspError('No connection; sign-in needs internet', { cause: error });
}

export async function startSession(ports: Ports, session: Session): Promise<void> {
	await wipeDeletedAccounts(ports);
	const previous = await readSession(ports);
	if (previous) await rememberLeftBehind(ports, previous.user);
	await changeSession(ports, () => toStoredSession(session));
	await forgetLeftBehind(ports, session.user.id);
}

export async function requestCode({ server }: Ports, email: string): Promise<void> {
	await server.auth.sendCode(emailSchema.parse(email)).catch(explainOffline);
}

export async function signInWithCode(ports: Ports, email: string, code: string): Promise<void> {
	const session = await ports.server.auth
		.verifyCode(emailSchema.parse(email), codeSchema.parse(code), ports.deviceName)
		.catch(explainOffline);
	await startSession(ports, session);
}
