import { cn } from 'heroui-native/utils';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

interface Props {
	readonly name: string;
	/** What is chosen, in words. */
	readonly chosen: string | undefined;
	readonly onChange: (value: string | undefined) => void;
	/** Fills the sheet that the chip opens. */
	readonly children: (choose: (value: string) => void) => ReactNode;
}

export function FilterChip({ name, chosen, onChange, children }: Props): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	const isSet = chosen !== undefined;
	function open(): void {
		Keyboard.dismiss();
		setIsOpen(true);
	}
	function choose(value?: string): void {
		setIsOpen(false);
		onChange(value);
	}
	return (
		<>
			<Pressable
				role="button"
				onPress={open}
				className="min-h-11 max-w-full justify-center rounded-full hover:opacity-75 active:opacity-50 web:-outline-offset-2"
			>
				<View
					className={cn(
						'flex-row items-center gap-0.5 rounded-full py-2 pr-1.5 pl-3',
						isSet ? 'bg-accent' : 'bg-default',
					)}
				>
					<Text
						variant="label"
						tone={isSet ? 'inverse' : 'ink'}
						numberOfLines={1}
						className="shrink text-sm"
					>
						{isSet ? `${name}: ${chosen}` : name}
					</Text>
					<Icon as={ChevronDown} size={14} tone={isSet ? 'inverse' : 'muted'} />
				</View>
			</Pressable>
			{isOpen && (
				<Sheet title={name} onClose={() => setIsOpen(false)}>
					{isSet && <Button label="Remove filter" variant="tertiary" onPress={choose} />}
					{children(choose)}
				</Sheet>
			)}
		</>
	);
}
