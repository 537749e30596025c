import { cn } from 'heroui-native/utils';
import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends Readonly<ViewProps> {
	/** Room for a grid, instead of a reading measure of about 70 characters. */
	readonly isBroad?: boolean;
	readonly ref?: Ref<View>;
}

export function Column({ isBroad = false, className, ...props }: Props): ReactNode {
	return (
		<View
			className={cn(
				'w-full self-center px-5',
				isBroad ? 'max-w-270 md:px-12' : 'max-w-[42.5rem]',
				className,
			)}
			{...props}
		/>
	);
}
