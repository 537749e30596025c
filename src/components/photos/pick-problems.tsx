import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAccount } from '@/hooks/use-account';
import { describeError } from '@/services/errors';
import { CameraDeniedError } from '@/services/photo-intake/pick-files';

interface Props {
	readonly problems: readonly unknown[];
	readonly onDismiss?: () => void;
}

export function PickProblems({ problems, onDismiss }: Props): ReactNode {
	const { openSettings } = useAccount().ports.images;
	if (problems.length === 0) return null;

	const message = uniq(problems.map(describeError)).join('\n');
	if (!openSettings || !problems.some((problem) => problem instanceof CameraDeniedError))
		return <Notice tone="danger" message={message} onDismiss={onDismiss} />;
	return (
		<Notice
			tone="danger"
			message={message}
			action={{ label: 'Open Settings', onPress: () => void openSettings().then(onDismiss) }}
		/>
	);
}
