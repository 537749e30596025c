import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { z } from 'zod';

const PATTERNS = ['H:mm', 'H', 'h:mma', 'ha'];

function toHoursAndMinutes(typed: string): string | undefined {
	const text = typed
		.normalize('NFKC')
		.replace(/\s/g, '')
		.replace(/^(\d{1,2})[:.,h]?(\d\d)(?!\d)/, '$1:$2');
	// "9:3" could be 9:03 or 9:30.
	if (/:\d(?!\d)/.test(text)) return undefined;
	const time = PATTERNS.map((pattern) => parse(text, pattern, new UTCDate(0))).find(isValid);
	return time && format(time, 'HH:mm');
}

/** Takes a time as people type it (21:30, 21.30, 930, 9:30 pm) and gives `HH:mm`. */
export const typedTimeSchema = z
	.string()
	.transform(toHoursAndMinutes)
	.pipe(z.string('Enter a time, such as 21:30'));
