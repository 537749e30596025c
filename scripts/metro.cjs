const path = require('node:path');

const { escapeRegExp } = require('es-toolkit');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const REPOSITORY = path.dirname(__dirname);
const OUTPUT_FOLDERS = ['dist', '.data', 'test-results'].map(
	(folder) => new RegExp(`^${escapeRegExp(path.join(REPOSITORY, folder, path.sep))}`),
);

/** Metro's set-up for both entry points. Run Expo from the repository, where uniwind looks. */
exports.createMetroConfig = (projectRoot) => {
	const config = getDefaultConfig(projectRoot);
	config.cacheVersion = require('./migrations-hash.cjs');
	config.watchFolders = [REPOSITORY];
	config.resolver.blockList = [config.resolver.blockList, OUTPUT_FOLDERS].flat();
	config.resolver.sourceExts.push('sql');
	config.resolver.assetExts.push('wasm');
	config.transformer.minifierPath = require.resolve('./minify.cjs');
	// In a browser a module runs at its first use, so a start pays only for the screen it shows.
	config.transformer.getTransformOptions = async (_entries, { platform }) => ({
		transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
	});
	return withUniwindConfig(config, { cssEntryFile: './src/global.css' });
};
