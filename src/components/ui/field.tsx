import { Input, type InputProps } from 'heroui-native/input';
import { cn } from 'heroui-native/utils';
import { type ReactNode, type Ref, useId } from 'react';
import { type TextInput, View } from 'react-native';

import { FieldMessage } from './field-message';
import { Text } from './text';

export interface FieldProps extends Readonly<InputProps> {
	readonly label: string;
	readonly error?: string;
	/** A button inside the field's far end. */
	readonly accessory?: ReactNode;
	readonly ref?: Ref<TextInput>;
}

export function Field({ label, error, accessory, className, ...props }: FieldProps): ReactNode {
	const errorId = useId();
	const isInvalid = error !== undefined;
	return (
		<View className={cn('gap-2', className)}>
			<Text aria-hidden variant="label" className="text-sm">
				{label}
			</Text>
			<View className="justify-center">
				<Input
					aria-label={label}
					aria-invalid={isInvalid}
					aria-describedby={isInvalid ? errorId : undefined}
					autoComplete="off"
					isInvalid={isInvalid}
					className={cn(
						'min-h-13 border px-4 text-[1rem] web:-outline-offset-1',
						accessory !== undefined && 'pr-13',
						isInvalid
							? 'border-danger web:outline-danger'
							: 'border-field-border android:border-field-border',
					)}
					{...props}
				/>
				{accessory !== undefined && <View className="absolute right-1">{accessory}</View>}
			</View>
			<FieldMessage id={errorId} error={error} />
		</View>
	);
}
