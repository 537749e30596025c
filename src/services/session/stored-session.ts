import { type Session, userSchema } from '@clasp/contract';
import { z } from 'zod';

import type { Ports } from '@/ports';

import { type SecretSlot, secretSlot } from '../secret-slot';

export const SESSION_TOPIC = 'session';

const storedSessionSchema = z.object({
	user: userSchema,
	/** Null once the sign-in has ended without the writer signing out. */
	tokens: z.object({ token: z.string(), refreshToken: z.string() }).nullable(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

function slotOf({ secrets }: Ports): SecretSlot<StoredSession> {
	return secretSlot(secrets, 'session', storedSessionSchema);
}

export function toStoredSession({ user, token, refreshToken }: Session): StoredSession {
	return { user, tokens: { token, refreshToken } };
}

export function readSession(ports: Ports): Promise<StoredSession | null> {
	return slotOf(ports).read();
}

/** Replaces the session with no other tab in between, and then tells them. */
export async function changeSession(
	ports: Ports,
	change: (current: StoredSession | null) => StoredSession | null,
): Promise<void> {
	const slot = slotOf(ports);
	await ports.tabs.exclusively(SESSION_TOPIC, async () => {
		const next = change(await slot.read());
		await (next ? slot.write(next) : slot.clear());
	});
	ports.tabs.announce(SESSION_TOPIC);
}
