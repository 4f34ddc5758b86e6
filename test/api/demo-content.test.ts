import { addBookings } from '@aaiye/dev-server/demo/bookings';
import { addDeskWork } from '@aaiye/dev-server/demo/desk';
import { FLAGSHIP_NAME, SISTER_NAME } from '@aaiye/dev-server/demo/flagship';
import { addDemoContent } from '@aaiye/dev-server/demo/index';
import { addPeople } from '@aaiye/dev-server/demo/people';
import { addRestaurants } from '@aaiye/dev-server/demo/restaurants';
import { startDevServer } from '@aaiye/dev-server/dev-server';
import { optionsFrom } from '@aaiye/dev-server/serve';
import { devSettings } from '@aaiye/dev-server/settings';
import { createStandIns } from '@aaiye/dev-server/stand-ins/index';
import { TEST_LOGINS } from '@aaiye/dev-server/test-logins';
import { metresBetween } from '@aaiye/rules/geo';
import { sittingsOn } from '@aaiye/rules/slots';
import { addDays } from '@aaiye/rules/time';
import { menu } from '@aaiye/schemas/menu';
import { photoUrl } from '@aaiye/schemas/photo';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';

import { ok } from '../support/client';
import { freshDatabase } from '../support/databases';
import { useWorld } from '../support/use-world';
import { book, ist, TODAY, TOMORROW } from '../support/world';

const world = await useWorld({ content: addDemoContent });
const NOON = ist(`${TODAY} 12:00`);

const list = async (client, path, query = {}) =>
  (await ok(client.get(path, { limit: 100, ...query }))).items;
const distinct = (values) => [...new Set(values)];

const cities = await list(world.guest, '/cities');
for (const city of cities) {
  const cards = await list(world.guest, '/restaurants', { cityId: city.id });
  city.restaurants = await Promise.all(
    cards.map(({ id }) => ok(world.guest.get(`/restaurants/${id}`))),
  );
}
const restaurants = cities.flatMap((city) => city.restaurants);
const named = (name) => restaurants.find((each) => each.name === name);
const staff = await world.signIn(TEST_LOGINS.staff);
const member = await world.signIn(TEST_LOGINS.member);

test('demo content is on unless DEMO_CONTENT is off', () => {
  expect(optionsFrom(devSettings.parse({})).content).toBe(addDemoContent);
  expect(optionsFrom(devSettings.parse({ DEMO_CONTENT: 'off' })).content).toBeUndefined();
});

test('eight cities hold 160 or more restaurants, and Mumbai the most', () => {
  expect(cities).toHaveLength(8);
  expect(restaurants.length).toBeGreaterThanOrEqual(160);
  expect(cities.toSorted((a, b) => b.restaurants.length - a.restaurants.length)[0].name).toBe(
    'Mumbai',
  );
});

test.each(cities)('restaurants in $name lie within it, and share no name or cover', (city) => {
  const { length } = city.restaurants;
  expect(distinct(city.restaurants.map(({ name }) => name))).toHaveLength(length);
  expect(distinct(city.restaurants.map(({ photos }) => photos[0]))).toHaveLength(length);
  for (const restaurant of city.restaurants) {
    expect(metresBetween(city, restaurant), restaurant.name).toBeLessThan(20_000);
  }
});

test('every restaurant has three pictures, each served as a 4:3 card', async () => {
  for (const { name, photos } of restaurants) expect(distinct(photos), name).toHaveLength(3);
  for (const photo of distinct(restaurants.flatMap(({ photos }) => photos))) {
    const response = await fetch(photoUrl(world.server.url, photo, 'card'));
    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
      width: 720,
      height: 540,
    });
  }
});

test('every slot of every restaurant can be booked on some day of the week', () => {
  const week = Array.from({ length: 7 }, (_, index) => addDays(TOMORROW, index));
  for (const restaurant of restaurants) {
    const sittings = week.flatMap((date) => sittingsOn(restaurant, date, NOON));
    expect(restaurant.takesBookings, restaurant.name).toBe(true);
    expect(distinct(sittings.map(({ slot }) => slot)).sort()).toEqual(restaurant.slots);
  }
});

test('only restaurants that take payment in the app promise savings on it', () => {
  const payAtTable = restaurants.filter(({ paysInApp }) => !paysInApp);
  expect(payAtTable.length).toBeGreaterThan(0);
  for (const restaurant of payAtTable) {
    expect(restaurant).toMatchObject({
      supersaver: false,
      memberPartner: false,
      cashbackPercent: 0,
    });
  }
});

test('offers of every type run today, at most restaurants but not all', () => {
  const offering = restaurants.filter(({ offers }) => offers.length > 0);
  expect(offering.length / restaurants.length).toBeCloseTo(0.67, 1);
  expect(distinct(offering.flatMap(({ offers }) => offers.map(({ type }) => type)))).toHaveLength(
    5,
  );
  for (const { name, offers } of offering.filter(({ paysInApp }) => !paysInApp))
    expect(
      offers.filter(({ requiresInAppPay }) => requiresInAppPay),
      name,
    ).toEqual([]);
});

test.each(cities)("the festival's deals in $name beat every everyday offer", (city) => {
  const offers = city.restaurants.flatMap((each) => each.offers);
  const percents = (isFestive) =>
    offers
      .filter(({ festivalId }) => Boolean(festivalId) === isFestive)
      .map(({ percent }) => percent);
  expect(percents(true).length).toBeGreaterThanOrEqual(3);
  expect(Math.min(...percents(true))).toBeGreaterThan(Math.max(...percents(false)));
});

test.each(['rating', 'distance'])(
  "the test staff can confirm a booking at Mumbai's first card by %s",
  async (sort) => {
    const [first] = await list(world.guest, '/restaurants', { cityId: world.city.id, sort });
    expect(first.name).toBe(FLAGSHIP_NAME);

    const { id } = await ok(book(await world.signIn(), first));
    const answer = await ok(staff.post(`/partner/bookings/${id}/status`, { status: 'confirmed' }));
    expect(answer.status).toBe('confirmed');
  },
);

test.each([FLAGSHIP_NAME, SISTER_NAME])(
  '%s is open daily, with guests to expect and to answer',
  async (name) => {
    const { id: restaurantId, hours } = named(name);
    const statusesOn = async (date) =>
      (await list(staff, '/partner/bookings', { restaurantId, date })).map(({ status }) => status);

    expect(distinct(hours.map(({ day }) => day))).toHaveLength(7);
    expect(await statusesOn(TODAY)).toEqual(expect.arrayContaining(['pending', 'confirmed']));
    expect(await statusesOn(addDays(TODAY, 2))).toContain('confirmed');
  },
);

test.each(['diner', 'member'])('the test %s has past visits and one to come', async (login) => {
  const diner = await world.signIn(TEST_LOGINS[login]);
  const past = await list(diner, '/bookings', { when: 'past' });

  expect(diner.user.cityId).toBe(world.city.id);
  expect(past.filter(({ status }) => status === 'completed')).toHaveLength(3);
  expect(await list(diner, '/bookings', { when: 'upcoming' })).toMatchObject([
    { status: 'confirmed' },
  ]);
});

test('the test member waits, second in line, for a full slot at the flagship', async () => {
  expect(await list(member, '/waitlist')).toMatchObject([
    { restaurant: { name: FLAGSHIP_NAME }, date: TOMORROW, place: 2 },
  ]);
});

test('most restaurants are rated, a few are new, and every review follows a visit', async () => {
  const ratings = restaurants.filter((each) => each.ratingCount).map((each) => each.ratingAvg);
  expect(ratings.length).toBeGreaterThan(restaurants.length * 0.8);
  expect(ratings.length).toBeLessThan(restaurants.length);
  expect(ratings.filter((rating) => rating < 3.3 || rating > 4.85)).toEqual([]);
  const unfounded = await world.db.rows(sql`
    select id from reviews v where not exists (
      select from bookings b
      where (b.user_id, b.restaurant_id, b.status) = (v.user_id, v.restaurant_id, 'completed')
        and b.updated_at <= v.created_at and v.created_at <= ${NOON}
    )`);
  expect(unfounded).toEqual([]);
});

test('the test diner has about ₹500 of credit, some expiring soon, and staff have takings', async () => {
  const diner = await world.signIn(TEST_LOGINS.diner);
  const { balance, nextExpiry } = await ok(diner.get('/wallet'));
  const statuses = (await list(diner, '/payments')).map(({ status }) => status);

  expect(Math.abs(balance - 500_00)).toBeLessThan(120_00);
  expect(nextExpiry.expiresAt).toBe(addDays(TODAY, 20));
  expect(distinct(statuses).sort()).toEqual(['failed', 'paid', 'refunded']);
  const restaurantId = named(FLAGSHIP_NAME).id;
  expect(await list(staff, '/partner/payments', { restaurantId })).toHaveLength(4);
});

test('the test diner has one visit still to review', async () => {
  const diner = await world.signIn(TEST_LOGINS.diner);
  const toReview = [];
  for (const { restaurantId, restaurant } of await list(diner, '/bookings')) {
    const { review, barrier } = await ok(diner.get(`/restaurants/${restaurantId}/reviews/mine`));
    if (!review && !barrier) toReview.push(restaurant.name);
  }
  expect(toReview).toEqual([FLAGSHIP_NAME]);
});

// The services refuse a booking that breaks a rule, which would stop the server from starting.
test.each(
  ['00:05', '06:00', '12:35', '14:00', '20:05', '22:00', '23:59'].map(
    (time, index) => `${addDays(TODAY, index)} ${time}`,
  ),
)('bookings can be seeded on any weekday and at any hour: %s', async (moment) => {
  const standIns = createStandIns();
  standIns.clock.set(ist(moment));
  const other = await startDevServer({
    databaseUrl: await freshDatabase(),
    standIns,
    async content(ctx) {
      const added = await addRestaurants(ctx);
      const people = await addPeople(ctx, added);
      await addBookings(ctx, added, people);
      await addDeskWork(ctx, added, people);
    },
  });
  onTestFinished(other.stop);

  const counts = await other.ctx.db.one(sql`
      select count(*) filter (where status = 'pending') as waiting,
        count(*) filter (where updated_at > ${standIns.clock.now()}) as "fromTheFuture"
      from bookings`);
  expect(counts).toEqual({ waiting: 4, fromTheFuture: 0 });
});

test.each(cities)(
  '$name has events of every kind, each with a poster of its own',
  async ({ id: cityId }) => {
    const events = await list(member, '/events', { cityId });
    const tiers = events.flatMap((event) => event.tiers);
    expect(distinct(events.map(({ category }) => category))).toHaveLength(6);
    expect(distinct(events.map(({ picture }) => picture))).toHaveLength(events.length);
    for (const mark of ['trending', 'hosted', 'memberOnly', 'onlineOnly'])
      expect(
        events.some((event) => event[mark]),
        mark,
      ).toBe(true);
    expect(tiers.map(({ price }) => price)).toContain(0);
    expect(tiers.map(({ seatsLeft }) => seatsLeft)).toEqual(expect.arrayContaining([0, 3]));
  },
);

test("the test staff keep the door of the test diner's show tonight", async () => {
  const tickets = await list(await world.signIn(TEST_LOGINS.diner), '/tickets');
  const [door] = await list(staff, '/partner/events');
  expect(tickets).toMatchObject([{ eventId: door.id, qty: 2, status: 'valid' }]);
  expect(new Date(door.startsAt)).toEqual(new Date(ist(`${TODAY} 20:30`)));
});

test('every restaurant has a valid menu, and every city has each diet', async () => {
  for (const { id, costForTwo } of restaurants) {
    const { sections } = menu.parse(await ok(world.guest.get(`/restaurants/${id}/menu`)));
    const dearest = Math.max(...sections.flatMap(({ dishes }) => dishes.map(({ price }) => price)));
    expect(dearest / 100).toBeGreaterThan(costForTwo / 5);
    expect(dearest / 100).toBeLessThan(costForTwo);
  }
  for (const diet of ['pureVeg', 'jain', 'halal']) {
    const without = cities.filter((city) => !city.restaurants.some((each) => each[diet]));
    expect(
      without.map(({ name }) => name),
      diet,
    ).toEqual([]);
  }
});
