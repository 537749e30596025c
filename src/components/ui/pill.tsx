import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';

import type { Action } from './button';
import { Choice } from './choice';
import { Text } from './text';

interface Props extends Action {
	readonly isSelected: boolean;
	/** Shown in the label's place, which makes the pill a disc. */
	readonly short?: string;
}

export function Pill({ short, ...choice }: Props): ReactNode {
	return (
		<Choice
			{...choice}
			className={cn(
				'min-h-11 max-w-full min-w-11 items-center justify-center rounded-full hover:opacity-85 active:opacity-60',
				short ? 'px-1' : 'px-4',
				choice.isSelected ? 'bg-accent' : 'bg-default',
			)}
		>
			<Text
				variant="label"
				tone={choice.isSelected ? 'inverse' : 'ink'}
				className={short ? 'text-xs' : 'text-sm'}
			>
				{short ?? choice.label}
			</Text>
		</Choice>
	);
}
