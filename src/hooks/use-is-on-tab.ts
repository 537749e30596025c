import { useSegments } from 'expo-router';

export function useIsOnTab(): boolean {
	return useSegments().some((segment) => segment === '(tabs)');
}
