import { Input, type InputProps } from 'heroui-native/input';
import { cn } from 'heroui-native/utils';
import { type ReactNode, type Ref, useId } from 'react';
import { type TextInput, View } from 'react-native';

import { FieldMessage } from './field-message';
import { Text } from './text';

export interface FieldProps extends Readonly<InputProps> {
	readonly label: string;
	readonly error?: string;
	readonly ref?: Ref<TextInput>;
}

export function Field({ label, error, className, ...props }: FieldProps): ReactNode {
	const errorId = useId();
	const isInvalid = error !== undefined;
	return (
		<View className={cn('gap-2', className)}>
			<Text aria-hidden variant="label" className="text-sm">
				{label}
			</Text>
			<Input
				aria-label={label}
				aria-invalid={isInvalid}
				aria-describedby={isInvalid ? errorId : undefined}
				autoComplete="off"
				isInvalid={isInvalid}
				className={cn(
					'min-h-13 border px-4 text-[16px] web:-outline-offset-1',
					isInvalid
						? 'border-danger web:outline-danger'
						: 'border-field-border android:border-field-border',
				)}
				{...props}
			/>
			<FieldMessage id={errorId} error={error} />
		</View>
	);
}
