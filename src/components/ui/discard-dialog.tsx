import type { ReactNode } from 'react';

import { DangerDialog } from './danger-dialog';
import { Text } from './text';

interface Props {
	readonly onDiscard: () => void;
	readonly onClose: () => void;
}

export function DiscardDialog({ onDiscard, onClose }: Props): ReactNode {
	return (
		<DangerDialog
			title="Discard changes?"
			action={{ label: 'Discard', onPress: onDiscard }}
			onClose={onClose}
		>
			<Text tone="muted">What you changed here hasn’t been saved.</Text>
		</DangerDialog>
	);
}
