import { noop } from 'es-toolkit';

import type { Images } from '@/ports/images';

/** Picks nothing until a test replaces `pick`. `links` holds the addresses not yet released. */
export function createImages(): Images & { links: Set<string> } {
	const links = new Set<string>();
	return {
		links,
		pick: async () => [],
		recover: async () => [],
		onOffer: () => noop,
		link() {
			const uri = `blob:${crypto.randomUUID()}`;
			links.add(uri);
			return { uri, release: () => links.delete(uri) };
		},
		openSettings: null,
	};
}
