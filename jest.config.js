const common = {
  modulePathIgnorePatterns: ['<rootDir>/bench'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
};

const SHIPPED_AS_SOURCE = [
  '@?react-native',
  '@react-navigation',
  'lucide-react-native',
  '@reduxjs',
  'immer',
  'react-redux',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['<rootDir>/test/{unit,integration}/*.test.js'],
    },
    {
      ...common,
      displayName: 'ai',
      // For React Native's own XMLHttpRequest.
      preset: '@react-native/jest-preset',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/ai/*.test.js'],
    },
    {
      ...common,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      fakeTimers: { enableGlobally: true },
      testMatch: ['<rootDir>/test/screens/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
      ],
    },
  ],
};
