import {
	ApiError,
	BLOB_TYPE,
	ERROR_STATUS,
	type ErrorCode,
	errorReplySchema,
} from '@clasp/contract';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

export interface Reply {
	readonly status: number;
	readonly data: unknown;
}

/** An empty body or JSON, which a captive portal's page with a 200 is not. */
export const acknowledgementSchema = z
	.union([z.literal(''), z.object({})])
	.nullish()
	.transform(() => undefined);

function isErrorCode(code: string): code is ErrorCode {
	return code in ERROR_STATUS;
}

/** Proxies and captive portals answer too. Their 401 or 410 must not pass for the server's. */
function toRefusal({ status, data }: Reply): ApiError {
	const refusal = errorReplySchema.safeParse(data).data;
	if (refusal && isErrorCode(refusal.code) && ERROR_STATUS[refusal.code] === status) {
		return new ApiError(refusal.code, refusal.message);
	}
	return new ApiError('unavailable', 'The server isn’t answering as it should.');
}

/** Only a body of the blob's type is a blob. Any other is a refusal, or a captive portal's page. */
export function readBinary(body: unknown, contentType: unknown): unknown {
	// Axios gives an ArrayBuffer, or in Node a Buffer.
	const bytes = new Uint8Array(body as ArrayBuffer);
	if (contentType === BLOB_TYPE) return bytes;
	const [, json] = attempt((): unknown => JSON.parse(new TextDecoder().decode(bytes)));
	return json;
}

export function readReply<Result>(reply: Reply, schema: z.ZodType<Result>): Result {
	const result = schema.safeParse(reply.data);
	if (reply.status >= 300 || !result.success) throw toRefusal(reply);
	return result.data;
}
