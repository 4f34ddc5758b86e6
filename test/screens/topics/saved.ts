import { savedApi } from '@aaiye/schemas/saved';

import { meera } from '../samples/accounts';
import { kokum, tapri } from '../samples/restaurants';
import { launch } from '../support/launch';
import { NO_ANSWER, refusal, server } from '../support/server';
import { control, expectShown, settle, tap } from '../support/steps';

describe('Saving and sharing', () => {
  test('the heart fills before the server answers, and empties with the reason if it refuses', async () => {
    let answer;
    server.on(savedApi.save, () => new Promise((resolve) => (answer = resolve)));
    await launch(`/restaurant/${kokum.id}`, { user: meera });
    await tap('Save restaurant');
    expect(control('Remove from saved')).toBeVisible();

    answer(refusal(409, 'too_many_saved', 'You can save up to 200 restaurants'));
    await settle();
    expectShown('You can save up to 200 restaurants');
    await tap('Close');
    expect(control('Save restaurant')).toBeVisible();
  });

  test('a save that got no answer can be tried again from its sheet', async () => {
    server.on(savedApi.save, NO_ANSWER);
    await launch(`/restaurant/${kokum.id}`, { user: meera });
    await tap('Save restaurant');

    server.on(savedApi.save, () => new Promise(() => {}));
    await tap('Try again');
    expect(control('Remove from saved')).toBeVisible();
  });

  test('an empty list says how to fill it', async () => {
    await launch('/saved', { user: meera });
    expectShown('Nothing saved yet', 'Find a restaurant');
  });

  test('a place with no address or cuisine is shared without blank lines', async () => {
    const phone = await launch(`/restaurant/${tapri.id}`);
    await tap('Share restaurant');
    expect(phone.sharedText.split('\n')).toEqual([
      'Nukkad Tapri',
      'Map: https://www.google.com/maps/search/?api=1&query=19.06%2C72.83',
      expect.stringMatching(`^Open in Aaiye: .*restaurant/${tapri.id}$`),
    ]);
  });
});
