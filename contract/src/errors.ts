import { z } from 'zod';

/** Why a whole request failed, with the HTTP status that carries it. */
export const ERROR_STATUS = {
	invalid_request: 400,
	code_incorrect: 400,
	code_expired: 400,
	unauthorized: 401,
	account_deleted: 401,
	not_found: 404,
	key_mismatch: 409,
	journal_missing: 409,
	reset_void: 409,
	reset_waiting: 409,
	cursor_expired: 410,
	cursor_unknown: 410,
	too_large: 413,
	rate_limited: 429,
	internal: 500,
	unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({ code: z.string(), message: z.string() });

/** A refusal by the server: thrown there, sent as `{ code, message }`, and thrown again on the device. */
export class ApiError extends Error {
	override readonly name = 'ApiError';
	readonly code: ErrorCode;

	constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
		super(message, options);
		this.code = code;
	}
}
