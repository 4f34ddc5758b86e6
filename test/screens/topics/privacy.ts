import { privacyApi } from '@aaiye/schemas/privacy';

import { meera, TOKEN } from '../samples/accounts';
import { launch } from '../support/launch';
import { NO_ANSWER, server } from '../support/server';
import { control, expectGone, expectShown, tap } from '../support/steps';

const NONE = {
  credit: 0,
  bookings: 0,
  tickets: 0,
  membership: null,
  hasRole: false,
  isLastAdmin: false,
};

describe('privacy', () => {
  test('a download is handed to the phone as an indented file', async () => {
    server.on(privacyApi.export, { about: 'You', madeOn: '2027-03-10' });
    const phone = await launch('/privacy', { user: meera });
    await tap(/Download my data/);
    expect(phone.savedFile).toEqual({
      name: 'my-aaiye-data-2027-03-10.json',
      type: 'application/json',
      text: '{\n  "about": "You",\n  "madeOn": "2027-03-10"\n}',
    });
  });

  test('a deletion that fails says so, and signs out only once it has worked', async () => {
    server.on(privacyApi.losses, { ...NONE, bookings: 2 });
    server.on(privacyApi.delete, NO_ANSWER);
    const phone = await launch('/privacy/delete', { user: meera });
    expectShown('2 upcoming bookings');
    expectGone(/promo credit/, /event ticket/, 'Cancel your renewal first');
    await tap('Delete my data');
    await tap('Delete for good');
    expectShown('Something went wrong. Try again');
    expect(phone.secret).toContain(TOKEN);

    server.on(privacyApi.delete, {});
    await tap('Delete for good');
    expectShown('Your account is deleted');
    expect(phone.secret).toBeNull();
  });

  test('the only admin is told why not, before trying', async () => {
    server.on(privacyApi.losses, { ...NONE, hasRole: true, isLastAdmin: true });
    await launch('/privacy/delete', { user: meera });
    expectShown("You're the only admin");
    expect(control('Delete my data')).toBeDisabled();
  });
});
