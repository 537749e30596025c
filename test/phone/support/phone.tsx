import {
	act,
	configure,
	fireEventAsync,
	renderAsync,
	screen,
	userEvent,
} from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';

import { createPorts } from '@/platform';
import { type Server, UnreachableError } from '@/ports/server';
import { Root } from '@/root';

import { createMemoryServer } from '../../support/memory-server';
import { ExpoNetwork } from './native/network';

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
	// Sync, autosave and queries run on real timers, so they also render between a walk's steps.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export const EMAIL = 'writer@example.com';

/** The same calls, each of which fails unless `isOnline()`. */
function gate<Api extends object>(api: Api, isOnline: () => boolean) {
	return mapValues(api, (call) => async (...args: unknown[]) => {
		if (!isOnline()) throw new UnreachableError('The phone is offline');
		return call(...args);
	}) as Api;
}

/** The real app on the real phone adapters, talking to a server in memory. `ports` replaces some. */
export function createPhone({ cloud = createMemoryServer(), ports = {} } = {}) {
	let isOnline = true;
	const server: Server = {
		auth: gate(cloud.server.auth, () => isOnline),
		connect: (credentials) =>
			mapValues(cloud.server.connect(credentials), (api) => gate(api, () => isOnline)),
	};

	const appState = createNanoEvents();
	jest.mocked(AppState.addEventListener).mockImplementation((event, listener) => ({
		remove: appState.on(event, listener),
	}));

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
		moveTo: (state: AppStateStatus) => act(async () => appState.emit('change', state)),
		async setOnline(isConnected: boolean) {
			isOnline = isConnected;
			await act(async () => ExpoNetwork.emit('onNetworkStateChanged', { isConnected }));
		},
	};
}
