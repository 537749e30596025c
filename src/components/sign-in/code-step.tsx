import { LIMITS } from '@clasp/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/layout/page-title';
import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/field-message';
import { Mark } from '@/components/ui/mark';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useCodeEntry } from '@/hooks/use-code-entry';

import { CodeCells } from './code-cells';

const STATUS = {
	typing: '',
	resending: '',
	checking: 'Signing in…',
	resent: 'A new code is on its way.',
};

interface Props {
	readonly email: string;
	readonly onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: Props): ReactNode {
	const { phase, digits, error, type, resend } = useCodeEntry(email);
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
			<View className="gap-3">
				<CodeCells digits={digits} isInvalid={error !== undefined} onChange={type} />
				<View aria-live="polite" className="min-h-5 items-center">
					{error === undefined ? (
						<Text variant="detail" tone="muted">
							{STATUS[phase]}
						</Text>
					) : (
						<FieldMessage error={error} />
					)}
				</View>
			</View>
			<View className="gap-2">
				<Button
					label="Send a new code"
					variant="tertiary"
					isBusy={phase === 'resending'}
					isDisabled={phase === 'checking'}
					onPress={resend}
				/>
				<TextButton label="Use another address" onPress={onChangeEmail} />
			</View>
		</>
	);
}
