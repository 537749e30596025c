import { useStore } from 'zustand';

import { ClientContext } from '@/providers/client-context';
import type { Client, ClientState } from '@/services/client';

import { useProvided } from './use-provided';

export function useClient(): Client {
	return useProvided(ClientContext);
}

export function useClientState(): ClientState {
	return useStore(useClient().state);
}
