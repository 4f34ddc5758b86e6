import { featuresApi } from '@aaiye/schemas/features';
import { searchApi } from '@aaiye/schemas/search';
import { fireEvent, screen } from '@testing-library/react-native';

import { meera } from '../samples/accounts';
import { aMembership, serveMembership } from '../samples/membership';
import { anOffer } from '../samples/offers';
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

  test("outlives a row's size that is reported after the results have shrunk", async () => {
    const third = { ...cardOf(tapri), id: crypto.randomUUID(), name: 'Third Wave' };
    server.on(searchApi.restaurants, page([cardOf(kokum), cardOf(tapri), third]));
    await launch('/search');
    const [lastRow] = screen.UNSAFE_root.findAll(
      ({ props }) => props.index === 2 && props.onLayout,
    );
    const { onLayout } = lastRow.props;

    server.on(searchApi.restaurants, page([cardOf(tapri)]));
    await searchFor('tapri');
    expectGone('Third Wave');
    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 120 } } })).not.toThrow();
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

  test('prices a card by the membership only while it lasts', async () => {
    serveMembership({ membership: aMembership({ benefitsUntil: '2027-03-12' }) });
    serveRestaurants([{ ...kokum, paysInApp: true, memberPartner: true }]);
    await launch('/search', { user: meera });
    expectShown('₹900 for you, usually ₹1,200');

    await tap('Find a free table');
    await tap('Tomorrow, 13 Mar', 'radio');
    await tap('Show free tables');
    expect(queries().at(-1)).toMatchObject({ date: '2027-03-13', time: '20:00', partySize: 2 });
    expectShown(/^₹1,200 for two/);
  });

  test('promises no offer that needs payment in the app while that is off', async () => {
    server.on(featuresApi.get, { payments: false, membership: true });
    const atTable = anOffer({ type: 'percentBill', percent: 10, requiresInAppPay: false });
    const offer = anOffer({ type: 'percentBill', percent: 40, billOffers: [atTable] });
    serveRestaurants([{ ...kokum, paysInApp: true, offer }]);
    await launch('/search');
    expectShown('₹1,080 for you, usually ₹1,200', '10% off the bill');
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
