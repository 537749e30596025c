import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { Tone } from '@/providers/palette-provider';

import type { Action } from './button';
import { Text } from './text';

interface Props extends Action {
	readonly tone?: Tone;
}

export function TextButton({ label, onPress, tone }: Props): ReactNode {
	return (
		<Pressable
			role="button"
			onPress={() => onPress()}
			className={cn(
				'min-h-11 items-center justify-center rounded-control px-3 hover:opacity-75 active:opacity-50',
				tone === 'inverse' && 'web:-outline-offset-2 web:outline-accent-foreground',
			)}
		>
			<Text variant="label" tone={tone} className="text-sm underline web:underline-offset-4">
				{label}
			</Text>
		</Pressable>
	);
}
