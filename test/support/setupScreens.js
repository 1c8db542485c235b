// Each library's own stand-in for its native half.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

require('react-native').NativeModules.RNNavigationBar = { setStyle: jest.fn() };

// The preset's views lack this method of real ones. Nothing has a size here.
require('react-native').View.prototype.getBoundingClientRect = () => ({
  height: 0,
});

// On a cold cache, the first test to render also compiles much of React Native.
jest.setTimeout(240_000);
