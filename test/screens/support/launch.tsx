import './native-views';
import './phone';
import './server';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter } from 'expo-router/testing-library';

import { forgetUnansweredWrites } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { ServicesContext } from '@/services';
import { useCityStore } from '@/store/city';
import { forgetAllSearches } from '@/store/search';
import { useSessionStore } from '@/store/session';

import { serveSamples } from '../samples';
import { serveAccount, TOKEN } from '../samples/accounts';
import { mumbai } from '../samples/cities';
import { makePhone } from './phone';
import { server } from './server';
import { settle } from './steps';

beforeEach(async () => {
  jest.clearAllMocks();
  // The app is loaded once, so what it holds in memory is emptied by hand.
  queryClient.clear();
  forgetUnansweredWrites();
  forgetAllSearches();
  useSessionStore.setState({ session: null });
  await AsyncStorage.clear();
  serveSamples();
});

afterEach(() => {
  jest.clearAllTimers();
  expect(server.reset()).toEqual([]);
});

/**
 * Opens the app at a path, for a guest in Mumbai unless told otherwise, and gives the phone.
 * Other options are `makePhone`'s.
 */
export async function launch(path = '/', { user, city = mumbai, ...options } = {}) {
  if (user) serveAccount(user);
  const secret = user ? JSON.stringify({ token: TOKEN, userId: user.id }) : null;
  const { phone, services } = makePhone({ secret, ...options });
  useCityStore.setState({ city });
  renderRouter(`${__dirname}/../../../apps/mobile/src/app`, {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await settle();
  return phone;
}
