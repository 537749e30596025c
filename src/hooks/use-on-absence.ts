import { useEffect, useEffectEvent } from 'react';

import { useAccount } from './use-account';

/** For forgetting a typed secret, which whoever comes next could reveal. */
export function useOnAbsence(forget: () => void): void {
	const { presence } = useAccount();
	const onAbsence = useEffectEvent(forget);
	useEffect(() => presence.onAbsence(() => onAbsence()), [presence]);
}
