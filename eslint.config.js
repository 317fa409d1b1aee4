const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_PATHS = ['./index.ts', './app', './src', './db'];
const DEVELOPMENT_PATHS = ['./dev', './test', './bench'];

const LAYER_RULES = [
  { target: ['./app', './src/components'], from: './db', message: 'Screens access data through src/hooks.' },
  { target: './core', from: [...APP_PATHS, './server'], message: 'core/ imports no other directory.' },
  { target: APP_PATHS, from: './server', message: 'The app and the server share code only through core/.' },
  { target: './server', from: APP_PATHS, message: 'The app and the server share code only through core/.' },
  {
    target: [...APP_PATHS, './core', './server'],
    from: DEVELOPMENT_PATHS,
    message: 'Release code must not import dev/, test/ or bench/.',
  },
  { target: './db', from: ['./app', './src'], message: 'db/ imports only core/.' },
  { target: './src/services', from: './src/hooks', message: 'Hooks call services, not the reverse.' },
  {
    target: ['./src/hooks', './src/services', './src/store'],
    from: ['./app', './src/components'],
    message: 'The data layer must not import UI modules.',
  },
];

const HERMES_MESSAGE = 'Hermes lacks this API on iOS, Android or both.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test-results/', 'db/migrations/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones: LAYER_RULES }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript reports the same errors without parsing every dependency a second time.
      'import/namespace': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,src,db,core}/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...['formatToParts', 'formatRange', 'toSorted'].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter', 'Locale'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
        { selector: 'Literal[value="narrowSymbol"]', message: HERMES_MESSAGE },
        {
          selector:
            'JSXOpeningElement[name.name=/^(ActivityIndicator|Switch)$/] > JSXAttribute[name.name="aria-label"]',
          message: 'This component ignores aria-label on phones. Use accessibilityLabel.',
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'The package index bundles every icon font. Use the Icon primitive.' },
      ],
    },
  },
  {
    // These rules protect Metro's inlining of environment variables, which does not apply to Node programs.
    files: ['{server,bench,test}/**', 'dev/{server,scripts}/**', 'dev/start.ts'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
