import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useCallback, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { Uniwind, useUniwind } from 'uniwind';
import { useStore } from 'zustand';

import { Loading } from '@/components/ui/loading';
import { useOpened } from '@/hooks/use-opened';
import { useTypefaces } from '@/hooks/use-typefaces';
import type { Ports } from '@/ports';
import { ClientContext } from '@/providers/client-context';
import { type Client, createClient } from '@/services/client';
import { describeError } from '@/services/errors';

import { Breakdown } from './breakdown';

const ADVICE = Platform.select({
	web: '\nIf it keeps happening, check that your browser lets this site store data.',
	default: '',
});

function Started({ client, children }: PropsWithChildren<{ readonly client: Client }>): ReactNode {
	const state = useStore(client.state);
	const appearance = useStore(client.preferences, (preferences) => preferences.appearance);
	const { theme } = useUniwind();
	useLayoutEffect(() => Uniwind.setTheme(appearance), [appearance]);

	if (state.status === 'failed') {
		return (
			<Breakdown
				title="Your journals didn’t open"
				message={state.message + ADVICE}
				onRetry={client.retry}
			/>
		);
	}
	return (
		<ClientContext value={client}>
			<StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
			{children}
		</ClientContext>
	);
}

/** Holds the screens back until the client and the typefaces are ready. */
export function StartUp({
	ports,
	children,
}: PropsWithChildren<{ readonly ports: Ports }>): ReactNode {
	const client = useOpened(useCallback(() => createClient(ports), [ports]));
	if (!useTypefaces()) return <Loading />;
	if (client.data) return <Started client={client.data}>{children}</Started>;
	if (!client.error) return <Loading />;
	return (
		<Breakdown
			title="Clasp couldn’t start"
			message={describeError(client.error) + ADVICE}
			onRetry={client.refetch}
		/>
	);
}
