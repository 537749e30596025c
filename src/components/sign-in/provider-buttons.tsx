import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Text } from '@/components/ui/text';
import { useSocialSignIn } from '@/hooks/use-social-sign-in';

export function ProviderButtons(): ReactNode {
	const { providers, begin, openProvider, isFinishing, error } = useSocialSignIn();
	if (providers.length === 0) return <ErrorNotice error={error} />;
	return (
		<>
			<View className="flex-row items-center gap-3">
				<View className="h-px flex-1 bg-border" />
				<Text variant="detail" tone="muted">
					or
				</Text>
				<View className="h-px flex-1 bg-border" />
			</View>
			<ErrorNotice error={error} />
			{providers.map((name) => (
				<Button
					key={name}
					label={`Continue with ${name}`}
					variant="tertiary"
					isBusy={isFinishing || openProvider === name}
					isDisabled={openProvider !== null}
					onPress={() => begin(name)}
				/>
			))}
		</>
	);
}
