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

const MISSING_ON_PHONES = 'Hermes, React Native and Expo do not provide this.';

const MISSING_GLOBALS = [
  ['Atomics', 'FinalizationRegistry', 'Float16Array', 'Iterator', 'SharedArrayBuffer', 'WebAssembly'],
  ['BroadcastChannel', 'CompressionStream', 'DecompressionStream', 'MessageChannel', 'Worker'],
  ['createImageBitmap', 'document', 'DOMParser', 'indexedDB', 'localStorage', 'OffscreenCanvas'],
  // These exist in part: a Blob cannot hold bytes, and `crypto` has only `getRandomValues`.
  ['Blob', 'crypto', 'navigator', 'window'],
].flat();

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort'],
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const MISSING_METHODS = ['throwIfAborted', 'toBase64', 'toHex', 'toSorted', 'transferToFixedLength'];

const MISSING_SYNTAX_SELECTORS = [
  'MemberExpression[property.name="reason"]:matches([object.name=/signal$/i], [object.property.name="signal"])',
  'CallExpression[callee.property.name="addEventListener"] > ObjectExpression > Property[key.name="signal"]',
  // Iterator helpers, such as `map.values().filter(…)`.
  'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
  'MemberExpression[property.name!="next"] > CallExpression.object[callee.property.name="matchAll"]',
  'NewExpression[callee.name="TextDecoder"][arguments.length>0][arguments.0.value!="utf-8"]',
  'Literal[regex.flags=/v/]',
];

const phoneRuntimeRules = {
  'no-restricted-globals': [
    'error',
    '__DEV__',
    ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_ON_PHONES })),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: MISSING_ON_PHONES })),
    ),
    ...MISSING_METHODS.map((property) => ({ property, message: MISSING_ON_PHONES })),
  ],
  'no-restricted-syntax': [
    'error',
    ...MISSING_SYNTAX_SELECTORS.map((selector) => ({ selector, message: MISSING_ON_PHONES })),
  ],
};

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
    files: ['src/**', 'index.ts'],
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}', 'src/webview/**'],
    rules: phoneRuntimeRules,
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
