import { notificationApi } from '@aaiye/schemas/notifications';
import { screen } from '@testing-library/react-native';

import { meera } from '../samples/accounts';
import { serveNotificationSettings } from '../samples/notifications';
import { launch } from '../support/launch';
import { NO_ANSWER, server } from '../support/server';
import { expectGone, expectShown, tap } from '../support/steps';

const BOOKINGS = /Booking updates/;

describe('notification settings', () => {
  beforeEach(serveNotificationSettings);

  test('offer a diner only their own topics, and send only the one that changed', async () => {
    await launch('/settings/notifications', { user: meera });
    expectShown('Add your e-mail');
    expectGone('Table requests', 'Receipts and tickets');
    await tap(BOOKINGS, 'switch');
    expect(server.callsTo(notificationApi.update).map(({ body }) => body)).toEqual([
      { bookings: false },
    ]);
    expect(screen.getByRole('switch', { name: BOOKINGS })).not.toBeChecked();
  });

  test('put a switch back and say so when it could not be saved', async () => {
    server.on(notificationApi.update, NO_ANSWER);
    await launch('/settings/notifications', { user: meera });
    await tap(BOOKINGS, 'switch');
    expectShown('Something went wrong. Try again');
    expect(screen.getByRole('switch', { name: BOOKINGS })).toBeChecked();
  });
});
