import { configure } from '@testing-library/react-native';

// Simulated time, so it does not depend on the machine's load.
configure({ asyncUtilTimeout: 3000 });

// With Jest's limit of 100, each warning prints a screenful of React's internal frames.
Error.stackTraceLimit = 10;

// The preset's `jest.fn` would record every call by React's scheduler.
performance.now = Date.now;

// After Testing Library has loaded: React's scheduler must capture the real `setImmediate`.
jest.useFakeTimers({ now: new Date('2027-01-07T09:00:00Z') });
beforeEach(() => jest.clearAllTimers());

jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup replaces the list with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});
