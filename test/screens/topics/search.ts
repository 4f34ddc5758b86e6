import { featuresApi } from '@aaiye/schemas/features';
import { searchApi } from '@aaiye/schemas/search';
import { fireEvent, screen } from '@testing-library/react-native';

import { cardOf, kokum, serveRestaurants, tapri } from '../samples/restaurants';
import { serveCuisines } from '../samples/search';
import { launch } from '../support/launch';
import { NO_ANSWER, page, server } from '../support/server';
import { control, expectGone, expectShown, fill, pass, settle, tap } from '../support/steps';

const queries = () => server.callsTo(searchApi.restaurants).map(({ query }) => query);

async function searchFor(words) {
  await fill('Search restaurants', words);
  await pass(300);
  await settle();
}

describe('Search', () => {
  test('asks once the typing pauses, and keeps the old results until the new come', async () => {
    await launch('/search');
    let answer;
    server.on(searchApi.restaurants, new Promise((resolve) => (answer = resolve)));
    await fill('Search restaurants', 'nuk');
    await searchFor(' nukkad  tapri ');
    expect(queries().map(({ q }) => q)).toEqual([undefined, 'nukkad tapri']);
    expectShown('Kokum House');

    answer(page([cardOf(tapri)]));
    await settle();
    expectGone('Kokum House');
  });

  test('shows a failure in place of the results for other words', async () => {
    await launch('/search');
    server.on(searchApi.restaurants, NO_ANSWER);
    await searchFor('tapri');
    expectGone('Kokum House');

    serveRestaurants([tapri]);
    await tap('Try again');
    expectShown('Nukkad Tapri');
  });

  test('lists a restaurant once, though it slips to the next page meanwhile', async () => {
    server.on(searchApi.restaurants, ({ query }) =>
      query.cursor ? page([cardOf(kokum), cardOf(tapri)]) : page([cardOf(kokum)], 'next'),
    );
    await launch('/search');
    fireEvent(screen.getByText('Kokum House'), 'endReached');
    await settle();
    expectShown('Nukkad Tapri');
    expect(screen.getAllByText('Kokum House')).toHaveLength(1);
  });

  test('keeps the filters within what the server takes', async () => {
    const names = [...'ABCDEFGH'].map((letter) => letter.repeat(40));
    serveCuisines(names);
    await launch('/search');
    await tap('Filters');
    for (const name of names.slice(0, 7)) await tap(name, 'checkbox');
    expect(control(names[7], 'checkbox')).toBeDisabled();

    const [, lowest, highest] = screen.UNSAFE_getAllByType('RNCSlider');
    fireEvent(lowest, 'valueChange', 8);
    fireEvent(highest, 'valueChange', 3);
    await tap('Show results');
    expect(queries().at(-1)).toMatchObject({ minCost: 500, maxCost: 500 });
  });

  test('offers no filter about paying while payments are off', async () => {
    server.on(featuresApi.get, () => ({ payments: false, membership: false }));
    await launch('/search');
    await tap('Filters');
    expectShown('Five-star buffet');
    expectGone('Pay in app', 'Supersaver');
  });

  test('for a place to pay at also waits for a pause in the typing', async () => {
    await launch('/pay');
    for (const typed of ['n', 'nuk', 'nukkad ']) {
      fireEvent.changeText(screen.getByRole('searchbox'), typed);
    }
    await pass(300);
    await settle();
    expect(queries().map(({ q }) => q)).toEqual([undefined, 'nukkad']);
  });

  test('offers no map on a phone that has none', async () => {
    await launch('/search');
    expectShown('Kokum House');
    expect(screen.queryByRole('button', { name: 'Show map' })).not.toBeOnTheScreen();
  });
});
