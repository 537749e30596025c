import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { Action } from './button';
import { Icon } from './icon';

export function AddButton({ label, onPress }: Action): ReactNode {
	return (
		<Pressable
			role="button"
			aria-label={label}
			onPress={() => onPress()}
			className="size-15 items-center justify-center rounded-full bg-accent shadow-overlay hover:opacity-90 active:scale-95"
		>
			<Icon as={Plus} size={26} tone="inverse" />
		</Pressable>
	);
}
