import {
	act,
	configure,
	fireEventAsync,
	renderAsync,
	screen,
	userEvent,
} from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';
import { type AppStateStatus, DeviceEventEmitter } from 'react-native';

import { createPorts } from '@/platform';
import { type Server, UnreachableError } from '@/ports/server';
import { Root } from '@/root';

import { createMemoryServer } from '../../support/memory-server';
import { enterState } from './native/app-state';
import { connection } from './native/network';

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
	// Sync, autosave and queries run on real timers, so they also render between a walk's steps.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export const EMAIL = 'writer@example.com';

/** The same calls, each of which fails while the phone is offline. */
function gate<Api extends object>(api: Api) {
	return mapValues(api, (call) => async (...args: unknown[]) => {
		if (!connection.isConnected) throw new UnreachableError('The phone is offline');
		return call(...args);
	}) as Api;
}

/** The real app on the real phone adapters, talking to a server in memory. `ports` replaces some. */
export function createPhone({ cloud = createMemoryServer(), ports = {} } = {}) {
	const server: Server = {
		auth: gate(cloud.server.auth),
		connect: (credentials) => mapValues(cloud.server.connect(credentials), gate),
	};

	const user = userEvent.setup();
	const press = async (name: string | RegExp) =>
		user.press((await screen.findAllByRole('button', { name }))[0]);
	const fill = async (label: string, text: string) =>
		fireEventAsync.changeText(await screen.findByLabelText(label), text);

	return {
		cloud,
		press,
		fill,
		async launch() {
			await renderAsync(
				<Root ports={{ ...createPorts('https://clasp.test'), server, ...ports }} />,
			);
			await screen.findAllByRole('button');
		},
		quit: () => screen.unmountAsync(),
		async signIn(email = EMAIL) {
			await fill('Email', email);
			await press('Send code');
			await screen.findByLabelText('Code');
			await fill('Code', cloud.lastCode(email));
			await screen.findAllByRole('button', { name: 'New journal' });
		},
		pressAndroidBack: () => act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
		moveTo: (state: AppStateStatus) => act(async () => enterState(state)),
		setOnline: (isConnected: boolean) => act(async () => connection.set(isConnected)),
	};
}
