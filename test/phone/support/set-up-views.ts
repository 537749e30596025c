import 'react-native-gesture-handler/jestSetup';

// React captures a stack for every element, which is slow at the 100 frames that Jest asks for.
Error.stackTraceLimit = 15;

jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest'),
);
jest.mock(
	'react-native-safe-area-context',
	() => require('react-native-safe-area-context/jest/mock').default,
);

// With no stylesheet, the design tokens have no values.
jest.mock('uniwind', () => ({
	...jest.requireActual('uniwind'),
	useCSSVariable: (names: string | string[]) =>
		Array.isArray(names) ? names.map(() => '#808080') : '#808080',
}));

// FlashList draws only what it has measured. Its own jestSetup does this too, but also replaces
// FlashList with an export that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
	...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
