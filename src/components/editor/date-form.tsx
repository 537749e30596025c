import { UTCDate } from '@date-fns/utc';
import { zodResolver } from '@hookform/resolvers/zod';
import { format } from 'date-fns/format';
import { isSameMinute } from 'date-fns/isSameMinute';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { LazyDayPicker } from '@/components/ui/lazy-day-picker';
import { typedTimeSchema } from '@/components/ui/typed-time';

const formSchema = z.object({ day: z.string(), time: typedTimeSchema });

interface Props {
	readonly wallClock: UTCDate;
	readonly onChange: (wallClock: UTCDate) => void;
	readonly onDone: () => void;
}

export function DateForm({ wallClock, onChange, onDone }: Props): ReactNode {
	const { control, handleSubmit } = useForm({
		resolver: zodResolver(formSchema),
		defaultValues: { day: format(wallClock, 'yyyy-MM-dd'), time: format(wallClock, 'HH:mm') },
	});
	const day = useController({ control, name: 'day' }).field;

	const apply = handleSubmit((form) => {
		const picked = new UTCDate(`${form.day}T${form.time}:00Z`);
		// An entry from another time zone keeps its own unless its date really changes.
		if (!isSameMinute(picked, wallClock)) onChange(picked);
		onDone();
	});
	const submit = (): void => void apply();

	return (
		<>
			<LazyDayPicker day={day.value} onChange={day.onChange} />
			<View className="flex-row items-start gap-3">
				<FormField
					control={control}
					name="time"
					label="Time"
					keyboardType="numbers-and-punctuation"
					selectTextOnFocus
					onSubmitEditing={submit}
					className="flex-1"
				/>
				<Button label="Done" onPress={submit} className="mt-[1.75rem] min-h-13 flex-1" />
			</View>
		</>
	);
}
