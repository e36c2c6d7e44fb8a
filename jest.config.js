const expoPreset = require('jest-expo/jest-preset');

const shared = {
  roots: ['src', 'test'].map((folder) => `<rootDir>/${folder}`),
  cacheDirectory: '<rootDir>/.cache/jest',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
};

// Packages that reach React Native as ES modules.
const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs',
  '@rnmapbox',
  '@shopify',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/device/'],
      // geotiff needs quick-lru, which is only an ES module.
      transform: { '\\.ts$|quick-lru': '<rootDir>/test/support/esbuildTransform.js' },
      transformIgnorePatterns: ['/node_modules/(?!quick-lru)'],
      setupFiles: ['<rootDir>/test/support/setup.ts'],
    },
    {
      ...shared,
      displayName: 'phone',
      preset: 'jest-expo',
      transform: { '\\.pbf$': 'jest-expo/src/preset/assetFileTransformer.js' },
      testMatch: ['**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'],
      transformIgnorePatterns: [
        `/node_modules/(?!(${untranspiled.join('|')}))`,
        ...expoPreset.transformIgnorePatterns.slice(1),
      ],
      setupFiles: ['<rootDir>/test/support/setup.ts', '<rootDir>/test/support/setupPhone.js'],
    },
  ],
};
