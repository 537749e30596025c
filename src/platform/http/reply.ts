import { ApiError, ERROR_STATUS, type ErrorCode, errorReplySchema } from '@clasp/contract';
import type { z } from 'zod';

export interface Reply {
	readonly status: number;
	readonly data: unknown;
}

function isErrorCode(code: string): code is ErrorCode {
	return code in ERROR_STATUS;
}

/** Proxies and captive portals answer too. Their 401 or 410 must not pass for the server's. */
function toRefusal({ status, data }: Reply): ApiError {
	const refusal = errorReplySchema.safeParse(data).data;
	if (refusal && isErrorCode(refusal.code) && ERROR_STATUS[refusal.code] === status) {
		return new ApiError(refusal.code, refusal.message);
	}
	return new ApiError('unavailable', `The server gave an unexpected reply (HTTP ${status})`);
}

export function readReply<Result>(reply: Reply, schema: z.ZodType<Result>): Result {
	const result = schema.safeParse(reply.data);
	if (reply.status >= 300 || !result.success) throw toRefusal(reply);
	return result.data;
}
