import { noop } from 'es-toolkit';
import { type AppStateStatus, DeviceEventEmitter, Linking, NativeModules } from 'react-native';

// Jest's preset replaces the JavaScript of these two as well, with listeners that hear nothing.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.mocked(Linking.addEventListener).mockImplementation((event, listener) =>
	DeviceEventEmitter.addListener(event, listener),
);

NativeModules.AppState = {
	getConstants: () => ({ initialAppState: 'active' }),
	getCurrentAppState: noop,
	addListener: noop,
	removeListeners: noop,
};

export const enterState = (state: AppStateStatus) =>
	DeviceEventEmitter.emit('appStateDidChange', { app_state: state });

export const openLink = (url: string) => DeviceEventEmitter.emit('url', { url });
