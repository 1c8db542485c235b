const common = {
  modulePathIgnorePatterns: ['<rootDir>/bench'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  moduleNameMapper: {
    '^react-native-quick-base64$': '<rootDir>/dev/web/quickBase64.ts',
  },
};

const SHIPPED_AS_SOURCE = [
  '@?react-native',
  '@bam.tech',
  '@dr.pogodin',
  '@react-navigation',
  'lottie-react-native',
  'lucide-react-native',
  '@reduxjs',
  'immer',
  'react-redux',
  'reanimated-color-picker',
  'nanoid',
  'uuid',
];

const rendering = {
  ...common,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
};

const onCompiledModule = [
  {
    ...common,
    displayName: 'native',
    testMatch: ['<rootDir>/test/{native,soak}/*.test.js'],
  },
  ...['android', 'ios'].map(platform => ({
    ...rendering,
    displayName: platform,
    moduleNameMapper: {},
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: ['<rootDir>/test/phone/*.test.js'],
  })),
].map(project => ({ ...project, globalSetup: '<rootDir>/test/jsi/build.ts' }));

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
      displayName: 'release',
      testMatch: ['<rootDir>/test/release/*.test.js'],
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
      ...rendering,
      displayName: 'screens',
      fakeTimers: { enableGlobally: true },
      testMatch: ['<rootDir>/test/screens/*.test.js'],
    },
    ...(process.platform === 'linux' ? onCompiledModule : []),
  ],
};
