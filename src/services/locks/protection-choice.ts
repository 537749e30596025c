import type { Protection } from '@clasp/contract';
import { z } from 'zod';

import type { Context } from '../account/context';
import { createJournalKey, type JournalKey } from '../crypto/journal-key';
import { deriveVerifier, newSalt } from '../crypto/verifier';
import { rememberKey } from '../encryption/remembered-keys';
import { encryptedWith, NO_PROTECTION } from '../journals/protection';

/** Measured as it is used, so that the same secret passes from any keyboard. */
const secretSchema = z.string().normalize('NFKC');

const passwordSchema = secretSchema
	.min(6, 'Use at least 6 characters')
	.max(64, 'Use at most 64 characters');
const passphraseSchema = secretSchema.min(8, 'Use at least 8 characters');

export const protectionChoiceSchema = z.discriminatedUnion('kind', [
	z.object({ kind: z.literal('none') }),
	z.object({ kind: z.literal('password'), secret: passwordSchema }),
	z.object({ kind: z.literal('encrypted'), secret: passphraseSchema }),
]);
export type ProtectionChoice = z.infer<typeof protectionChoiceSchema>;

export function isSameSecret(one: string, other: string): boolean {
	return secretSchema.parse(one) === secretSchema.parse(other);
}

export interface NewProtection {
	readonly protection: Protection;
	readonly key: JournalKey | null;
}

/** The slow part of protecting a journal, done before any transaction begins. */
export async function prepareProtection(
	context: Context,
	journalId: string,
	chosen: ProtectionChoice,
): Promise<NewProtection> {
	const choice = protectionChoiceSchema.parse(chosen);
	if (choice.kind === 'none') return { protection: NO_PROTECTION, key: null };
	if (choice.kind === 'password') {
		const kdfSalt = newSalt(context.ports);
		const passwordVerifier = await deriveVerifier(context.ports, choice.secret, kdfSalt);
		return {
			protection: { ...NO_PROTECTION, protection: 'password', kdfSalt, passwordVerifier },
			key: null,
		};
	}
	const { key, wrapped } = await createJournalKey(context.ports, {
		journalId,
		text: choice.secret,
	});
	await rememberKey(context, journalId, wrapped);
	return { protection: encryptedWith(wrapped, []), key };
}
