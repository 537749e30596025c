const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Both libraries ask for their resolver, and Jest takes only one.
module.exports = (request, options) =>
	resolveWorklets(request, {
		...options,
		defaultResolver: (_, { extensions }) =>
			resolveReactNative(request, { ...options, extensions }),
	});
