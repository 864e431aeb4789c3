const packagesToTransform = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@open-draft',
  '@reduxjs',
  'immer',
  'msw',
  'react-redux',
  'rettime',
  'standard-navigation',
  'until-async',
  'uuid',
]

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/jest.resolver.js',
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  // The first test of a file pays for transforming React Native, which is slow on CI machines.
  testTimeout: 120_000,
  transform: {
    '\\.(js|mjs|ts|tsx)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${packagesToTransform.join('|')})/)`],
}
