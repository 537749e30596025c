import { useQueryClient } from '@tanstack/react-query';
import { noop, throttle } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { decryptAhead } from '@/services/encryption/decrypted-entries';
import { coalesce, createTurns } from '@/services/turns';

import { useAccount } from './use-account';

const RECOUNT_EVERY_MS = 500;

/** Decrypts the unlocked journals while the component is in sight. Queries for `tags` follow it. */
export function useDecryptingAhead(): void {
	const account = useAccount();
	const queries = useQueryClient();
	useFocusEffect(
		useCallback(() => {
			const leaving = new AbortController();
			const { signal } = leaving;
			const recount = throttle(
				() => void queries.invalidateQueries({ queryKey: ['tags'] }),
				RECOUNT_EVERY_MS,
				{ signal },
			);
			// A search does whatever this left undone, and shows the error if there is one.
			const goOn = coalesce(createTurns(), () =>
				decryptAhead(account, signal, recount).catch(noop),
			);
			const stopFollowing = account.changes.subscribe(() => void goOn());
			void goOn();
			return () => {
				stopFollowing();
				leaving.abort();
			};
		}, [account, queries]),
	);
}
