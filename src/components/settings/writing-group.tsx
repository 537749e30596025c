import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useAccountQuery } from '@/hooks/use-account-query';
import { listReminders } from '@/services/reminders/reminders';

export function WritingGroup(): ReactNode {
	const router = useRouter();
	const { data } = useAccountQuery(['reminders'], listReminders, { outlastsLocks: true });
	const times = data?.filter(({ enabled }) => enabled).map(({ time }) => time);
	return (
		<RowGroup title="Writing">
			<Row
				icon={Bell}
				label="Reminders"
				value={times && (times.join(', ') || 'Off')}
				hasChevron
				onPress={() => router.navigate('/settings/reminders')}
			/>
		</RowGroup>
	);
}
