import { authApi } from '@aaiye/schemas/auth';
import { bookingApi } from '@aaiye/schemas/booking';
import { meApi } from '@aaiye/schemas/user';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { awaitOutcome } from '@/store/unseen-payments';

import { meera, TOKEN } from '../samples/accounts';
import { aBooking, serveBookings } from '../samples/bookings';
import { launch } from '../support/launch';
import { NO_ANSWER, refusal, server } from '../support/server';
import { expectGone, expectShown, settle, signIn, tap } from '../support/steps';

async function signOut() {
  await tap('Profile', 'tab');
  await tap('Sign out');
  // The sheet's button has the same name as the row that opened it.
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await settle();
}

async function everythingKeptOn(phone) {
  const cached = [queryClient.getQueryCache(), queryClient.getMutationCache()].flatMap((cache) =>
    cache.getAll().map(({ state }) => state),
  );
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([phone.secret, stored, cached]);
}

describe('an account', () => {
  test('whose token has ended is led to sign-in, and then back', async () => {
    server.on(bookingApi.list, refusal(401, 'unauthorized', 'Sign in first'));
    const phone = await launch('/bookings', { user: meera });
    expectShown('Sign in with your mobile');
    expect(phone.secret).toBeNull();

    serveBookings({ upcoming: [aBooking()] });
    await signIn();
    expectShown('My bookings', 'Kokum House');
  });

  test('stays signed in while the server is out of reach', async () => {
    const phone = await launch('/', { user: meera });
    server.on(meApi.get, NO_ANSWER);
    server.on(bookingApi.list, NO_ANSWER);
    await tap('Bookings', 'tab');
    expectShown('Something went wrong. Try again');
    expect(phone.secret).toContain(TOKEN);
  });

  test.each([
    ['answers', {}],
    ['is out of reach', NO_ANSWER],
  ])('leaves nothing on the phone at sign-out, when the server %s', async (_, answer) => {
    const booking = aBooking();
    const traces = [TOKEN, meera.id, meera.name, meera.phone, booking.id, 'an-unseen-payment'];
    serveBookings({ upcoming: [booking] });
    server.on(authApi.signOut, answer);
    const phone = await launch('/bookings');
    await tap('Sign in');
    await signIn();
    act(() => awaitOutcome('an-unseen-payment'));
    await settle();
    const before = await everythingKeptOn(phone);
    expect(traces.filter((trace) => before.includes(trace))).toEqual(traces);

    await signOut();
    expect(server.callsTo(authApi.signOut)).toMatchObject([{ token: TOKEN }]);
    expectGone(meera.name);
    await tap('Bookings', 'tab');
    expectShown('Sign in to see and manage your bookings.');
    const after = await everythingKeptOn(phone);
    expect(traces.filter((trace) => after.includes(trace))).toEqual([]);
  });
});
