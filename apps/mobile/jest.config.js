const path = require('node:path');

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'make-plural',
  '@shopify/flash-list',
  '@tabler',
  'uuid',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: path.dirname(require.resolve('./package.json')),
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['<rootDir>/jest.setup.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    // Jest has no XMLHttpRequest, so the app reaches the server through axios's Node build.
    '^axios$': require.resolve('axios'),
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // A first run compiles the whole app inside the test.
  testTimeout: 600_000,
  // The query cache's expiry timers would keep the process alive for a minute.
  forceExit: true,
};
