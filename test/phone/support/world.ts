import { Platform } from 'react-native';

import { samples } from '../../ports/support/samples';
import type { World } from '../../ports/support/world';
import { enterState } from './native/app-state';
import { picker } from './native/image-picker';
import { connection } from './native/network';
import { notificationCentre } from './native/notifications';
import { sensor } from './native/secure-store';

export const phoneWorld: Omit<World, 'peer' | 'openTab'> = {
	deviceName: Platform.OS === 'ios' ? /^iPhone$/ : /^Pixel 9$/,
	samples,
	async pass(milliseconds) {
		const from = Date.now();
		jest.advanceTimersByTime(milliseconds);
		await notificationCentre.deliverSince(from);
	},
	setOnline: async (isOnline) => connection.set(isOnline),
	async moveTo(phase) {
		if (Platform.OS === 'ios') enterState('inactive');
		enterState(phase);
	},
	answerPrompt: async (answer) => void (notificationCentre.answer = answer),
	tray: async () => notificationCentre.shown.map(({ content }) => content.body),
	tapNotification: async () => notificationCentre.tap(notificationCentre.shown.shift()),
	async choose(chosen) {
		picker.chosen = await Promise.all(
			chosen.map(async (name) => [name, await samples.read(name)]),
		);
	},
	blockCamera: async (problem) => void (picker.cameraProblem = problem),
	load: async (uri) =>
		new Uint8Array(Buffer.from(uri.split('data:image/jpeg;base64,')[1], 'base64')),
	showFace: async (whose) => void (sensor.recognises = whose === 'writer'),
	enrolFace: async () => sensor.enrolFace(),
};
