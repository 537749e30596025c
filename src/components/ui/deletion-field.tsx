import { DELETION_WORD } from '@clasp/contract';
import type { ReactNode } from 'react';

import { Field, type FieldProps } from './field';

/** Asks for a word, not a title or an address, which may hold characters that this keyboard lacks. */
export function DeletionField(props: Omit<FieldProps, 'label'>): ReactNode {
	return (
		<Field
			label={`Type ${DELETION_WORD} to confirm`}
			autoCapitalize="characters"
			autoCorrect={false}
			{...props}
		/>
	);
}
