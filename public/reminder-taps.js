// Part of the service worker: passes a tap on a reminder to the tab that was last in front.
globalThis.addEventListener('notificationclick', (event) => {
	event.notification.close();
	event.waitUntil(
		globalThis.clients.matchAll({ type: 'window' }).then(async ([open]) => {
			const tab = await (open ? open.focus() : globalThis.clients.openWindow('/'));
			tab?.postMessage('reminder-tapped');
		}),
	);
});
