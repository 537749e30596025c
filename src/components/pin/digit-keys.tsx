import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { Action } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { feelKey } from '@/hooks/haptics';

/** Below this height, full-size keys would push the last row off the screen. */
const TALL = 720;

export interface KeyAction extends Action {
	readonly icon?: LucideIcon;
	readonly isDisabled?: boolean;
	/** Fills it, as the key to press next. */
	readonly isNext?: boolean;
}

function Key({ label, onPress, icon, isDisabled = false, isNext = false }: KeyAction): ReactNode {
	const isTall = useWindowDimensions().height >= TALL;
	return (
		<View className="w-[33.33%] items-center">
			<Pressable
				role="button"
				aria-label={label}
				disabled={isDisabled}
				onPress={() => {
					feelKey();
					onPress();
				}}
				className={cn(
					'items-center justify-center rounded-full select-none active:scale-95 active:bg-separator web:transition',
					isTall ? 'size-19' : 'size-14',
					icon ? 'hover:bg-fill' : 'bg-default',
					isNext && 'bg-accent hover:bg-accent hover:opacity-90',
					isDisabled && 'opacity-40',
				)}
			>
				{icon ? (
					<Icon as={icon} size={26} tone={isNext ? 'inverse' : 'ink'} />
				) : (
					<Text variant="title" maxFontSizeMultiplier={1.4}>
						{label}
					</Text>
				)}
			</Pressable>
		</View>
	);
}

interface Props {
	readonly digits: string;
	readonly onChange: (digits: string) => void;
	readonly isDisabled: boolean;
	/** The last key, right of the zero. */
	readonly extra?: KeyAction;
}

export function DigitKeys({ digits, onChange, isDisabled, extra }: Props): ReactNode {
	const keyFor = (label: string): KeyAction => ({
		label,
		onPress: () => onChange(digits + label),
	});
	const erase = {
		label: 'Erase',
		icon: Delete,
		onPress: (): void => onChange(digits.slice(0, -1)),
	};
	const keys: KeyAction[] = [...Array.from('123456789', keyFor), erase, keyFor('0')];
	return (
		<View className="w-full max-w-74 flex-row flex-wrap gap-y-3">
			{keys.concat(extra ?? []).map((key) => (
				<Key key={key.label} {...key} isDisabled={isDisabled || key.isDisabled} />
			))}
		</View>
	);
}
