import type { ComponentProps, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { type Text, textStyles } from '@/components/ui/text';
import { usePalette } from '@/hooks/use-palette';

interface Props extends Readonly<TextInputProps> {
	readonly variant: ComponentProps<typeof Text>['variant'];
	readonly ref?: Ref<TextInput>;
}

/** Text written straight on the page. With `multiline` it grows, and the page does the scrolling. */
export function BareInput({ variant, className, ...props }: Props): ReactNode {
	const { ink, muted } = usePalette();
	return (
		<TextInput
			autoComplete="off"
			scrollEnabled={false}
			placeholderTextColor={muted}
			cursorColor={ink}
			textAlignVertical={props.multiline ? 'top' : 'center'}
			className={textStyles({
				variant,
				className: [
					'p-0 web:outline-none',
					props.multiline && 'web:field-sizing-content web:resize-none',
					className,
				],
			})}
			{...props}
		/>
	);
}
