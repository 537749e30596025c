import { z } from 'zod';

import { codeSchema } from './auth';
import { idSchema, timeSchema } from './fields';

const deviceSchema = z.object({
	id: idSchema,
	name: z.string(),
	signedInAt: timeSchema,
	lastSeenAt: timeSchema,
	isCurrent: z.boolean(),
	/** One that has left stays listed for a while, so that a short visit doesn't go unnoticed. */
	isSignedIn: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

/** Each new password or passphrase has a new salt, so the salt names one lock of a journal. */
export const lockNameSchema = z.object({ journalId: idSchema, kdfSalt: z.base64().max(256) });
export type LockName = z.infer<typeof lockNameSchema>;

export const resetRequestSchema = lockNameSchema.extend({ code: codeSchema });

const resetSchema = lockNameSchema.extend({
	id: idSchema,
	requestedAt: timeSchema,
	readyAt: timeSchema,
});
export type Reset = z.infer<typeof resetSchema>;

export const accountNewsSchema = z.object({
	/** What pulls carry as `news`, until there is more. */
	marker: z.string().max(64),
	now: timeSchema,
	/** In the order that they signed in. */
	devices: z.array(deviceSchema),
	resets: z.array(resetSchema),
});
export type AccountNews = z.infer<typeof accountNewsSchema>;

export const DELETION_WORD = 'DELETE';

export const accountDeletionSchema = z.object({
	confirm: z.literal(DELETION_WORD, `Type ${DELETION_WORD} to confirm`),
});
