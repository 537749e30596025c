import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';

import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { PageTitle } from '@/components/layout/page-title';
import { Loaded } from '@/components/ui/loaded';
import { RowGroup } from '@/components/ui/row-group';
import { Signpost } from '@/components/ui/signpost';
import { Text } from '@/components/ui/text';
import { useAccountQuery } from '@/hooks/use-account-query';
import { listReminders, type Reminder } from '@/services/reminders/reminders';

import { DeliveryBanner } from './delivery-banner';
import { ReminderRow } from './reminder-row';
import { ReminderSheet } from './reminder-sheet';

const REACH = Platform.select({
	web: 'In a browser, reminders appear only while Clasp is open.',
	default: 'Reminders appear on this device, even offline.',
});

export function RemindersPage(): ReactNode {
	const reminders = useAccountQuery(['reminders'], listReminders, { outlastsLocks: true });
	const [editing, setEditing] = useState<{ readonly reminder?: Reminder } | null>(null);
	const onPress = (): void => setEditing({});
	return (
		<Page parent="/settings" add={{ label: 'New reminder', onPress }}>
			<PageScroll className="pb-28">
				<View className="gap-1">
					<PageTitle>Reminders</PageTitle>
					<Text tone="muted">{REACH}</Text>
				</View>
				<Loaded from={reminders}>
					{(list) =>
						list.length === 0 ? (
							<Signpost
								icon={Bell}
								title="No reminders yet"
								action={{ label: 'Add a reminder', onPress }}
							/>
						) : (
							<>
								<DeliveryBanner />
								<RowGroup>
									{list.map((reminder) => (
										<ReminderRow
											key={reminder.id}
											reminder={reminder}
											onEdit={() => setEditing({ reminder })}
										/>
									))}
								</RowGroup>
							</>
						)
					}
				</Loaded>
			</PageScroll>
			{editing && <ReminderSheet {...editing} onClose={() => setEditing(null)} />}
		</Page>
	);
}
