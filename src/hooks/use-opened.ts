import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

/** What a query's result and an opened resource have in common. */
export interface Loadable<Value> {
	readonly data: Value | undefined;
	readonly error: unknown;
	readonly refetch: () => unknown;
}

interface Closable {
	close(): Promise<void>;
}

/** Holds a resource open while the component is mounted. `open` must keep its identity. */
export function useOpened<Value extends Closable>(open: () => Promise<Value>): Loadable<Value> {
	const [attempt, setAttempt] = useState(0);
	const [outcome, setOutcome] = useState<{ open: typeof open; data?: Value; error?: unknown }>();

	useEffect(() => {
		let isWanted = true;
		const opening = open();
		opening.then(
			(data) => isWanted && setOutcome({ open, data }),
			(error: unknown) => isWanted && setOutcome({ open, error }),
		);
		return (): void => {
			isWanted = false;
			void opening.then((data) => data.close(), noop);
		};
	}, [open, attempt]);

	const current = outcome?.open === open ? outcome : undefined;
	return { data: current?.data, error: current?.error, refetch: () => setAttempt(attempt + 1) };
}
