import { createNanoEvents } from 'nanoevents';

import type { Tabs } from '@/ports/tabs';

export function createTabs(): Tabs {
	const topics = createNanoEvents<Record<string, () => void>>();
	const channel = new BroadcastChannel('clasp');
	channel.addEventListener('message', (event: MessageEvent<string>) => topics.emit(event.data));

	return {
		exclusively: async (name, work) => navigator.locks.request(`clasp:${name}`, () => work()),
		announce: (topic) => channel.postMessage(topic),
		onAnnounce: (topic, listener) => topics.on(topic, listener),
	};
}
