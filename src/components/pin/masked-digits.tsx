import { cn } from 'heroui-native/utils';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type TextInput, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { NEVER_SAVED } from '@/components/ui/secret-field';

interface Props {
	readonly digits: string;
	readonly places: number;
	readonly isInvalid: boolean;
	readonly onChange: (text: string) => void;
	readonly onSubmit: () => void;
}

/** A dot for each digit, over a field that takes a hardware keyboard and never raises a soft one. */
export function MaskedDigits({ digits, places, isInvalid, onChange, onSubmit }: Props): ReactNode {
	const field = useRef<TextInput>(null);

	// Wherever a click or an opening sheet has left the focus, a typed digit belongs here.
	const onKey = useEffectEvent((event: KeyboardEvent) => {
		const { key, ctrlKey, metaKey, altKey } = event;
		if (!/^(\d|Backspace)$/.test(key) || ctrlKey || metaKey || altKey) return;
		event.preventDefault();
		onChange(key === 'Backspace' ? digits.slice(0, -1) : digits + key);
		field.current?.focus();
	});
	useEffect(() => {
		if (Platform.OS !== 'web') return undefined;
		const claim = (event: KeyboardEvent): void => onKey(event);
		document.addEventListener('keydown', claim, true);
		return (): void => document.removeEventListener('keydown', claim, true);
	}, []);

	return (
		<CodeField
			{...NEVER_SAVED}
			ref={field}
			aria-label="PIN"
			aria-invalid={isInvalid}
			autoFocus
			secureTextEntry
			inputMode="none"
			cellCount={places}
			maxLength={undefined}
			value={digits}
			onChangeText={onChange}
			blurOnSubmit={false}
			onSubmitEditing={onSubmit}
			rootStyle={{ gap: 16, minHeight: 44, alignItems: 'center' }}
			textInputStyle={{ fontSize: 16, color: 'transparent', outlineColor: 'transparent' }}
			renderCell={({ index, symbol }) => (
				<View
					key={index}
					className={cn(
						'size-3.5 rounded-full border-[1.5px]',
						symbol ? 'border-accent bg-accent' : 'border-muted',
						isInvalid && 'border-danger',
					)}
				/>
			)}
		/>
	);
}
