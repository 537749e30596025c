import { LIMITS } from '@clasp/contract';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { Text } from '@/components/ui/text';
import { digitsIn } from '@/services/text';

interface Props {
	readonly digits: string;
	readonly isInvalid: boolean;
	readonly onChange: (digits: string) => void;
}

export function CodeCells({ digits, isInvalid, onChange }: Props): ReactNode {
	return (
		<CodeField
			aria-label="Code"
			aria-invalid={isInvalid}
			autoFocus
			inputMode="numeric"
			autoComplete="one-time-code"
			cellCount={LIMITS.codeDigits}
			// The default would cut a pasted "123 456" short.
			maxLength={undefined}
			value={digits}
			onChangeText={(typed) => onChange(digitsIn(typed, LIMITS.codeDigits))}
			rootStyle={{ gap: 8 }}
			// Safari zooms in on a field with smaller type.
			textInputStyle={{ fontSize: 16, color: 'transparent' }}
			renderCell={({ index, symbol, isFocused }) => (
				<View
					key={index}
					aria-hidden
					className={cn(
						'min-h-15 flex-1 items-center justify-center rounded-control bg-field',
						isFocused ? 'border-2 border-accent' : 'border border-field-border',
						isInvalid && 'border-danger',
					)}
				>
					<Text variant="title">{symbol}</Text>
				</View>
			)}
		/>
	);
}
