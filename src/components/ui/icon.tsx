import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import type { Tone } from '@/providers/palette-provider';

interface Props {
	readonly as: LucideIcon;
	readonly size?: number;
	readonly tone?: Tone;
}

export function Icon({ as: Glyph, size = 20, tone = 'ink' }: Props): ReactNode {
	const palette = usePalette();
	return (
		<View aria-hidden>
			<Glyph size={size} color={palette[tone]} strokeWidth={size > 28 ? 1.25 : 1.75} />
		</View>
	);
}
