import { bookingApi } from '@aaiye/schemas/booking';
import { slotApi } from '@aaiye/schemas/slot';
import { screen } from '@testing-library/react-native';

import { meera } from '../samples/accounts';
import { serveBookings } from '../samples/bookings';
import { kokum, tapri } from '../samples/restaurants';
import { serveSlots } from '../samples/slots';
import { launch } from '../support/launch';
import { NO_ANSWER, page, refusal, server } from '../support/server';
import { control, expectGone, expectShown, fill, tap } from '../support/steps';

const NOTE = 'Note for the restaurant (optional)';
const openForm = (query = '') => launch(`/restaurant/${kokum.id}/book${query}`, { user: meera });

describe('the booking form', () => {
  test('books the chosen date, time, party and note', async () => {
    await openForm();
    expect(control('Today, 12 Mar', 'radio')).toBeChecked();
    expect(control('Book table')).toBeDisabled();

    await tap('More: Guests');
    await tap('Tomorrow, 13 Mar', 'radio');
    await tap('8:30 pm', 'radio');
    await fill(NOTE, ' A high chair ');
    await tap('Book table');

    expect(server.callsTo(bookingApi.create)).toMatchObject([
      { body: { date: '2027-03-13', slot: '20:30', partySize: 3, note: 'A high chair' } },
    ]);
    expectShown('Your booking', 'Pending', 'Tomorrow, 8:30 pm', '3 guests', 'A high chair');
  });

  test('gives way to other places where the restaurant takes no bookings', async () => {
    await launch(`/restaurant/${tapri.id}/book`, { user: meera });
    expectShown('Not taking bookings yet');
    expectGone('Book table');

    await tap('Find another place');
    expectShown(kokum.name);
  });

  test('moves from a date that has gone to the first with tables, and asks for a time', async () => {
    await openForm('?date=2027-03-01&slot=20:00');
    expect(control('Today, 12 Mar', 'radio')).toBeChecked();
    expect(control('Book table')).toBeDisabled();
  });

  test('"Slot full" refreshes the slots, offers the nearest and keeps the note', async () => {
    await openForm('?slot=20:00&partySize=3');
    await fill(NOTE, 'A birthday');
    serveSlots({ '19:30': 0, '20:00': 2 });
    server.on(bookingApi.create, refusal(409, 'slot_full', 'Slot full'));
    await tap('Book table');

    expectShown('Slot full');
    expect(control('8:00 pm, 2 left', 'radio')).toBeChecked();
    expect(control('Book it for me if seats free up')).toBeEnabled();
    const offered = screen.getAllByRole('button', { name: /pm$/ });
    expect(offered.map(({ props }) => props.accessibilityLabel)).toEqual([
      '7:00 pm',
      '8:30 pm',
      '9:30 pm',
    ]);

    serveBookings();
    await tap('8:30 pm');
    await tap('Book table');
    expectShown('Pending', 'Today, 8:30 pm', 'A birthday');
  });

  test('can be sent again after no answer, even if it took the last seats itself', async () => {
    await openForm('?slot=20:00');
    serveSlots({ '20:00': 0 });
    server.on(bookingApi.create, NO_ANSWER);
    await tap('Book table');
    expectShown('Something went wrong. Try again');

    serveBookings();
    await tap('Book table');
    expectShown('Pending');
    const [lost, retried] = server.callsTo(bookingApi.create);
    expect(retried).toEqual(lost);
  });

  test('says when a day has no tables', async () => {
    server.on(slotApi.onDate, page([]));
    await openForm('?slot=20:00');
    expectShown('No tables on this day');
    expect(control('Book table')).toBeDisabled();
  });
});
