import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorNotice } from '@/components/ui/error-notice';
import { Row } from '@/components/ui/row';
import { useSaveReminder } from '@/hooks/use-save-reminder';
import { DEFAULT_MESSAGE } from '@/services/reminders/reminder-form';
import type { Reminder } from '@/services/reminders/reminders';

import { ReminderSwitch } from './reminder-switch';
import { describeWeekdays } from './weekdays';

interface Props {
	readonly reminder: Reminder;
	readonly onEdit: () => void;
}

export function ReminderRow({ reminder, onEdit }: Props): ReactNode {
	const { mutate, error } = useSaveReminder(reminder.id);
	const when = `${reminder.time} · ${describeWeekdays(reminder.weekdays)}`;
	return (
		<View>
			<View className="flex-row items-center">
				<View className="flex-1">
					<Row
						icon={reminder.enabled ? Bell : BellOff}
						label={when}
						value={reminder.message || DEFAULT_MESSAGE}
						onPress={onEdit}
					/>
				</View>
				<ReminderSwitch
					label={`Reminder at ${when}`}
					isOn={reminder.enabled}
					onChange={(enabled) => mutate({ ...reminder, enabled })}
				/>
			</View>
			<ErrorNotice error={error} />
		</View>
	);
}
