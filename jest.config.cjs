// The zone that the port suites expect. A test can't set it from inside Jest's sandbox.
process.env.TZ = 'America/St_Johns';

/** Packages that ship as ES modules or source, which Metro would compile. */
const UNCOMPILED = [
	'@?react-native',
	'@?expo',
	'@scure',
	'@shopify',
	'axios',
	'chai',
	'heroui-native',
	'lucide-react-native',
	'nanoevents',
	'standard-navigation',
	'uniwind',
];

function project(platform) {
	// Watch plugins belong to a whole run, and Jest warns of them in a project.
	const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
	const compile = ['<rootDir>/test/phone/support/transformer.cjs', { platform }];
	return {
		...preset,
		roots: ['<rootDir>/test/phone'],
		testMatch: ['**/*.test.ts?(x)'],
		resolver: '<rootDir>/test/phone/support/resolver.cjs',
		moduleNameMapper: {
			'\\.css$': '<rootDir>/test/phone/support/no-styles.cjs',
			'^@/(.*)$': '<rootDir>/src/$1',
			...preset.moduleNameMapper,
		},
		transform: { ...preset.transform, '\\.[jt]sx?$': compile, '\\.mjs$': compile },
		transformIgnorePatterns: [
			`/node_modules/(?!${UNCOMPILED.join('|')})`,
			...preset.transformIgnorePatterns.slice(1),
		],
		setupFilesAfterEnv: [
			'<rootDir>/test/phone/support/set-up-modules.ts',
			'<rootDir>/test/phone/support/set-up-views.ts',
		],
	};
}

module.exports = {
	projects: ['ios', 'android'].map(project),
	testTimeout: 180_000,
	// Each further worker would load and warm up Babel all over again.
	maxWorkers: 1,
};
