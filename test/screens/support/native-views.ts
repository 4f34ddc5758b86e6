import '@shopify/flash-list/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Reanimated's mock, which the router's testing library also swaps in, lacks a hook that we use.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

// FlashList's set-up gives rows a size, but also swaps the list for an export that is gone.
jest.dontMock('@shopify/flash-list');

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The preset's mock lacks Android's own haptics.
jest.mock('expo-haptics');

// With nothing measured, the real sheet would never open.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
