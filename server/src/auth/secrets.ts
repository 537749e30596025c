import { createHmac, randomBytes, randomInt } from 'node:crypto';

import { LIMITS } from '@clasp/contract';

import type { Settings } from '../settings';

export function randomCode(): string {
	return String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
}

export function randomToken(): string {
	return randomBytes(32).toString('base64url');
}

/** Keyed, so that a copy of the database isn't enough to try every code or address. */
export function digest({ AUTH_SECRET }: Settings, ...parts: string[]): string {
	return createHmac('sha256', AUTH_SECRET).update(JSON.stringify(parts)).digest('base64url');
}
