import { ApiError } from '@clasp/contract';
import { eq, getTableName, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { rateLimits } from '../db/schema';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { digest } from './secrets';

const WINDOW_MS = 15 * MINUTE_MS;
/** Without a daily cap, patient guessing would find a six-digit code within a couple of years. */
const GUESSING_WINDOWS_A_DAY = 4;

interface Client {
	readonly ip: string;
}

export interface Attempt extends Client {
	readonly email: string;
}

interface RateLimit<Source> {
	/** Counts the attempt, and throws a `RateLimitError` if it is one too many. */
	spend(attempt: Source): Promise<void>;
	refund(attempt: Source): Promise<void>;
}

interface SignInLimits {
	readonly codes: RateLimit<Attempt>;
	readonly guesses: RateLimit<Attempt>;
	/** To an OpenID provider. */
	readonly visits: RateLimit<Client>;
}

type Rule<Source> = readonly [keyOf: (attempt: Source) => string, points: number, windowMs: number];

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
function byClient({ ip }: Client): string {
	return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip;
}

function createRateLimit<Source>(
	{ db, settings }: Context,
	name: string,
	rules: readonly Rule<Source>[],
): RateLimit<Source> {
	const counters = rules.map(([keyOf, points, windowMs], index) => ({
		key: (attempt: Source): string => digest(settings, keyOf(attempt)),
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
export function createSignInLimits(context: Context): SignInLimits {
	const { settings } = context;
	return {
		visits: createRateLimit(context, 'visits', [
			[byClient, settings.CODES_PER_CLIENT, WINDOW_MS],
		]),
		codes: createRateLimit<Attempt>(context, 'codes', [
			[byClient, settings.CODES_PER_CLIENT, WINDOW_MS],
			[byAddress, settings.CODES_PER_ADDRESS, WINDOW_MS],
		]),
		guesses: createRateLimit<Attempt>(context, 'guesses', [
			[byClient, settings.GUESSES_PER_CLIENT, WINDOW_MS],
			[byAddress, settings.GUESSES_PER_ADDRESS, WINDOW_MS],
			[byAddress, settings.GUESSES_PER_ADDRESS * GUESSING_WINDOWS_A_DAY, DAY_MS],
		]),
	};
}

/** Drops every count for one address. A counter's key is its prefix, a colon and the hash. */
export async function forgetAttempts(tx: Transaction, emailHash: string): Promise<void> {
	await tx.delete(rateLimits).where(eq(sql`split_part(${rateLimits.key}, ':', 2)`, emailHash));
}
