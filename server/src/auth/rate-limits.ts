import { ApiError } from '@clasp/contract';
import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Context } from '../context';
import { rateLimits } from '../db/schema';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { digest } from './secrets';

const WINDOW_MS = 15 * MINUTE_MS;
/** Without a daily cap, patient guessing would find a six-digit code within a couple of years. */
const GUESSING_WINDOWS_A_DAY = 4;

export interface Attempt {
	readonly email: string;
	readonly ip: string;
}

export interface RateLimit {
	/** Counts the attempt, and throws a `RateLimitError` if it is one too many. */
	spend(attempt: Attempt): Promise<void>;
	refund(attempt: Attempt): Promise<void>;
}

type Rule = readonly [keyOf: (attempt: Attempt) => string, points: number, windowMs: number];

function describeWait(waitMs: number): string {
	const [unit, unitMs] = waitMs > HOUR_MS ? ['hour', HOUR_MS] : ['minute', MINUTE_MS];
	const count = Math.max(1, Math.ceil(waitMs / unitMs));
	return count.toLocaleString('en', { style: 'unit', unit, unitDisplay: 'long' });
}

export class RateLimitError extends ApiError {
	readonly waitSeconds: number;

	constructor(waitMs: number) {
		super('rate_limited', `Too many tries. Try again in ${describeWait(waitMs)}.`);
		this.waitSeconds = Math.ceil(waitMs / 1000);
	}
}

function byAddress({ email }: Attempt): string {
	return email;
}

/** An IPv6 client has a whole /64 to pick addresses from. */
function byClient({ ip }: Attempt): string {
	return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip;
}

function createRateLimit(
	{ db, settings }: Context,
	name: string,
	rules: readonly Rule[],
): RateLimit {
	const counters = rules.map(([keyOf, points, windowMs], index) => ({
		key: (attempt: Attempt): string => digest(settings, keyOf(attempt)),
		limiter: new RateLimiterPostgres({
			storeClient: db.$client,
			storeType: 'pool',
			tableName: getTableName(rateLimits),
			tableCreated: true,
			clearExpiredByTimeout: false,
			keyPrefix: `${name}-${index}`,
			points,
			duration: windowMs / 1000,
		}),
	}));
	return {
		async spend(attempt): Promise<void> {
			try {
				for (const { limiter, key } of counters) await limiter.consume(key(attempt));
			} catch (error) {
				throw error instanceof RateLimiterRes
					? new RateLimitError(error.msBeforeNext)
					: error;
			}
		},
		async refund(attempt): Promise<void> {
			await Promise.allSettled(
				counters.map(({ limiter, key }) => limiter.reward(key(attempt))),
			);
		},
	};
}

/** The client is counted first, so that one who is over the limit can't use up an address's. */
export function createSignInLimits(context: Context): Record<'codes' | 'guesses', RateLimit> {
	const { settings } = context;
	return {
		codes: createRateLimit(context, 'codes', [
			[byClient, settings.CODES_PER_CLIENT, WINDOW_MS],
			[byAddress, settings.CODES_PER_ADDRESS, WINDOW_MS],
		]),
		guesses: createRateLimit(context, 'guesses', [
			[byClient, settings.GUESSES_PER_CLIENT, WINDOW_MS],
			[byAddress, settings.GUESSES_PER_ADDRESS, WINDOW_MS],
			[byAddress, settings.GUESSES_PER_ADDRESS * GUESSING_WINDOWS_A_DAY, DAY_MS],
		]),
	};
}
