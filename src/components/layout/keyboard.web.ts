// A browser makes room for its own keyboard, so there the library would only add to the bundle.
export { Fragment as KeyboardProvider } from 'react';
export {
	View as KeyboardAvoidingView,
	ScrollView as KeyboardAwareScrollView,
	View as KeyboardStickyView,
} from 'react-native';
