/** In the order shown. */
export const WEEKDAYS = [
	'Monday',
	'Tuesday',
	'Wednesday',
	'Thursday',
	'Friday',
	'Saturday',
	'Sunday',
].map((name, index) => ({
	name,
	short: name.slice(0, 3),
	day: (index + 1) % 7,
}));

const NAMED_SETS: Readonly<Record<string, string>> = {
	'0123456': 'Every day',
	'12345': 'Weekdays',
	'06': 'Weekends',
};

export function describeWeekdays(days: readonly number[]): string {
	const chosen = WEEKDAYS.filter(({ day }) => days.includes(day));
	return NAMED_SETS[days.join('')] ?? chosen.map(({ short }) => short).join(', ');
}
