import { bookingApi } from '@aaiye/schemas/booking';
import { restaurantApi } from '@aaiye/schemas/restaurant';
import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { meera } from '../samples/accounts';
import { serveBookings } from '../samples/bookings';
import { kokum, tapri } from '../samples/restaurants';
import { serveSlots } from '../samples/slots';
import { TODAY } from '../samples/time';
import { launch } from '../support/launch';
import { NO_ANSWER, refusal, server } from '../support/server';
import { expectGone, expectShown, tap } from '../support/steps';

const KOKUM = `/restaurant/${kokum.id}`;
const AT_EIGHT = 'Book Today, 8:00 pm';

describe('a restaurant', () => {
  test("shows its details, and hands directions to the phone's own maps", async () => {
    await launch(KOKUM);
    expectShown('Kokum House', /^₹1,200 for two/, 'Closed · Opens 6 pm', kokum.address);
    // Once under the name, and once beside the spread of ratings.
    expect(screen.getAllByText('31 reviews')).toHaveLength(2);
    await tap('Directions');
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=19.06,72.83',
        android: 'https://www.google.com/maps/dir/?api=1&destination=19.06,72.83',
      }),
    );
  });

  test('with no hours or slots offers no booking', async () => {
    await launch(`/restaurant/${tapri.id}`);
    expectShown('Nukkad Tapri', 'Not taking bookings yet');
    expectGone('Book a table', 'Hours');
  });

  test('that is gone says so, with no retry', async () => {
    server.on(restaurantApi.get, refusal(404, 'not_found', "We couldn't find that restaurant"));
    await launch(KOKUM);
    expectShown("We couldn't find that restaurant");
    expectGone('Try again');
  });
});

describe('one-tap booking', () => {
  test("is two taps from Home, for the diner's usual party, with cancel right there", async () => {
    await launch('/', { user: { ...meera, usualPartySize: 4 } });
    await tap('Kokum House', 'link');
    await tap(AT_EIGHT);
    expectShown('Today, 8:00 pm', 'Pending · 4 guests');
    expect(server.callsTo(bookingApi.create)).toMatchObject([
      { body: { restaurantId: kokum.id, date: TODAY, slot: '20:00', partySize: 4 } },
    ]);

    await tap('Cancel booking');
    await tap('Yes, cancel it');
    expectShown('Cancelled · 4 guests', 'Table for 4');
  });

  test('repeats its idempotency key after no answer, and not for a new booking', async () => {
    server.on(bookingApi.create, NO_ANSWER);
    await launch(KOKUM, { user: meera });
    await tap(AT_EIGHT);
    expectShown('Something went wrong. Try again');

    serveBookings();
    await tap(AT_EIGHT);
    await tap('Cancel booking');
    await tap('Yes, cancel it');
    await tap(AT_EIGHT);
    expectShown('Pending · 2 guests');

    const [lost, retried, fresh] = server.callsTo(bookingApi.create);
    expect(retried).toEqual(lost);
    expect(fresh.idempotencyKey).not.toBe(lost.idempotencyKey);
  });

  test('drops a time that has just filled', async () => {
    await launch(KOKUM, { user: meera });
    serveSlots({ '20:00': 0 });
    server.on(bookingApi.create, refusal(409, 'slot_full', 'Slot full'));
    await tap(AT_EIGHT);
    expectShown('Slot full', '8:30 pm');
    expectGone('8:00 pm');
  });
});
