import { LIMITS } from '@clasp/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/page-title';
import { Mark } from '@/components/ui/mark';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useClient } from '@/hooks/use-client';

import { CodeForm } from './code-form';

interface Props {
	readonly email: string;
	readonly onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: Props): ReactNode {
	const client = useClient();
	return (
		<>
			<View className="items-center gap-2">
				<Mark size={72} />
				<PageTitle className="mt-3 text-center">Check your email</PageTitle>
				<Text tone="muted" className="w-full text-center">
					{`Enter the ${LIMITS.codeDigits}-digit code sent to\n`}
					<Text variant="label">{email}</Text>
				</Text>
			</View>
			<CodeForm
				busyLabel="Signing in…"
				onSubmit={(code) => client.signIn(email, code)}
				onResend={() => client.sendCode(email)}
			>
				<TextButton label="Use another address" onPress={onChangeEmail} />
			</CodeForm>
		</>
	);
}
