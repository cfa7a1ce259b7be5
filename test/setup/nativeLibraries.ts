import type * as Reanimated from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// The real module, configured on first import so that a test of pure code does not load it.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual<typeof Reanimated>('react-native-reanimated');
  reanimated.setUpTests();
  // The bottom sheet passes dependency arrays to Reanimated, which warns about each on native.
  reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });
  return reanimated;
});
