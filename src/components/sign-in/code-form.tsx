import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/field-message';
import { Text } from '@/components/ui/text';
import { type CodeCalls, useCodeEntry } from '@/hooks/use-code-entry';

import { CodeCells } from './code-cells';

interface Props extends CodeCalls, PropsWithChildren {
	/** Shown while the code is being checked. */
	readonly busyLabel: string;
}

/** Takes an emailed code, and submits it at the last digit. */
export function CodeForm({ busyLabel, children, ...calls }: Props): ReactNode {
	const { phase, digits, error, type, resend } = useCodeEntry(calls);
	const status = {
		typing: '',
		resending: '',
		checking: busyLabel,
		resent: 'A new code is on its way.',
	};
	return (
		<>
			<View className="gap-3">
				<CodeCells digits={digits} isInvalid={error !== undefined} onChange={type} />
				<View aria-live="polite" className="min-h-5 items-center">
					{error === undefined ? (
						<Text variant="detail" tone="muted">
							{status[phase]}
						</Text>
					) : (
						<FieldMessage error={error} className="text-center" />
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
				{children}
			</View>
		</>
	);
}
