import { useQuery } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { DayPicker } from './day-picker';
import { Loaded } from './loaded';

/** The calendar is too large for the first screen's bundle, so nothing else may import it. */
export function LazyDayPicker(props: ComponentProps<typeof DayPicker>): ReactNode {
	const picker = useQuery({
		queryKey: ['day-picker'],
		queryFn: async () => (await import('./day-picker')).DayPicker,
		staleTime: 'static',
		gcTime: Infinity,
	});
	return (
		<View className="min-h-80">
			<Loaded from={picker}>{(Picker) => <Picker {...props} />}</Loaded>
		</View>
	);
}
