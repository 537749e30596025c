import type { ReactNode } from 'react';

import { Text } from './text';

interface Props {
	readonly error: string | null | undefined;
	readonly id?: string;
	readonly className?: string;
}

export function FieldMessage({ error, ...props }: Props): ReactNode {
	if (!error) return null;
	return (
		<Text {...props} role="alert" aria-live="polite" variant="detail" tone="danger">
			{error}
		</Text>
	);
}
