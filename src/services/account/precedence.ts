import type { Cancel } from '@/ports/cancel';
import type { Clock } from '@/ports/clock';
import type { Lifecycle } from '@/ports/lifecycle';

/** A screen draws what one read gave, and then often makes another. */
const LINGER_MS = 100;
/** So that a slow read never stops a sync. Deriving a key on a slow device fits within it. */
const LONGEST_CLAIM_MS = 3000;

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
			if (claims.size === 0) return;
			// One claim often leads to the next, but the job always gets a turn in the end.
			let isOverdue = false;
			const cancelLimit = clock.after(LONGEST_CLAIM_MS, () => (isOverdue = true));
			while (claims.size > 0 && !isOverdue) await Promise.all(claims);
			cancelLimit();
		},
	};
}

/** A press comes well before the read that it leads to, which gives a long job time to stop. */
export function claimOnInput(precedence: Precedence, { onInput }: Lifecycle): Cancel | undefined {
	return onInput?.((isPress) => {
		if (isPress) void precedence.claim(Promise.resolve());
	});
}
