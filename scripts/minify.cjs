const remap = require('@jridgewell/remapping');
const { minify } = require('@swc/core');

/** Metro's minifier. SWC does the work of Terser, the default, in a fraction of its time. */
module.exports = async ({ code, map, reserved }) => {
	const small = await minify(code, {
		module: false,
		mangle: { reserved },
		// These are the libraries' licence notices.
		format: { asciiOnly: true, comments: 'some' },
		sourceMap: true,
		inlineSourcesContent: false,
	});
	// SWC can join the two maps itself, but leaves the result in an order that Metro refuses.
	return { code: small.code, map: remap([small.map, map], () => null, true) };
};
