const config = require('../../metro.config.cjs');

/** The app's own set-up, for exporting both phones in one go. */
module.exports = {
	...config,
	// With one worker, both platforms are compiled in one process.
	maxWorkers: 1,
	transformerPath: require.resolve('./shared-transformer.cjs'),
};
