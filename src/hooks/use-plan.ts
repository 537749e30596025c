import type { Plan } from '@clasp/contract';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { billingOf, knownPlan, refreshPlan } from '@/services/plan/plan';

import { useAccount } from './use-account';
import { useAccountQuery } from './use-account-query';

interface PlanStatus extends Plan {
	/** Why the server couldn't confirm it. */
	readonly error: Error | null;
	readonly refresh: () => void;
}

/** The last known plan at once, and the server's whenever it may have changed. */
export function usePlan(): PlanStatus {
	const account = useAccount();
	const known = useAccountQuery(['known-plan'], knownPlan, { outlastsLocks: true });
	// Not enabled, or every change to a journal would ask the server again.
	const { data, error, refetch } = useQuery({
		queryKey: ['plan'],
		queryFn: () => refreshPlan(account),
		enabled: false,
	});
	const refresh = useCallback(() => void refetch(), [refetch]);

	useFocusEffect(
		useCallback(() => {
			const { lifecycle, network, push } = account.ports;
			refresh();
			const subscriptions = [
				billingOf(account)?.onReturn(refresh),
				push?.subscribe(account.user.id, refresh),
				lifecycle.onChange((phase) => phase === 'active' && refresh()),
				network.onChange((isOnline) => isOnline && refresh()),
			];
			return (): void => subscriptions.forEach((cancel) => cancel?.());
		}, [account, refresh]),
	);

	const { plan, planRenewsAt } = data ?? known.data ?? account.user;
	return { plan, planRenewsAt, error, refresh };
}
