import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Action } from '@/components/ui/button';

interface MarkProps {
	readonly icon: LucideIcon;
	readonly isLarge?: boolean;
}

/** White on a dark disc, which shows on any photo and in either theme. */
export function ScrimMark({ icon: Glyph, isLarge = false }: MarkProps): ReactNode {
	return (
		<View
			aria-hidden
			className={cn(
				'items-center justify-center rounded-full bg-scrim',
				isLarge ? 'size-11' : 'size-6.5',
			)}
		>
			<Glyph size={isLarge ? 22 : 15} color="white" />
		</View>
	);
}

interface Props extends Action, MarkProps {
	readonly className?: string;
	readonly isDisabled?: boolean;
}

export function ScrimButton({ label, onPress, className, isDisabled, ...mark }: Props): ReactNode {
	return (
		<Pressable
			role="button"
			aria-label={label}
			disabled={isDisabled}
			onPress={() => onPress()}
			className={cn(
				'size-11 items-center justify-center rounded-full hover:opacity-80 active:opacity-60 web:-outline-offset-2 web:outline-white',
				isDisabled && 'opacity-35',
				className,
			)}
		>
			<ScrimMark {...mark} />
		</Pressable>
	);
}
