import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Choice } from './choice';
import { Icon } from './icon';
import { Text } from './text';

interface Props<Value> {
	readonly label: string;
	readonly options: readonly { value: Value; label: string; icon: LucideIcon }[];
	readonly value: Value;
	readonly onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
	label,
	options,
	value,
	onChange,
}: Props<Value>): ReactNode {
	return (
		<View role="group" aria-label={label} className="flex-row flex-wrap gap-1">
			{options.map((option) => {
				const isSelected = option.value === value;
				const tone = isSelected ? 'inverse' : 'muted';
				return (
					<Choice
						key={option.value}
						label={option.label}
						isSelected={isSelected}
						onPress={() => onChange(option.value)}
						className={cn(
							'min-h-12 grow flex-row items-center justify-center gap-2 rounded-2xl px-2',
							isSelected ? 'bg-accent' : 'hover:bg-fill active:bg-default',
						)}
					>
						<Icon as={option.icon} size={18} tone={tone} />
						<Text variant="label" tone={tone} className="text-sm">
							{option.label}
						</Text>
					</Choice>
				);
			})}
		</View>
	);
}
