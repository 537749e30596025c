import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/**
 * Holds a browser's own Back and Forward, which the router can't, and hands `ask` the way on.
 * Before a reload or a close, the browser asks in its own words.
 */
export function useBrowserLeaving(isHeld: boolean, ask: (leave: () => void) => void): void {
	const onNavigate = useEffectEvent((event: NavigateEvent) => {
		if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable)
			return;
		event.preventDefault();
		const { key } = event.destination;
		ask(() => window.navigation.traverseTo(key));
	});

	useEffect(() => {
		if (!isHeld || Platform.OS !== 'web') return undefined;
		const listening = new AbortController();
		const { signal } = listening;
		window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
		if ('navigation' in window)
			window.navigation.addEventListener('navigate', (event) => onNavigate(event), {
				signal,
			});
		return (): void => listening.abort();
	}, [isHeld]);
}
