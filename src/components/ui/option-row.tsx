import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useId } from 'react';
import { View } from 'react-native';

import type { Action } from './button';
import { Choice } from './choice';
import { Icon } from './icon';
import { Text } from './text';

interface Props extends Action {
	readonly isSelected: boolean;
	readonly icon?: LucideIcon;
	readonly sentence?: string;
}

export function OptionRow({ icon, sentence, ...choice }: Props): ReactNode {
	const sentenceId = useId();
	const tone = choice.isSelected ? 'ink' : 'muted';
	return (
		<Choice
			{...choice}
			description={sentence === undefined ? undefined : { id: sentenceId, text: sentence }}
			className="min-h-14 flex-row items-center gap-4 rounded-2xl px-3 py-3 hover:bg-fill active:bg-default"
		>
			{icon && <Icon as={icon} tone={tone} />}
			<View className="flex-1 gap-0.5">
				<Text variant="label">{choice.label}</Text>
				{sentence !== undefined && (
					<Text id={sentenceId} variant="detail" tone="muted">
						{sentence}
					</Text>
				)}
			</View>
			<View
				className={cn(
					'size-6 items-center justify-center rounded-full',
					choice.isSelected ? 'bg-accent' : 'border-[1.5px] border-muted',
				)}
			>
				{choice.isSelected && <Icon as={Check} size={16} tone="inverse" />}
			</View>
		</Choice>
	);
}
