import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormField } from '@/components/ui/form-field';
import { Sheet } from '@/components/ui/sheet';
import { TextButton } from '@/components/ui/text-button';
import { typedTimeSchema } from '@/components/ui/typed-time';
import { useAccount } from '@/hooks/use-account';
import { useSaveReminder } from '@/hooks/use-save-reminder';
import {
	DEFAULT_MESSAGE,
	type ReminderForm,
	reminderFormSchema,
} from '@/services/reminders/reminder-form';
import { deleteReminder, type Reminder } from '@/services/reminders/reminders';

import { WeekdayChooser } from './weekday-chooser';

const formSchema = reminderFormSchema.extend({ time: typedTimeSchema });
const EVERY_EVENING: ReminderForm = {
	time: '21:00',
	weekdays: range(7),
	message: '',
	enabled: true,
};

interface Props {
	/** Left out for a new one. */
	readonly reminder?: Reminder;
	readonly onClose: () => void;
}

export function ReminderSheet({ reminder, onClose }: Props): ReactNode {
	const account = useAccount();
	const {
		control,
		handleSubmit,
		formState: { isDirty, errors },
	} = useForm({
		resolver: zodResolver(formSchema),
		defaultValues: reminder ?? EVERY_EVENING,
	});
	const weekdays = useController({ control, name: 'weekdays' }).field;
	const [isLeaving, setIsLeaving] = useState(false);
	const saving = useSaveReminder(reminder?.id);
	const deleting = useMutation({
		mutationFn: (id: string) => deleteReminder(account, id),
		onSuccess: onClose,
	});

	function submit(): void {
		if (!saving.isPending)
			void handleSubmit((form) => saving.mutate(form, { onSuccess: onClose }))();
	}

	return (
		<Sheet
			title={reminder ? 'Edit reminder' : 'New reminder'}
			onClose={isDirty ? (): void => setIsLeaving(true) : onClose}
		>
			<FormField
				control={control}
				name="time"
				label="Time"
				keyboardType="numbers-and-punctuation"
				selectTextOnFocus
			/>
			<WeekdayChooser
				value={weekdays.value}
				error={errors.weekdays?.message}
				onChange={weekdays.onChange}
			/>
			<FormField
				control={control}
				name="message"
				label="Message"
				placeholder={DEFAULT_MESSAGE}
				enterKeyHint="done"
				onSubmitEditing={submit}
			/>
			<ErrorNotice error={saving.error ?? deleting.error} />
			<Button label="Save" isBusy={saving.isPending} onPress={submit} className="mt-2" />
			{reminder && (
				<TextButton
					label="Delete reminder"
					tone="danger"
					onPress={() => deleting.mutate(reminder.id)}
				/>
			)}
			{isLeaving && <DiscardDialog onDiscard={onClose} onClose={() => setIsLeaving(false)} />}
		</Sheet>
	);
}
