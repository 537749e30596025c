import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { Action } from './button';

interface Props extends Action, PropsWithChildren {
	readonly isSelected: boolean;
	readonly className: string;
}

/** One of several options. A toggle button, since a browser's Space key presses no other role here. */
export function Choice({ label, isSelected, onPress, className, children }: Props): ReactNode {
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-pressed={isSelected}
			accessibilityState={{ selected: isSelected }}
			onPress={() => onPress()}
			className={className}
		>
			{children}
		</Pressable>
	);
}
