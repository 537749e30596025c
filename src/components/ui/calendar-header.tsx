import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';
import { range } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

interface Props {
	readonly month: { getTime(): number };
	readonly firstDay: number;
	readonly addMonth: (count: number) => void;
}

/** The calendar's own header can't be worked by keyboard, and has no way to skip a year. */
export function CalendarHeader({ month, firstDay, addMonth }: Props): ReactNode {
	return (
		<View className="gap-1">
			<View className="flex-row items-center">
				<IconButton
					icon={ChevronsLeft}
					label="Previous year"
					onPress={() => addMonth(-12)}
				/>
				<IconButton
					icon={ChevronLeft}
					label="Previous month"
					onPress={() => addMonth(-1)}
				/>
				<Text aria-live="polite" variant="label" className="flex-1 text-center">
					{format(month.getTime(), 'MMMM yyyy')}
				</Text>
				<IconButton icon={ChevronRight} label="Next month" onPress={() => addMonth(1)} />
				<IconButton icon={ChevronsRight} label="Next year" onPress={() => addMonth(12)} />
			</View>
			<View aria-hidden className="flex-row pb-1">
				{range(7).map((day) => (
					<Text key={day} variant="caption" tone="muted" className="flex-1 text-center">
						{format(setDay(month.getTime(), firstDay + day), 'EEE')}
					</Text>
				))}
			</View>
		</View>
	);
}
