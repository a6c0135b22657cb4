/** Packages that ship only ES modules or untranspiled React Native source. */
const TRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@?firebase',
  '@noble',
  '@reduxjs',
  '@shopify',
  'delaunator',
  'flatbush',
  'flatqueue',
  'immer',
  'react-redux',
  'robust-predicates',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/native'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/native/support/setUpDevice.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          // Metro resolves `import()` within a phone's single bundle; Jest needs it as `require`.
          plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
      '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }],
      '\\.bin$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 600_000 };
