import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { type Action, Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface Props extends PropsWithChildren {
	readonly icon: LucideIcon;
	readonly title: string;
	readonly detail?: string;
	readonly action?: Action;
}

/** Stands where content would be, when there is none or it failed, and says what to do next. */
export function Signpost({ icon, title, detail, action, children }: Props): ReactNode {
	return (
		<View className="grow items-center justify-center gap-2 px-5 pt-8 pb-20">
			<View className="mb-4 size-24 items-center justify-center rounded-full bg-default">
				<Icon as={icon} size={40} tone="muted" />
			</View>
			<Text variant="heading" className="max-w-80 text-center xs:text-2xl">
				{title}
			</Text>
			{detail !== undefined && (
				<Text tone="muted" className="max-w-80 text-center web:text-balance">
					{detail}
				</Text>
			)}
			{action && <Button {...action} className="mt-4" />}
			{children}
		</View>
	);
}
