module.exports = {
	presets: ['babel-preset-expo'],
	// Drizzle's migrations import their .sql files as text.
	plugins: [
		[
			'inline-import',
			{ extensions: ['.sql'], cacheKey: require('./scripts/migrations-hash.cjs') },
		],
	],
};
