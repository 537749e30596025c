import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

const NUMBERS = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
	return NUMBERS.format(value);
}

export function counted(count: number, one: string, many = `${one}s`): string {
	return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** In the reader's time zone, with no more of the date than it takes to tell it from now. */
export function formatInstant(instant: number, now: number): string {
	if (isSameDay(instant, now)) return format(instant, 'HH:mm');
	return format(instant, isSameYear(instant, now) ? 'd MMMM, HH:mm' : 'd MMMM yyyy, HH:mm');
}
