/** Name prefixes of the packages that ship ES modules or Flow, which Babel has to transform. */
const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
  'standard-navigation',
  'thumbhash',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: [
    '<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}',
    '<rootDir>/*.test.tsx',
  ],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${untranspiledPackages.join('|')})`,
  ],
  // The first test of a file also pays for transforming React Native's lazily loaded modules.
  testTimeout: 60_000,
};
