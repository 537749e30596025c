import { useWindowDimensions } from 'react-native';

/** The same width as the `md:` class prefix. */
const WIDE = 768;

export function useIsWide(): boolean {
	return useWindowDimensions().width >= WIDE;
}
