import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';

/** About what a small phone fits on one line at full size. */
const SHORT_TITLE = 12;

interface Props {
	readonly children: string;
	readonly className?: string;
}

export function PageTitle({ children, className }: Props): ReactNode {
	return (
		<Text
			role="heading"
			aria-level={1}
			variant={children.length > SHORT_TITLE ? 'title' : 'display'}
			className={cn('shrink', className)}
		>
			{children}
		</Text>
	);
}
