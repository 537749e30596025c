import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ReminderForm } from '@/services/reminders/reminder-form';
import { saveReminder } from '@/services/reminders/reminders';

import { useAccount } from './use-account';

/** Asks for permission after the save, so that the reminder is kept whatever the answer. */
export function useSaveReminder(id?: string): UseMutationResult<void, Error, ReminderForm> {
	const account = useAccount();
	return useMutation({
		async mutationFn(form: ReminderForm) {
			await saveReminder(account, form, id);
			if (form.enabled) void account.notifier.askPermission();
		},
	});
}
