import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The bottom sheet passes dependency arrays to Reanimated, which warns about each on native.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
