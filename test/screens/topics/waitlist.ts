import { bookingApi } from '@aaiye/schemas/booking';
import { waitlistApi } from '@aaiye/schemas/waitlist';

import { meera } from '../samples/accounts';
import { aBooking, serveBookings } from '../samples/bookings';
import { kokum } from '../samples/restaurants';
import { serveSlots } from '../samples/slots';
import { aWait, serveWaitlist } from '../samples/waitlist';
import { launch } from '../support/launch';
import { refusal, server } from '../support/server';
import { control, expectGone, expectShown, tap } from '../support/steps';

const open = (path) => launch(path, { user: meera });

describe('the waitlist', () => {
  test('is offered when a one-tap booking finds its slot full', async () => {
    server.on(bookingApi.create, refusal(409, 'slot_full', 'Slot full'));
    await open(`/restaurant/${kokum.id}`);
    await tap('Book Today, 8:00 pm');
    await tap('Book it for me if seats free up');
    expect(server.callsTo(waitlistApi.join)).toMatchObject([{ body: { slot: '20:00' } }]);
    expectShown('First in line');
    expectGone('No tables booked');
  });

  test('leads to the booking if there was room after all', async () => {
    const booking = aBooking();
    serveBookings({ upcoming: [booking] });
    serveSlots({ '20:00': 0 });
    server.on(waitlistApi.join, { ...aWait(), bookingId: booking.id });
    await open(`/restaurant/${kokum.id}/book?slot=20:00`);
    await tap('Book it for me if seats free up');
    expectShown('Your booking', 'Pending');
  });

  test('says so when it was too late to leave', async () => {
    serveWaitlist([aWait({ place: 3 })]);
    await open('/bookings');
    expectShown('No. 3 in line');
    await tap(/^Leave the waitlist:/);
    server.on(waitlistApi.leave, () => {
      serveWaitlist();
      return refusal(404, 'not_found', 'Not found');
    });
    await tap('Yes, leave it');
    expectShown('That wait was already over');
  });
});

describe('changing a booking', () => {
  test('counts its own seats as free, and offers no waitlist', async () => {
    const booking = aBooking();
    serveBookings({ upcoming: [booking] });
    serveSlots({ '20:00': 1, '20:30': 0 });
    await open(`/booking/change?id=${booking.id}`);
    expect(control('8:00 pm, 3 left', 'radio')).toBeChecked();
    expect(control('8:30 pm, Full', 'radio')).toBeDisabled();
    expect(control('Save changes')).toBeDisabled();

    await tap('More: Guests');
    expect(control('Save changes')).toBeEnabled();
    await tap('More: Guests');
    expect(control('Save changes')).toBeDisabled();
  });
});
