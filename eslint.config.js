const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'domain', 'types'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: toSourcePaths(LAYERS.slice(0, index + 1)),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: ['./functions', './src/webview'],
    from: toSourcePaths(LAYERS.slice(0, LAYERS.indexOf('domain'))),
    message: 'Functions and WebView pages share only domain/ and types/ with the app.',
  },
  {
    target: ['./src/domain', './src/types'],
    from: toSourcePaths(['i18n', 'theme', 'webview']),
    message: 'domain/ and types/ are independent of presentation.',
  },
  {
    target: ['./src', './functions', './scripts', './index.ts'],
    from: './dev',
    message: 'Stand-ins reach the app only as arguments from dev/index.ts.',
  },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'functions/lib', '**/*.generated.ts', 'test-results', 'dev/.state']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: {} } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and the lint rules would parse every dependency to repeat it.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: { 'no-restricted-globals': ['error', '__DEV__'], 'no-console': 'error' },
  },
  {
    files: ['src/domain/**', 'src/types/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo|firebase|reduxjs)',
              message: 'domain/ and types/ are pure TypeScript: no React, Expo or Firebase.',
            },
          ],
        },
      ],
    },
  },
]);
