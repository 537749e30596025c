import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface Props extends PropsWithChildren {
	readonly title?: string;
}

export function RowGroup({ title, children }: Props): ReactNode {
	return (
		<View className="gap-2">
			{title !== undefined && (
				<Text
					role="heading"
					aria-level={2}
					variant="capitals"
					tone="muted"
					className="px-1"
				>
					{title}
				</Text>
			)}
			<View className="rounded-card bg-surface p-1 shadow-surface">
				{Children.toArray(children)
					.filter(isValidElement)
					.map((row, index) => (
						<Fragment key={row.key}>
							{index > 0 && <View className="mr-3 ml-12 h-px bg-border" />}
							{row}
						</Fragment>
					))}
			</View>
		</View>
	);
}
