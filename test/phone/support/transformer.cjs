const { readFileSync } = require('node:fs');

const babelJest = require('babel-jest');
const esbuild = require('esbuild');

const OWN_SOURCE = readFileSync(__filename, 'utf8');

/** Both platforms run in one process, and a file that doesn't ask which is compiled for both at once. */
const compiledForBoth = new Map();

/** Only Babel strips Flow, and marks the worklets that other libraries hand to Reanimated. */
function needsBabel(source, path) {
	if (!path.includes('node_modules') || source.includes('@flow')) return true;
	const animates = /from ['"]react-native-reanimated['"]/.test(source);
	return animates || /@react-native|react-native[\\/](?!Libraries[\\/]Renderer)/.test(path);
}

/** Babel takes a minute for each platform's libraries, so esbuild compiles those that it can. */
exports.createTransformer = ({ platform }) => {
	const babel = babelJest.createTransformer({
		caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
		plugins: [require.resolve('./require-context.cjs')],
	});

	function compile(source, path, options) {
		if (needsBabel(source, path)) return babel.process(source, path, options);
		return esbuild.transformSync(source, {
			loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
			format: 'cjs',
			jsx: 'automatic',
			supported: { 'dynamic-import': false },
			define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
			tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
		});
	}

	return {
		getCacheKey: (source, path, options) =>
			babel.getCacheKey(source + OWN_SOURCE + esbuild.version, path, options),
		process(source, path, options) {
			if (source.includes('EXPO_OS')) return compile(source, path, options);
			const key = path + source;
			if (!compiledForBoth.has(key)) compiledForBoth.set(key, compile(source, path, options));
			return compiledForBoth.get(key);
		},
	};
};
