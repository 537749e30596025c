import { useThemeColor } from 'heroui-native/hooks';
import { createContext, type PropsWithChildren, type ReactNode, useMemo } from 'react';

export type Tone = 'ink' | 'muted' | 'inverse' | 'success' | 'warning' | 'danger';
export type Palette = Readonly<Record<Tone | 'canvas', string>>;

export const PaletteContext = createContext<Palette | null>(null);

/** Reads the tokens once for all that can't take a class: in a browser each read forces a restyle. */
export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
	const [ink, muted, inverse, success, warning, danger, canvas] = useThemeColor([
		'foreground',
		'muted',
		'accent-foreground',
		'success',
		'warning',
		'danger',
		'background',
	]);
	const palette = useMemo(
		() => ({ ink, muted, inverse, success, warning, danger, canvas }),
		[ink, muted, inverse, success, warning, danger, canvas],
	);
	return <PaletteContext value={palette}>{children}</PaletteContext>;
}
