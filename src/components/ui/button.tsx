import { Button as HeroButton } from 'heroui-native/button';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/hooks/use-palette';

/** Something that the writer can do, for parts that draw their own button. */
export interface Action {
	readonly label: string;
	readonly onPress: () => void;
}

interface Props extends Action {
	readonly variant?: 'primary' | 'tertiary' | 'danger';
	readonly isDisabled?: boolean;
	readonly isBusy?: boolean;
	readonly className?: string;
	readonly labelClassName?: string;
}

export function Button({
	label,
	onPress,
	variant = 'primary',
	isDisabled = false,
	isBusy = false,
	className,
	labelClassName,
}: Props): ReactNode {
	const palette = usePalette();
	const isFilled = variant !== 'tertiary';
	return (
		<HeroButton
			variant={variant}
			isDisabled={isDisabled || isBusy}
			aria-busy={isBusy}
			onPress={() => onPress()}
			className={cn('h-auto min-h-12 px-6 py-2', className)}
		>
			{isBusy && (
				<ActivityIndicator aria-hidden color={isFilled ? palette.inverse : palette.ink} />
			)}
			<HeroButton.Label className={cn('shrink text-center', labelClassName)}>
				{label}
			</HeroButton.Label>
		</HeroButton>
	);
}
