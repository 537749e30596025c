import type { NativeStackNavigationOptions } from 'expo-router';
import { Platform } from 'react-native';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
	headerShown: false,
	// A browser would drop the layout of the screen beneath, and a virtual list its place with it.
	// Under a transparent screen it keeps both, and `Page` hides it.
	presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};
