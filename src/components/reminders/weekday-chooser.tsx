import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldMessage } from '@/components/ui/field-message';
import { Pill } from '@/components/ui/pill';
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
			<View className="flex-row flex-wrap gap-1 xs:justify-between xs:gap-x-0">
				{WEEKDAYS.map(({ name, short, day }) => (
					<Pill
						key={day}
						label={name}
						short={short}
						isSelected={value.includes(day)}
						onPress={() => onChange(xor(value, [day]))}
					/>
				))}
			</View>
			<FieldMessage error={error} />
		</View>
	);
}
