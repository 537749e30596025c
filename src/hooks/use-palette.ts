import { type Palette, PaletteContext } from '@/providers/palette-provider';

import { useProvided } from './use-provided';

export function usePalette(): Palette {
	return useProvided(PaletteContext);
}
