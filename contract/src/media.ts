import { z } from 'zod';

import { idSchema } from './fields';
import { LIMITS } from './limits';

export const BLOB_TYPE = 'application/octet-stream';

export const blobAddressSchema = z.object({ remoteKey: idSchema });

/** The fields that come before the file in an upload. */
export const blobFieldsSchema = blobAddressSchema.extend({
	journalId: idSchema,
	keyId: idSchema.nullable().default(null),
});
export type BlobFields = z.infer<typeof blobFieldsSchema>;

export const missingRequestSchema = z.object({ keys: z.array(idSchema).max(LIMITS.keysPerCheck) });
export const missingReplySchema = z.object({ missingMedia: z.array(z.string()) });

export const unsealedRequestSchema = missingRequestSchema.extend({ journalId: idSchema });
export const unsealedReplySchema = z.object({ keys: z.array(idSchema) });
