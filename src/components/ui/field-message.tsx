import type { ReactNode } from 'react';

import { Text } from './text';

interface Props {
	readonly error: string | null | undefined;
	readonly id?: string;
}

export function FieldMessage({ error, id }: Props): ReactNode {
	if (!error) return null;
	return (
		<Text id={id} role="alert" aria-live="polite" variant="detail" tone="danger">
			{error}
		</Text>
	);
}
