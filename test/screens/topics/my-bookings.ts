import { screen } from '@testing-library/react-native';

import { meera } from '../samples/accounts';
import { aBooking, serveBookings } from '../samples/bookings';
import { launch } from '../support/launch';
import { expectGone, expectShown, tap } from '../support/steps';

describe('My bookings', () => {
  test('lists upcoming and past bookings apart, and opens one', async () => {
    const eaten = aBooking({ date: '2026-12-31', partySize: 6, status: 'completed' });
    serveBookings({ upcoming: [aBooking({ status: 'confirmed' })], past: [eaten] });
    await launch('/', { user: meera });
    await tap('Bookings', 'tab');
    expectShown('Today, 8:00 pm · 2 guests', 'Confirmed');

    await tap('Past', 'tab');
    expectShown('31 Dec 2026, 8:00 pm · 6 guests', 'Completed');
    expectGone('Confirmed');

    await tap('Kokum House', 'link');
    expect(screen).toHavePathname(`/booking/${eaten.id}`);
  });

  test('leads to Home when there are none', async () => {
    await launch('/bookings', { user: meera });
    expectShown('No tables booked');
    await tap('Find a table');
    expect(screen).toHavePathname('/');
  });

  test('asks a guest to sign in', async () => {
    await launch('/bookings');
    await tap('Sign in');
    expect(screen).toHavePathname('/sign-in');
  });
});
