import { type JournalData, journalDataSchema, journalTitleSchema } from '@clasp/contract';
import { z } from 'zod';

import { tidyLine } from '../text';
import { NO_PROTECTION } from './protection';

export const journalFormSchema = z.object({
	title: z.string().transform(tidyLine).pipe(journalTitleSchema),
	coverPreset: journalDataSchema.shape.coverPreset.unwrap(),
});
export type JournalForm = z.infer<typeof journalFormSchema>;

export function newJournalData(form: JournalForm, createdAt: string): JournalData {
	return {
		...form,
		coverType: 'preset',
		coverPhoto: null,
		...NO_PROTECTION,
		mediaKeys: [],
		createdAt,
		updatedAt: createdAt,
	};
}
