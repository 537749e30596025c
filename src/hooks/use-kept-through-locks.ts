import { useNavigation } from 'expo-router';
import { useLayoutEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** By the screen's navigation object, which lasts through a lock and goes when the screen is left. */
const kept = new WeakMap<object, FieldValues>();

/** Locking unmounts a form. This brings its unsaved changes back. Not for secrets or writing. */
export function useKeptThroughLocks<Values extends FieldValues>({
	subscribe,
	reset,
}: Pick<UseFormReturn<Values>, 'subscribe' | 'reset'>): void {
	const screen = useNavigation();
	useLayoutEffect(() => {
		const changes = kept.get(screen);
		if (changes) reset((values) => ({ ...values, ...changes }), { keepDefaultValues: true });
		return subscribe({
			formState: { values: true },
			callback: ({ values }) => kept.set(screen, values),
		});
	}, [screen, subscribe, reset]);
}
