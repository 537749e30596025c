import { ApiError } from '@clasp/contract';

import { ago, DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';

export const CODE_MS = 10 * MINUTE_MS;
export const TOKEN_MS = HOUR_MS;
export const REFRESH_TOKEN_MS = 365 * DAY_MS;
export const ENDED_SESSION_MS = 90 * DAY_MS;
/** How stale a device's "last seen" may get before a request spends a write on it. */
export const LAST_SEEN_MS = 5 * MINUTE_MS;
export const PROVIDER_VISIT_MS = 30 * MINUTE_MS;
export const SOCIAL_CODE_MS = 2 * MINUTE_MS;
const CODE_TRIES = 5;

export interface SentCode {
	readonly sentAt: Date;
	/** The guess in hand included. */
	readonly tries: number;
}

/** Why a guess is refused, or null if it passes. A code that was used is no longer held. */
export function refuseGuess(
	sent: SentCode | undefined,
	isMatch: boolean,
	now: Date,
): ApiError | null {
	if (!sent || sent.tries > CODE_TRIES || sent.sentAt <= ago(CODE_MS, now)) {
		return new ApiError('code_expired', 'Code expired');
	}
	if (isMatch) return null;
	return new ApiError('code_incorrect', 'That code isn’t right. Check the newest email.');
}

export function signInOver(): ApiError {
	return new ApiError('unauthorized', 'Your sign-in has expired. Sign in again.');
}

export function accountDeleted(): ApiError {
	return new ApiError('account_deleted', 'This account has been deleted.');
}

export function socialCodeExpired(): ApiError {
	return new ApiError('code_expired', 'That sign-in has expired. Try again.');
}
