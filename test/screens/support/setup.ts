import { format } from 'node:util';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Hermes, which runs the app on phones, has none.
delete Intl.PluralRules;

// A warning from React or React Native fails the test that caused it.
const complaints = [];
console.warn = console.error = (...parts) => complaints.push(format(...parts));
afterEach(() => expect(complaints.splice(0)).toEqual([]));
