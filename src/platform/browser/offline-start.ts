function register(): void {
	navigator.serviceWorker.register('/sw.js').catch((error: unknown) => {
		console.warn(
			'Clasp could not be saved for offline use, and will try again next time',
			error,
		);
	});
}

/** Installs the service worker that `npm run build` makes, so the app starts with no network. */
export function enableOfflineStart(): void {
	// Some private windows have no service workers.
	if (!('serviceWorker' in navigator)) return;
	// It downloads the whole app, so the first screen's files go first.
	window.addEventListener('load', () => void document.fonts.ready.then(register));
}
