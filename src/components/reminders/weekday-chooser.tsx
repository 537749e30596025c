import { xor } from 'es-toolkit';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Choice } from '@/components/ui/choice';
import { FieldMessage } from '@/components/ui/field-message';
import { Text } from '@/components/ui/text';

import { WEEKDAYS } from './weekdays';

interface Props {
	readonly value: readonly number[];
	readonly error: string | undefined;
	readonly onChange: (days: number[]) => void;
}

export function WeekdayChooser({ value, error, onChange }: Props): ReactNode {
	return (
		<View role="group" aria-label="Days" className="gap-2">
			<Text aria-hidden variant="label" className="text-sm">
				Days
			</Text>
			<View className="flex-row flex-wrap gap-1">
				{WEEKDAYS.map(({ name, short, day }) => {
					const isSelected = value.includes(day);
					return (
						<Choice
							key={day}
							label={name}
							isSelected={isSelected}
							onPress={() => onChange(xor(value, [day]))}
							className={cn(
								'min-h-11 min-w-11 items-center justify-center rounded-full px-1 hover:opacity-85 active:opacity-60',
								isSelected ? 'bg-accent' : 'bg-default',
							)}
						>
							<Text
								variant="label"
								tone={isSelected ? 'inverse' : 'ink'}
								className="text-xs"
							>
								{short}
							</Text>
						</Choice>
					);
				})}
			</View>
			<FieldMessage error={error} />
		</View>
	);
}
