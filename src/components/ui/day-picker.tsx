import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Calendar, type DateData } from 'react-native-calendars';

import { CalendarHeader } from './calendar-header';
import { Choice } from './choice';
import { Text } from './text';

const MONDAY = 1;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const FLUSH = { paddingLeft: 0, paddingRight: 0, marginHorizontal: -16 };

interface DayProps {
	readonly date?: DateData;
	readonly state?: string;
	readonly marking?: { readonly selected?: boolean };
	readonly onPress?: (date?: DateData) => void;
}

function Day({ date, state, marking, onPress }: DayProps): ReactNode {
	if (!date) return null;
	const isSelected = marking?.selected === true;
	const tone = state === 'disabled' ? 'muted' : 'ink';
	return (
		<Choice
			label={format(parseISO(date.dateString), 'EEEE d MMMM yyyy')}
			isSelected={isSelected}
			onPress={() => onPress?.(date)}
			className={cn(
				'size-11 items-center justify-center rounded-full',
				isSelected ? 'bg-accent' : 'hover:bg-fill active:bg-default',
				state === 'today' && 'border border-field-border',
			)}
		>
			<Text
				variant={state === 'disabled' ? 'body' : 'label'}
				tone={isSelected ? 'inverse' : tone}
			>
				{date.day}
			</Text>
		</Choice>
	);
}

interface Props {
	/** As `yyyy-MM-dd`: a day on the calendar, which no time zone can shift. */
	readonly day: string;
	readonly onChange: (day: string) => void;
}

export function DayPicker({ day, onChange }: Props): ReactNode {
	return (
		<Calendar
			current={day}
			markedDates={{ [day]: { selected: true } }}
			onDayPress={({ dateString }) => onChange(dateString)}
			firstDay={MONDAY}
			showSixWeeks
			customHeader={CalendarHeader}
			dayComponent={Day}
			theme={THEME}
			style={FLUSH}
		/>
	);
}
