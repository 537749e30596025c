import { protectionSchema } from '@clasp/contract';
import { z } from 'zod';

import type { ProtectionKind } from '../journals/protection';
import type { ProtectionChange } from './change-protection';
import { isSameSecret, protectionChoiceSchema } from './protection-choice';

const fieldsSchema = z.object({
	kind: protectionSchema.shape.protection,
	current: z.string(),
	secret: z.string(),
	repeat: z.string(),
	isAcknowledged: z.boolean(),
});
export type ProtectionFields = z.infer<typeof fieldsSchema>;

/** The form that takes a journal from one protection to the next. */
export function protectionFormSchema(
	from: ProtectionKind,
): z.ZodType<ProtectionChange, ProtectionFields> {
	return fieldsSchema.transform((fields, context) => {
		const { kind, current, secret, repeat, isAcknowledged } = fields;
		function refuse(name: keyof ProtectionFields, message: string): void {
			context.issues.push({ code: 'custom', path: [name], message, input: undefined });
		}

		if (from !== 'none' && current === '') refuse('current', 'Enter it to make this change');
		const choice = protectionChoiceSchema.safeParse(fields);
		for (const issue of choice.error?.issues ?? []) refuse('secret', issue.message);
		if (kind !== 'none' && !isSameSecret(repeat, secret))
			refuse('repeat', 'The two don’t match');
		if (kind === 'encrypted' && !isAcknowledged) refuse('isAcknowledged', 'Tick this to go on');
		return choice.success ? { current, next: choice.data } : z.NEVER;
	});
}
