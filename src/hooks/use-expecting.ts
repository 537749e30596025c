import { delay, noop } from 'es-toolkit';
import { useRef } from 'react';

import { useAccount } from './use-account';

const EXPECTING_MS = 2000;

/** Pauses long jobs ahead of something that the writer is about to ask for: they take a moment to stop. */
export function useExpecting(): Record<'start' | 'stop', () => void> {
	const { precedence } = useAccount();
	const wait = useRef<AbortController>(null);
	const stop = (): void => wait.current?.abort();
	return {
		start() {
			stop();
			wait.current = new AbortController();
			precedence.claim(delay(EXPECTING_MS, { signal: wait.current.signal })).catch(noop);
		},
		stop,
	};
}
