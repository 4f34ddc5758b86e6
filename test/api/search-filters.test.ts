import { insertFields } from '@aaiye/backend/queries/fields';
import { metresBetween } from '@aaiye/rules/geo';
import { isOpenAt } from '@aaiye/rules/hours';
import { addDays, dayOf, HOUR_MS, later, weekdayOf } from '@aaiye/rules/time';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';

import { allItems, badFields, idsOf } from '../support/answers';
import { slotsOn } from '../support/bookings';
import { ok } from '../support/client';
import { useWorld } from '../support/use-world';
import { ist, TODAY } from '../support/world';

const world = await useWorld();
const cityId = world.city.id;
const oneOf = fc.constantFrom;
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const sometimes = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 5 }, { arbitrary, weight: 1 });
const dayFrom = (min, max) => between(min, max).map((count) => addDays(TODAY, count));
const time = oneOf('00:00', '01:30', '02:00', '11:00', '18:00', '23:59');
const SLOTS = ['00:00', '00:30', '01:30', '02:00', '10:59', '11:00', '18:00', '23:00', '23:59'];
// A coarse grid, so that many places tie on distance.
const near = (degrees) => between(-2, 2).map((step) => degrees + step / 47);

const festival = await world.db.one(sql`
  insert into festivals (name, start_date, end_date)
  values ('Spring Feast', ${addDays(TODAY, -1)}, ${addDays(TODAY, 3)}) returning *`);

const offer = fc
  .record({
    kind: oneOf(
      ['percentBill', 20],
      ['percentBill', 5],
      ['percentFood', 50],
      ['buffet', 10],
      ['buffet'],
      ['freeDish'],
    ),
    requiresInAppPay: fc.boolean(),
    validFrom: dayFrom(-20, 0),
    validTo: dayFrom(0, 20),
    days: fc.oneof(fc.constant([]), fc.subarray([0, 1, 2, 3, 4, 5, 6])),
    festivalId: sometimes(oneOf(festival.id)),
    archived: sometimes(fc.boolean()),
  })
  .map(({ kind: [type, percent], ...rest }) => ({ type, percent, description: 'Deal', ...rest }));

const places = fc.sample(
  fc.noBias(
    fc.record({
      id: fc.uuid(),
      name: oneOf('Amber Lantern', 'Lantern', 'Copper Kettle', 'Amber Kettle'),
      locality: oneOf('Juhu', 'Lantern Square'),
      cuisines: fc.subarray(['Thai', 'GOAN', 'North Indian']),
      lat: near(19.08),
      lng: near(72.88),
      costForTwo: oneOf(0, 300, 800, 2500),
      ratingAvg: oneOf(0, 3.5, 13 / 3, 5),
      ratingCount: between(1, 3),
      hours: fc.array(fc.record({ day: between(0, 6), open: time, close: time })),
      slots: fc.subarray(SLOTS),
      capacityPerSlot: oneOf(0, 4, 6, 6),
      paysInApp: fc.boolean(),
      supersaver: fc.boolean(),
      memberPartner: fc.boolean(),
      pureVeg: oneOf(true, true, false),
      jain: oneOf(true, true, false),
      halal: oneOf(true, true, false),
      fiveStarBuffet: sometimes(oneOf(true)),
      archived: sometimes(fc.boolean()),
      cityId: oneOf(cityId, cityId, cityId, (await world.addCity()).id),
      offers: fc.array(offer, { maxLength: 4 }),
    }),
  ),
  70,
);
for (const { offers, hours, ...fields } of places) {
  const row = insertFields({ ...fields, hours: JSON.stringify(hours) });
  await world.db.run(sql`insert into restaurants ${row}`);
  for (const each of offers) {
    await world.db.run(
      sql`insert into offers ${insertFields({ ...each, restaurantId: fields.id })}`,
    );
  }
}

const FLAGS = [
  'pureVeg',
  'jain',
  'halal',
  'paysInApp',
  'supersaver',
  'memberPartner',
  'fiveStarBuffet',
  'openNow',
  'buffet',
];
const filters = fc.record({
  ...Object.fromEntries(FLAGS.map((flag) => [flag, sometimes(oneOf(true, true, false))])),
  q: oneOf(undefined, undefined, undefined, 'lantern', 'la', 'kettle amber'),
  cuisine: sometimes(oneOf('thai', 'Goan', 'THAI, north indian', 'Indian')),
  distanceKm: sometimes(oneOf(1, 3, 5, 10)),
  minRating: sometimes(oneOf(0, 3.5, 4.5)),
  minCost: sometimes(oneOf(0, 300, 800)),
  maxCost: sometimes(oneOf(800, 2499)),
  sort: oneOf(undefined, 'distance', 'rating', 'discount'),
  // Only the usual page size runs on the shared plans.
  limit: oneOf(3, 7, 100, undefined, undefined),
});

/** The best percent off the whole bill, when paid in the app and when not. */
function billPercentsOf(offers) {
  const onBill = offers.filter(({ type }) => type === 'percentBill');
  return [onBill, onBill.filter(({ requiresInAppPay }) => !requiresInAppPay)].map((usable) =>
    Math.max(0, ...usable.map(({ percent }) => percent)),
  );
}

function cardOf(place, from, now, day = dayOf(now)) {
  const offers = place.offers.filter(
    ({ archived, validFrom, validTo, days, festivalId }) =>
      !archived &&
      validFrom <= day &&
      day <= validTo &&
      (!days.length || days.includes(weekdayOf(day))) &&
      (!festivalId || (festival.start_date <= day && day <= festival.end_date)),
  );
  return {
    ...place,
    hasOffer: offers.length > 0,
    percent: Math.max(0, ...offers.map(({ percent = 0 }) => percent)),
    billPercents: billPercentsOf(offers),
    buffet: place.fiveStarBuffet || offers.some(({ type }) => type === 'buffet'),
    openNow: isOpenAt(place.hours, now),
    metres: metresBetween(from, place),
  };
}

const hasWords = (text, q = '') => q.split(' ').every((word) => text.toLowerCase().includes(word));

function passes(card, query) {
  const { q, cuisine, distanceKm = Infinity, minRating = 0, minCost = 0, maxCost } = query;
  const cuisines = cuisine?.toLowerCase().split(', ');
  return (
    card.cityId === cityId &&
    !card.archived &&
    FLAGS.every((flag) => card[flag] || !query[flag]) &&
    hasWords(`${card.name} ${card.locality}`, q) &&
    (!cuisines || card.cuisines.some((name) => cuisines.includes(name.toLowerCase()))) &&
    card.metres <= distanceKm * 1000 &&
    card.ratingAvg >= minRating &&
    card.costForTwo >= minCost &&
    (maxCost === undefined || (card.costForTwo > 0 && card.costForTwo <= maxCost))
  );
}

function plainSearch(query, now) {
  const { q, sort, lat } = query;
  const rankOf = ({ name }) => (name.toLowerCase() === q ? 0 : hasWords(name, q) ? 1 : 2);
  const orders = {
    distance: (a, b) => a.metres - b.metres || (a.id < b.id ? -1 : 1),
    rating: (a, b) =>
      b.ratingAvg - a.ratingAvg || b.ratingCount - a.ratingCount || (a.id < b.id ? 1 : -1),
    discount: (a, b) => b.percent - a.percent || orders.rating(a, b),
  };
  const order = orders[sort ?? (lat ? 'distance' : 'rating')];
  return places
    .map((place) => cardOf(place, lat ? query : world.city, now, query.date))
    .filter((card) => passes(card, query))
    .sort((a, b) => (sort ? 0 : rankOf(a) - rankOf(b)) || order(a, b));
}

const dealsFound = (cards) =>
  cards.map(({ id, offer }) => ({
    id,
    hasOffer: offer !== null,
    percent: offer?.percent ?? 0,
    billPercents: billPercentsOf(offer ? [offer, ...(offer.billOffers ?? [])] : []),
  }));

test('any mix of filters, sort and paging gives just what a plain filter over all rows gives', async () => {
  const position = oneOf({}, { lat: 19.0512, lng: 72.8931 }, { lat: 19.1, lng: 72.85 });
  const instant = fc.tuple(dayFrom(-8, 8), time).map((parts) => ist(parts.join(' ')));
  let pagedRuns = 0;
  await fc.assert(
    fc.asyncProperty(filters, position, instant, async (chosen, from, now) => {
      const query = JSON.parse(JSON.stringify({ cityId, ...chosen, ...from }));
      world.standIns.clock.set(now);
      const found = await allItems(world.guest, '/restaurants', query);

      expect(plainSearch(query, now)).toMatchObject(dealsFound(found));
      if (found.length > (query.limit ?? 20)) pagedRuns += 1;
    }),
    { numRuns: 200, unbiased: true },
  );
  expect(pagedRuns).toBeGreaterThan(40);
});

/** Takes seats in about a third of all slots, and closes some dates and slots. */
async function fillAndCloseSlots() {
  const everySlot = sql`restaurants r, unnest(slots) as slot, generate_series(-1, 32) as step,
    lateral (select ${TODAY}::date + step as day, abs(hashtext(r.id || slot || step) % 60) as lot) d`;
  await world.db.run(sql`
    insert into slot_loads
    select r.id, (day + slot::time) at time zone interval '+05:30', 1 + lot % 6, 6
    from ${everySlot} where lot < 20`);
  await world.db.run(sql`
    insert into closures (restaurant_id, date, slot)
    select distinct r.id, day, case when lot > 50 then slot end from ${everySlot} where lot > 48`);
  onTestFinished(() => world.db.run(sql`delete from closures`));
}

async function freeBySlotsRoute(place, { date, time: wanted, partySize }) {
  const at = ist(`${addDays(date, wanted < '05:00' ? 1 : 0)} ${wanted}`);
  const days = [-1, 0, 1].map((step) => slotsOn(world.guest, place, addDays(date, step)));
  return (await Promise.all(days))
    .flat()
    .filter(
      (slot) => slot.seatsLeft >= partySize && Math.abs(new Date(slot.startsAt) - at) <= HOUR_MS,
    )
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
}

test('a search for a table gives just the places and times that the slots route has free', async () => {
  await fillAndCloseSlots();
  const tables = fc.record({
    // Today, Saturday as the week turns, and either side of the horizon.
    date: oneOf(-1, 0, 0, 0, 3, 3, 29, 30, 30, 31).map((count) => addDays(TODAY, count)),
    time: oneOf('00:00', '00:30', '01:00', '03:00', '10:00', '12:00', '18:30', '23:00', '23:30'),
    partySize: oneOf(1, 4, 5, 6),
  });
  const instant = fc
    .tuple(oneOf(...SLOTS), oneOf(-30_000, 0))
    .map(([slot, ms]) => later(ist(`${TODAY} ${slot}`), ms));
  const wide = filters.map(({ q, sort, limit, distanceKm }) => ({ q, sort, limit, distanceKm }));
  let slotsFound = 0;
  await fc.assert(
    fc.asyncProperty(fc.oneof(filters, wide), tables, instant, async (chosen, table, now) => {
      const query = JSON.parse(JSON.stringify({ cityId, ...chosen, ...table, openNow: false }));
      world.standIns.clock.set(now);
      const found = await allItems(world.guest, '/restaurants', query);

      const cards = plainSearch(query, now);
      const free = await Promise.all(cards.map((card) => freeBySlotsRoute(card, table)));
      expect(cards.filter((_, index) => free[index].length)).toMatchObject(dealsFound(found));
      expect(found.map(({ freeSlots }) => freeSlots)).toEqual(free.filter(({ length }) => length));
      slotsFound += free.flat().length;
    }),
    { numRuns: 40, unbiased: true },
  );
  expect(slotsFound).toBeGreaterThan(25);
});

test.each([
  ['Saturday', 5, '2027-03-13 01:00', true],
  ['Friday', 5, '2027-03-12 01:00', false],
  ['the closing minute', 5, '2027-03-13 02:00', false],
  ['Sunday, as the week turns', 6, '2027-03-14 01:00', true],
])('open now follows a night past midnight: %s', async (_, day, now, isOpen) => {
  const { id } = await world.addCity();
  await world.addRestaurant({ cityId: id, hours: [{ day, open: '18:00', close: '02:00' }] });
  world.standIns.clock.set(ist(now));
  const found = await allItems(world.guest, '/restaurants', { cityId: id, openNow: true });
  expect(idsOf(found)).toHaveLength(Number(isOpen));
});

const search = (query) => world.guest.get('/restaurants', { cityId, ...query });

test.each([
  ['q', { q: 'a'.repeat(101) }],
  ['cursor', { cursor: 'next' }],
  ['cursor', { cursor: 'next', q: '%' }],
  ['lat', { lat: 91, lng: 72 }],
  ['lng', { lat: 19 }],
  ['time', { date: TODAY, partySize: 2 }],
  ['partySize', { date: TODAY, time: '20:00', partySize: 21 }],
  ['minCost', { minCost: 900, maxCost: 800 }],
])('a bad %s is refused by name: %o', async (field, query) => {
  expect(await badFields(search(query))).toEqual([field]);
});

test('a cursor is refused under any other order', async () => {
  const orders = [
    ...['distance', 'rating', 'discount'].map((sort) => ({ sort })),
    { q: 'amber' },
    { q: 'amber', lat: 19, lng: 72 },
  ];
  for (const order of orders) {
    const { nextCursor: cursor } = await ok(search({ ...order, limit: 1 }));
    for (const other of orders.filter((each) => each !== order)) {
      expect(await badFields(search({ ...other, cursor }))).toEqual(['cursor']);
    }
  }
});
