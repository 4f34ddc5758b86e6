import { format } from 'node:util';

import { Platform } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Babel writes this into the code that it compiles, but leaves the router's alone.
Object.assign(process.env, { EXPO_OS: Platform.OS });

// Hermes, which runs the app on phones, has none.
delete Intl.PluralRules;

// A warning from React or React Native fails the test that caused it.
const complaints = [];
console.warn = console.error = (...parts) => complaints.push(format(...parts));
afterEach(() => expect(complaints.splice(0)).toEqual([]));
