import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { Action } from './button';

interface Props extends Action, PropsWithChildren {
	readonly isSelected: boolean;
	/** A sentence among the children, for a screen reader to add to the label. */
	readonly description?: { readonly id: string; readonly text: string };
	readonly className: string;
}

/** One of several options. A toggle button, since a browser's Space key presses no other role here. */
export function Choice({
	label,
	isSelected,
	onPress,
	description,
	className,
	children,
}: Props): ReactNode {
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-describedby={description?.id}
			accessibilityHint={description?.text}
			aria-pressed={isSelected}
			accessibilityState={{ selected: isSelected }}
			onPress={() => onPress()}
			className={className}
		>
			{children}
		</Pressable>
	);
}
