import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { tidyLine } from '../text';

const MESSAGE_CHARACTERS = 80;

export const DEFAULT_MESSAGE = 'Time to write';

export const reminderFormSchema = z.object({
	/** `HH:mm`, wherever the device is. */
	time: z.iso.time({ precision: -1 }),
	/** From 0 for Sunday. */
	weekdays: z
		.array(z.int().min(0).max(6))
		.min(1, 'Choose at least one day')
		.transform((days) => uniq(days).sort()),
	message: z
		.string()
		.transform(tidyLine)
		.pipe(
			z
				.string()
				.max(
					MESSAGE_CHARACTERS,
					`A message can have up to ${MESSAGE_CHARACTERS} characters`,
				),
		),
	enabled: z.boolean(),
});
export type ReminderForm = z.infer<typeof reminderFormSchema>;
