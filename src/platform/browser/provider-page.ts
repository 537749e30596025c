/** The whole page goes, because a popup loses its opener under Cross-Origin-Opener-Policy. */
export function openProviderPage(url: string): Promise<null> {
	window.location.assign(url);
	return Promise.resolve(null);
}
