import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const PRODUCT = ['index.tsx', 'src', 'contract/src', 'server/src'];
const SOURCE = ['index.tsx', '{src,contract/src,server/src,dev,scripts,bench}/**/*.{ts,tsx}'];

/** Each may import only those after it. */
const LAYERS = ['app', 'components', 'hooks', 'providers', 'services', 'db', 'ports'].map(
	(layer) => `src/${layer}`,
);

const ZONES = [
	...LAYERS.slice(1).map((target, index) => ({
		target,
		from: LAYERS.slice(0, index + 1),
		message: `Imports run one way: ${LAYERS.join(' → ')}.`,
	})),
	{
		target: [...LAYERS, 'src/root.tsx'],
		from: 'src/platform',
		message: 'Only entry points import adapters.',
	},
	{ target: 'src/platform', from: LAYERS.slice(0, -1), message: 'Adapters know only the ports.' },
	{ target: ['contract', 'server'], from: 'src', message: 'Share it through the contract.' },
	{ target: ['contract', 'src'], from: 'server', message: 'Share it through the contract.' },
	{
		target: PRODUCT,
		from: ['dev', 'test', 'scripts', 'bench'],
		message: 'The product ships without it.',
	},
];

export default defineConfig(
	globalIgnores([
		'**/dist',
		'**/.expo',
		'**/drizzle',
		'.data',
		'android',
		'ios',
		'test-results',
		'playwright-report',
		'**/uniwind-types.d.ts',
		'**/expo-env.d.ts',
	]),
	{
		extends: [js.configs.recommended, tseslint.configs.recommended],
		plugins: { 'import-x': importX },
		languageOptions: { globals: globals.node },
		linterOptions: { noInlineConfig: true },
		settings: {
			'import-x/internal-regex': '^@/',
			'import-x/resolver-next': [
				createNodeResolver({
					extensions: ['.ts', '.tsx', '.js', '.json'],
					alias: { '@': [`${import.meta.dirname}/src`] },
				}),
			],
		},
		rules: {
			eqeqeq: 'error',
			'import-x/no-duplicates': 'error',
			'import-x/no-restricted-paths': [
				'error',
				{ basePath: import.meta.dirname, zones: ZONES },
			],
			'import-x/order': [
				'error',
				{
					groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
					pathGroups: [{ pattern: '@clasp/**', group: 'external' }],
					'newlines-between': 'always',
					alphabetize: { order: 'asc', caseInsensitive: true },
				},
			],
		},
	},
	{
		files: SOURCE,
		extends: [tseslint.configs.recommendedTypeCheckedOnly],
		languageOptions: {
			parserOptions: { project: 'tsconfig.json', tsconfigRootDir: import.meta.dirname },
		},
		rules: {
			'@typescript-eslint/consistent-type-imports': 'error',
			'@typescript-eslint/explicit-function-return-type': [
				'error',
				{ allowExpressions: true },
			],
			'@typescript-eslint/no-non-null-assertion': 'error',
			// Services and ports are closures, so their methods have no `this` to lose.
			'@typescript-eslint/unbound-method': 'off',
		},
	},
	{
		rules: {
			'@typescript-eslint/no-unused-vars': [
				'error',
				{ argsIgnorePattern: '^_', ignoreRestSiblings: true },
			],
		},
	},
	{
		files: ['src/*.tsx', 'src/{app,components,hooks,providers}/**/*.{ts,tsx}'],
		extends: [reactHooks.configs.flat.recommended],
	},
	{
		files: [
			'src/{services,db,ports,platform/common,platform/http}/**/*.ts',
			'contract/**/*.ts',
		],
		rules: {
			'no-restricted-imports': [
				'error',
				{
					patterns: [
						{
							regex: '^@?(react|expo)\\b',
							message: 'This code also runs headless, in Node.',
						},
					],
				},
			],
		},
	},
	{
		files: ['**/*.cjs', 'test/phone/**/*.{ts,tsx}'],
		rules: { '@typescript-eslint/no-require-imports': 'off' },
	},
	{
		// Playwright reads a fixture's needs from its first parameter, which must be a pattern.
		files: ['test/browser/**'],
		rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
	},
);
