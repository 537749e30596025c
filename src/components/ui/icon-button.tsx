import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { usePalette } from '@/hooks/use-palette';

import type { Action } from './button';
import { Icon } from './icon';

interface Props extends Action {
	readonly icon: LucideIcon;
	readonly isBusy?: boolean;
	readonly isExpanded?: boolean;
}

export function IconButton({ icon, label, onPress, isBusy = false, isExpanded }: Props): ReactNode {
	const { muted } = usePalette();
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={isBusy}
			aria-expanded={isExpanded}
			onPress={() => onPress()}
			className="size-11 items-center justify-center rounded-full hover:bg-fill active:bg-default"
		>
			{isBusy ? (
				<ActivityIndicator aria-hidden color={muted} />
			) : (
				<Icon as={icon} size={22} />
			)}
		</Pressable>
	);
}
