import type { ReactNode } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from './field';

interface Props<Values extends FieldValues, Output> extends FieldProps {
	readonly control: Control<Values, unknown, Output>;
	readonly name: FieldPathByValue<Values, string>;
	readonly as?: typeof Field;
}

export function FormField<Values extends FieldValues, Output>({
	control,
	name,
	as: Input = Field,
	...props
}: Props<Values, Output>): ReactNode {
	return (
		<Controller
			control={control}
			name={name}
			render={({ field, fieldState }) => (
				<Input
					ref={field.ref}
					value={field.value}
					onChangeText={field.onChange}
					onBlur={field.onBlur}
					error={fieldState.error?.message}
					{...props}
				/>
			)}
		/>
	);
}
