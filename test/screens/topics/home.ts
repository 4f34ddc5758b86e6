import { homeApi } from '@aaiye/schemas/home';
import { screen } from '@testing-library/react-native';

import { cardOf, homeOf, kokum, serveRestaurants, tapri } from '../samples/restaurants';
import { launch } from '../support/launch';
import { NO_ANSWER, refusal, server } from '../support/server';
import { expectGone, expectShown, settle, tap } from '../support/steps';

describe('Home', () => {
  test('shows a skeleton until the cards come', async () => {
    let answer;
    server.on(homeApi.get, new Promise((resolve) => (answer = resolve)));
    await launch();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    answer(homeOf([cardOf(kokum, { distanceM: 1240 }), cardOf(tapri)]));
    await settle();
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    expectShown('Kokum House', '4.6', 'Malvani, Seafood', '1.2 km · Bandra West', '₹1,200 for two');
    expectShown('Nukkad Tapri', 'New');
    expectGone('₹0 for two');
  });

  test.each([
    ['is out of reach', NO_ANSWER],
    ['is at fault', refusal(500, 'internal', 'Not for diners to read')],
  ])('offers a retry when the server %s', async (_, answer) => {
    server.on(homeApi.get, answer);
    await launch();
    expectShown('Something went wrong. Try again');
    expect(screen.getByText(/Try\u00A0again$/, { normalizer: (text) => text })).toBeVisible();

    serveRestaurants();
    await tap('Try again');
    expectShown('Kokum House');
  });

  test('says that a city is empty, and leads to another', async () => {
    serveRestaurants([]);
    await launch();
    expectShown('No restaurants in this city yet');
    await tap('Choose another city');
    expect(screen).toHavePathname('/city');
  });
});
