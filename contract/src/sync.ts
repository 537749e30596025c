import { z } from 'zod';

import { entryDataSchema } from './entry';
import { idSchema, timeSchema } from './fields';
import { journalDataSchema, protectionSchema } from './journal';
import { LIMITS } from './limits';

const cursorSchema = z.string().min(1).max(512);
const changeIdsSchema = z.array(idSchema).max(LIMITS.changeIds);
/** Blobs that live records name and the server lacks. Any device that holds one uploads it. */
const missingMediaSchema = z.array(z.string()).optional();
const TOMBSTONE_MESSAGE = 'A record has either data or deletedAt';

const pulledFields = {
	id: idSchema,
	version: z.int().positive(),
	/** The last changes, newest first. */
	changeIds: changeIdsSchema.min(1),
	/**
	 * Each earlier writer's last change, once it has left `changeIds`. A device whose reply was lost
	 * finds its change here however often other devices have edited since.
	 */
	olderChangeIds: changeIdsSchema.optional(),
	deletedAt: timeSchema.nullable(),
};

export const pulledRecordSchema = z
	.discriminatedUnion('kind', [
		z.object({ kind: z.literal('entry'), ...pulledFields, data: entryDataSchema.nullable() }),
		z.object({
			kind: z.literal('journal'),
			...pulledFields,
			/** A tombstone carries the protection that the journal last had on the server, if any. */
			data: z.union([journalDataSchema, z.strictObject(protectionSchema.shape)]).nullable(),
		}),
	])
	.refine(
		({ data, deletedAt }) => (deletedAt === null) === (data !== null && 'title' in data),
		TOMBSTONE_MESSAGE,
	);
export type PulledRecord = z.infer<typeof pulledRecordSchema>;
export type RecordKind = PulledRecord['kind'];

const pushedFields = {
	id: idSchema,
	version: z.int32().positive(),
	baseVersion: z.int32().nonnegative(),
	/**
	 * The newest change of the copy that `baseVersion` names. A record that was purged and written
	 * again can reach an old version number with other text, and this tells the two apart.
	 */
	baseChangeId: idSchema.optional(),
	changeId: idSchema,
	/** Earlier changes that this one includes, newest first. */
	replaces: changeIdsSchema.optional(),
	deletedAt: timeSchema.nullable(),
};

export const pushedRecordSchema = z
	.discriminatedUnion('kind', [
		z.object({ kind: z.literal('entry'), ...pushedFields, data: entryDataSchema.nullable() }),
		z.object({
			kind: z.literal('journal'),
			...pushedFields,
			data: journalDataSchema.nullable(),
		}),
	])
	.refine(({ data, deletedAt }) => (deletedAt === null) === (data !== null), TOMBSTONE_MESSAGE);
export type PushedRecord = z.infer<typeof pushedRecordSchema>;

export type RejectionCode =
	| 'invalid_record'
	| 'key_mismatch'
	| 'journal_missing'
	| 'journal_not_empty'
	| 'conflict_omitted';

// The envelopes leave records unchecked, so that a bad record fails alone.

export const pullQuerySchema = z.object({ since: z.string().max(512).optional() });

export const pullReplySchema = z.object({
	records: z.array(z.unknown()),
	cursor: cursorSchema,
	remaining: z.int().nonnegative(),
	missingMedia: missingMediaSchema,
	/** Changes when there is account news to fetch. */
	news: z.string().max(64).optional(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

export const pushRequestSchema = z.object({
	since: cursorSchema.optional(),
	records: z.array(z.unknown()).max(LIMITS.pageRecords),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

export const pushReplySchema = z.object({
	accepted: z.array(z.object({ id: z.string(), version: z.int().positive() })),
	conflicts: z.array(z.unknown()),
	rejected: z.array(
		z.object({ id: z.string().nullable(), code: z.string(), message: z.string() }),
	),
	cursor: cursorSchema.optional(),
	missingMedia: missingMediaSchema,
});
export type PushReply = z.infer<typeof pushReplySchema>;
