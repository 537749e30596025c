import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/text';

const MARGINS = 40;
const WIDEST = 560;
/** From the largest, with about how wide a letter is and how many lines look right. */
const SIZES = [
	{ variant: 'display', letter: 23, lines: 1 },
	{ variant: 'title', letter: 14, lines: 2 },
] as const;

interface Props {
	readonly children: string;
	/** The width to leave for what stands beside it. */
	readonly inset?: number;
	readonly className?: string;
}

/** As large as its length allows. */
export function PageTitle({ children, inset = 0, className }: Props): ReactNode {
	const room = Math.min(useWindowDimensions().width - MARGINS, WIDEST) - inset;
	const size = SIZES.find(({ letter, lines }) => children.length * letter <= room * lines);
	return (
		<Text
			role="heading"
			aria-level={1}
			variant={size?.variant ?? 'heading'}
			className={cn('shrink', className)}
		>
			{children}
		</Text>
	);
}
