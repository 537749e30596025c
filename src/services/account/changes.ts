import { createNanoEvents } from 'nanoevents';

import type { Cancel } from '@/ports/cancel';
import type { Tabs } from '@/ports/tabs';

/** `edit` is the writer's own change in this tab, and `gate` a journal locking or unlocking in it. */
export type ChangeSource = 'edit' | 'sync' | 'gate' | 'other-tab';

/** Says that what the services read may have changed. */
export interface Changes {
	emit(source: Exclude<ChangeSource, 'other-tab'>): void;
	subscribe(listener: (source: ChangeSource) => void): Cancel;
}

export function createChanges(tabs: Tabs, userId: string): Changes {
	const topic = `changes.${userId}`;
	const events = createNanoEvents<{ change: (source: ChangeSource) => void }>();
	return {
		emit(source) {
			events.emit('change', source);
			if (source !== 'gate') tabs.announce(topic);
		},
		subscribe(listener) {
			const stopOwn = events.on('change', listener);
			const stopOthers = tabs.onAnnounce(topic, () => listener('other-tab'));
			return () => {
				stopOwn();
				stopOthers();
			};
		},
	};
}
