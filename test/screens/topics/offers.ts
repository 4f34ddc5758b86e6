import { randomUUID } from 'node:crypto';

import { bookingApi } from '@aaiye/schemas/booking';
import { festivalApi } from '@aaiye/schemas/festival';
import { offerApi } from '@aaiye/schemas/offer';

import { meera } from '../samples/accounts';
import { anOffer, serveOffers } from '../samples/offers';
import { kokum } from '../samples/restaurants';
import { TODAY } from '../samples/time';
import { launch } from '../support/launch';
import { NO_ANSWER, page, server } from '../support/server';
import { control, expectGone, expectShown, tap } from '../support/steps';

const openForm = (query = '') =>
  launch(`/restaurant/${kokum.id}/book?slot=20:00${query}`, { user: meera });
const bookedOffers = () =>
  server.callsTo(bookingApi.create).map(({ body }) => body.offerId ?? null);

describe('offers', () => {
  test.each([
    [{}, 'Every day · Until 31 Mar · Pay in the app'],
    [{ days: [0, 5, 6], validTo: TODAY }, 'Fri to Sun · Ends today · Pay in the app'],
    [
      { days: [1, 3, 5], requiresInAppPay: false },
      'Mon, Wed, Fri only · Until 31 Mar · Pay any way',
    ],
    [
      { type: 'buffet', percent: null, validTo: '2028-01-05' },
      'Every day · Until 5 Jan 2028 · Given at the table',
    ],
  ])('put their terms in plain words (%#)', async (fields, terms) => {
    serveOffers({ [TODAY]: [anOffer(fields)] });
    await openForm();
    expectShown(terms);
  });

  test("are dropped, with a word, on a date when they don't run", async () => {
    const offer = anOffer();
    serveOffers({ [TODAY]: [offer] });
    await openForm(`&offerId=${offer.id}`);
    expect(control(/20% off food/, 'checkbox')).toBeChecked();

    await tap('Tomorrow, 13 Mar', 'radio');
    expectShown("Your offer doesn't run on this date");
    await tap('Book table');
    expect(bookedOffers()).toEqual([null]);
  });

  test('are let go by a second tap', async () => {
    serveOffers({ [TODAY]: [anOffer()] });
    await openForm();
    await tap(/20% off food/, 'checkbox');
    expectShown('Today, 8:00 pm · 2 guests · 20% off food');
    await tap(/20% off food/, 'checkbox');
    await tap('Book table');
    expect(bookedOffers()).toEqual([null]);
  });

  test("from a link are still asked for when the list won't load", async () => {
    const offerId = randomUUID();
    server.on(offerApi.onDate, NO_ANSWER);
    await openForm(`&offerId=${offerId}`);
    expectShown("We couldn't load the offers");
    await tap('Book table');
    expect(bookedOffers()).toEqual([offerId]);
  });

  test.each([
    ['2027-03-13', 'On now', 'No deals in Mumbai right now'],
    [TODAY, 'Last day', 'No deals in Mumbai right now'],
    ['2027-03-11', 'Ended', 'This festival has ended'],
  ])('of a festival that ends on %s are "%s"', async (endDate, stage, message) => {
    const id = randomUUID();
    server.on(festivalApi.get, {
      id,
      name: 'Spring Feast',
      startDate: '2027-03-01',
      endDate,
      bannerImage: null,
    });
    server.on(festivalApi.deals, page([]));
    await launch(`/festival/${id}`);
    expectShown('Spring Feast', stage, message);
    expectGone('Biggest discount first');
  });
});
