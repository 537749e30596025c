import type { Cancel } from '@/ports/cancel';
import type { Clock } from '@/ports/clock';
import type { Lifecycle } from '@/ports/lifecycle';

/** A screen draws what one read gave, and then often makes another. */
const LINGER_MS = 100;
/** So that a slow read never stops a sync. */
const LONGEST_CLAIM_MS = 2000;

/** Lets what the writer is waiting for go ahead of long jobs at the database. */
export interface Precedence {
	claim<Result>(work: Promise<Result>): Promise<Result>;
	isClaimed(): boolean;
	/** A long job awaits this between its turns, and never within one. */
	giveWay(): Promise<void>;
}

export function createPrecedence(clock: Clock): Precedence {
	const claims = new Set<Promise<void>>();
	return {
		claim(work) {
			const claim = new Promise<void>((resolve) => {
				const cancelLimit = clock.after(LONGEST_CLAIM_MS, end);
				void Promise.allSettled([work]).then(() => clock.after(LINGER_MS, end));
				function end(): void {
					cancelLimit();
					claims.delete(claim);
					resolve();
				}
			});
			claims.add(claim);
			return work;
		},
		isClaimed: () => claims.size > 0,
		async giveWay() {
			await Promise.all(claims);
			// Those that the first led to. No more, so that the job always gets a turn in the end.
			await Promise.all(claims);
		},
	};
}

/** A press comes well before the read that it leads to, which gives a long job time to stop. */
export function claimOnInput(precedence: Precedence, { onInput }: Lifecycle): Cancel | undefined {
	return onInput?.((isHover) => {
		if (!isHover) void precedence.claim(Promise.resolve());
	});
}
