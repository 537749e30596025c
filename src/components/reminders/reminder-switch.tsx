import { cn } from 'heroui-native/utils';
import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';

interface Props {
	readonly label: string;
	readonly isOn: boolean;
	readonly onChange: (isOn: boolean) => void;
}

export function ReminderSwitch({ label, isOn, onChange }: Props): ReactNode {
	// React Native for Web lets Space press only buttons.
	function onKeyDown(event: KeyboardEvent): void {
		if (event.key !== ' ') return;
		event.preventDefault();
		onChange(!isOn);
	}
	return (
		<Pressable
			role="switch"
			aria-label={label}
			aria-checked={isOn}
			onPress={() => onChange(!isOn)}
			className="min-h-11 justify-center rounded-full px-3 active:opacity-70"
			{...Platform.select<object>({ web: { onKeyDown } })}
		>
			<View
				className={cn(
					'w-12 rounded-full border p-0.75',
					isOn ? 'items-end border-accent bg-accent' : 'border-field-border bg-default',
				)}
			>
				<View
					className={cn(
						'size-5 rounded-full',
						isOn ? 'bg-accent-foreground' : 'bg-muted',
					)}
				/>
			</View>
		</Pressable>
	);
}
