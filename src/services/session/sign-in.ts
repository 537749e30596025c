import { codeSchema, emailSchema } from '@clasp/contract';

import type { Ports } from '@/ports';
import { UnreachableError } from '@/ports/server';

import { ClaspError } from '../errors';
import { changeSession, toStoredSession } from './stored-session';

function explainOffline(error: unknown): never {
	if (!(error instanceof UnreachableError)) throw error;
	throw new ClaspError('No connection; sign-in needs internet', { cause: error });
}

export async function requestCode({ server }: Ports, email: string): Promise<void> {
	await server.auth.sendCode(emailSchema.parse(email)).catch(explainOffline);
}

export async function signInWithCode(ports: Ports, email: string, code: string): Promise<void> {
	const session = await ports.server.auth
		.verifyCode(emailSchema.parse(email), codeSchema.parse(code))
		.catch(explainOffline);
	await changeSession(ports, () => toStoredSession(session));
}
