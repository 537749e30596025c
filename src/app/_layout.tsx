import { DefaultTheme, type ErrorBoundaryProps, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { Breakdown } from '@/components/layout/breakdown';
import { useClientState } from '@/hooks/use-client';
import { usePalette } from '@/hooks/use-palette';
import { describeError } from '@/services/errors';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
	return <Breakdown title="Clasp had to stop" message={describeError(error)} onRetry={retry} />;
}

export default function RootLayout(): ReactNode {
	const isSignedIn = useClientState().status === 'signed-in';
	const colors = { ...DefaultTheme.colors, background: usePalette().canvas };
	return (
		<ThemeProvider value={{ ...DefaultTheme, colors }}>
			<Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
				<Stack.Screen name="index" />
				<Stack.Protected guard={isSignedIn}>
					<Stack.Screen name="(account)" />
				</Stack.Protected>
				<Stack.Protected guard={!isSignedIn}>
					<Stack.Screen name="sign-in" />
				</Stack.Protected>
			</Stack>
		</ThemeProvider>
	);
}
