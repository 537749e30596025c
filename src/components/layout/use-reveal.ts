import { noop } from 'es-toolkit';
import { createContext, type RefObject, use, useEffect, useRef } from 'react';
import type { View } from 'react-native';

export const RevealContext = createContext<(part: View) => void>(noop);

/** Scrolls the page to the part that gets the ref, whenever `cue` changes to something true. */
export function useReveal(cue: unknown): RefObject<View | null> {
	const reveal = use(RevealContext);
	const part = useRef<View>(null);
	useEffect(() => {
		if (cue && part.current) reveal(part.current);
	}, [cue, reveal]);
	return part;
}
