const upstream = require(require('../../metro.config.cjs').transformerPath);

const SCRIPT = /\.[cm]?[jt]sx?$/;
/** All that Babel and Metro replace with the platform's name. */
const ASKS_FOR_PLATFORM = /Platform|EXPO_OS/;

const compiledForBoth = new Map();

/** Metro compiles each file for iOS and again for Android, though nearly all come out the same. */
exports.transform = async (config, root, path, data, options) => {
	const compile = () => upstream.transform(config, root, path, data, options);
	if (!SCRIPT.test(path) || ASKS_FOR_PLATFORM.test(data)) return compile();
	const key = path + JSON.stringify({ ...options, platform: null });
	if (!compiledForBoth.has(key)) compiledForBoth.set(key, compile());
	return structuredClone(await compiledForBoth.get(key));
};
