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
  'marked',
  'react-redux',
  'standard-navigation',
];

const onPhone = {
  ...shared,
  transform: { '\\.pbf$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled.join('|')}))`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
  setupFiles: ['<rootDir>/test/support/setup.ts', '<rootDir>/test/support/setupPhone.js'],
};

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
      ...onPhone,
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'],
    },
    // The whole app, with each platform's own files and native modules.
    ...['android', 'ios'].map((platform) => ({
      ...onPhone,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/phone/*.test.tsx'],
      setupFiles: [...onPhone.setupFiles, '<rootDir>/test/support/phone/setupApp.js'],
    })),
  ],
};
