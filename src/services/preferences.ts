import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Ports } from '@/ports';

import { secretSlot } from './secret-slot';
import type { ReadonlyStore } from './store';

const preferencesSchema = z.object({
	appearance: z.enum(['system', 'light', 'dark']).default('system'),
});

export type PreferenceValues = z.infer<typeof preferencesSchema>;
export type Appearance = PreferenceValues['appearance'];

/** Choices that belong to this device, whoever is signed in. */
export interface Preferences extends ReadonlyStore<PreferenceValues> {
	update(changes: Partial<PreferenceValues>): Promise<void>;
}

export async function loadPreferences({ secrets }: Ports): Promise<Preferences> {
	const slot = secretSlot(secrets, 'preferences', preferencesSchema);
	const initial = (await slot.read()) ?? preferencesSchema.parse({});
	const { setState, ...store } = createStore(() => initial);
	return {
		...store,
		async update(changes) {
			setState(changes);
			await slot.write(store.getState());
		},
	};
}
