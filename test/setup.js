jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest presses a control directly, so the shield stops nothing here, and its timer would fire
// between a test's steps. The browser tests cover it.
jest.mock('../src/screens/components/DoubleTapShield', () => ({ DoubleTapShield: () => null }));

// In a test the phone is idle at once.
global.requestIdleCallback = callback => callback();
global.cancelIdleCallback = () => {};
