import { bookingApi } from '@aaiye/schemas/booking';
import { meApi } from '@aaiye/schemas/user';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { meera } from '../samples/accounts';
import { aBooking, serveBookings } from '../samples/bookings';
import { at } from '../samples/time';
import { launch } from '../support/launch';
import { NO_ANSWER, server } from '../support/server';
import { expectGone, expectShown, leaveAndReturn, pass, settle, tap } from '../support/steps';

function open(booking, options?) {
  serveBookings({ upcoming: [booking] });
  return launch(`/booking/${booking.id}`, { user: meera, ...options });
}

describe("a booking's status", () => {
  test("is in India's time, and follows the server within five seconds", async () => {
    const booking = aBooking({ partySize: 1, note: '' });
    await open(booking);
    expectShown('Pending', 'Today, 8:00 pm', 'Friday, 12 March 2027', '1 guest');

    booking.status = 'confirmed';
    await pass(5000);
    expectShown('Confirmed');
  });

  test('gives a later date once', async () => {
    await open(aBooking({ date: '2027-03-14' }));
    expectShown('Sun, 14 Mar, 8:00 pm');
    expectGone('Sunday, 14 March 2027');
  });

  test('is said by VoiceOver, once for each change', async () => {
    const booking = aBooking();
    await open(booking);
    booking.status = 'confirmed';
    await pass(15_000);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
      Platform.select({
        ios: [expect.stringMatching(/^Pending\. /), expect.stringMatching(/^Confirmed\. /)],
        android: [],
      }),
    );
  });

  test('changes at once when a push arrives', async () => {
    const booking = aBooking();
    const phone = await open(booking);
    booking.status = 'rejected';
    await act(phone.receivePush);
    await settle();
    expectShown('Rejected', 'Find another time');
  });

  test('opens from a push that launched the app, with Home behind it', async () => {
    const booking = aBooking({ status: 'confirmed' });
    serveBookings({ upcoming: [booking] });
    await launch('/', { user: meera, tappedPush: `/booking/${booking.id}` });
    expectShown('Confirmed');
    await tap('Back');
    expect(screen).toHavePathname('/');
  });

  test('says on which day a slot after midnight falls', async () => {
    await open(aBooking({ slot: '00:30', startsAt: at('00:30', '2027-03-13') }));
    expectShown('Tomorrow, 12:30 am', 'After midnight, so early on Saturday');
  });

  test('warns that notifications are off until they are allowed in settings', async () => {
    const phone = await open(aBooking(), { pushesDenied: true });
    expectShown('Notifications are off');
    expect(server.callsTo(meApi.setPushToken)).toEqual([]);

    await tap('Open settings');
    expect(phone.isInSettings).toBe(true);
    phone.pushesDenied = false;
    await leaveAndReturn();
    expectGone('Notifications are off');
    expect(server.callsTo(meApi.setPushToken)).toMatchObject([{ body: { token: 'push-token' } }]);
  });
});

describe('cancelling', () => {
  test('asks first', async () => {
    await open(aBooking({ status: 'confirmed' }));
    await tap('Cancel booking');
    await tap('Keep my table');
    expect(server.callsTo(bookingApi.cancel)).toEqual([]);

    await tap('Cancel booking');
    await tap('Yes, cancel it');
    expectShown('Cancelled', 'Find another time');
    expectGone('Cancel booking', 'Cancel this booking?');
  });

  test('shows a failure in its sheet', async () => {
    await open(aBooking());
    server.on(bookingApi.cancel, NO_ANSWER);
    await tap('Cancel booking');
    await tap('Yes, cancel it');
    expectShown('Cancel this booking?', 'Something went wrong. Try again');
  });

  test("is not offered once the slot has started by the server's clock", async () => {
    await open(aBooking({ status: 'confirmed', slot: '08:30' }));
    expectShown('Confirmed');
    expectGone('Cancel booking');
  });
});
