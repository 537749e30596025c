import type { StoreApi } from 'zustand/vanilla';

/** State that a service owns and others watch. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
