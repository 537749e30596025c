import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

export const textStyles = tv({
	variants: {
		variant: {
			display: 'font-display text-5xl leading-tight',
			title: 'font-display text-3xl leading-tight',
			heading: 'font-display text-xl leading-snug',
			prose: 'font-prose text-[1.0625rem] leading-[1.875rem]',
			excerpt: 'font-prose text-sm leading-[1.5rem]',
			body: 'font-normal text-base',
			label: 'font-medium text-base',
			detail: 'font-normal text-sm',
			caption: 'font-normal text-xs',
			capitals: 'font-medium text-xs uppercase tracking-[1.6px]',
		},
		tone: {
			ink: 'text-foreground',
			muted: 'text-muted',
			inverse: 'text-accent-foreground',
			success: 'text-success',
			warning: 'text-warning',
			danger: 'text-danger',
		},
	},
	defaultVariants: { variant: 'body', tone: 'ink' },
});

/** Titles are large already, and at twice the size a phone would break them in mid-word. */
const MOST_GROWTH: Partial<Record<string, number>> = { display: 1.2, title: 1.5 };

type Props = Readonly<TextProps & VariantProps<typeof textStyles>>;

export function Text({ variant, tone, className, ...props }: Props): ReactNode {
	return (
		<NativeText
			maxFontSizeMultiplier={variant && MOST_GROWTH[variant]}
			className={textStyles({ variant, tone, className })}
			{...props}
		/>
	);
}
