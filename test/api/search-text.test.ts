import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const here = { lat: world.city.lat, lng: world.city.lng };

// Nearest first.
const PLACES = [
  ['Copper Handi', 'Biryani', 'Juhu'],
  ['Nawab Biryani House', 'Mughlai', 'Salt Lake'],
  ['Dosa Junction', 'South Indian', 'Juhu'],
  ['Paneer Bhawan', 'North Indian', 'Sector 15'],
  ['Red Lantern Terrace', 'Chinese', 'Sector 18'],
  ['Red Lantern', 'Chinese', 'Salt Lake'],
  ["McTavish's", 'Burger', 'Juhu'],
  ['Pizza Loft', 'Italian', 'Indiranagar'],
  ['Barbecue Republic', 'Grill', 'Juhu'],
  ['Crème Café', 'Desserts', 'Juhu'],
  ['Cake Walk', 'Bakery', 'Juhu'],
  ['The Fig & Olive', 'Andhra', 'Juhu'],
  ['Phulka Zaika', 'Tandoori', 'Juhu'],
  ['100% Rasoi', 'Thali', 'Juhu'],
  ['मसाला घर', 'Thali', 'Juhu'],
];
await Promise.all(
  PLACES.map(([name, cuisine, locality], index) =>
    world.addRestaurant({ name, cuisines: [cuisine], locality, lat: here.lat + index / 100 }),
  ),
);

const search = (q, query = {}) =>
  world.guest.get('/restaurants', { cityId: world.city.id, ...here, q, ...query });
const namesFor = async (q, query = {}) =>
  (await ok(search(q, query))).items.map(({ name }) => name);

test.each([
  ['Nawab Biryani House', ['biriyani', 'briyani', 'briya', 'navab', 'house nawab', 'nwaab house']],
  ['Dosa Junction', ['dhosa', 'dossa', 'dosa juncton', 'dosa in juhu', 'dosa resturant near me']],
  ['Paneer Bhawan', ['panir', 'paner bhavan', 'north indian food', 'sec 15']],
  ['Red Lantern', ['red lantern', 'chineese salt lake', 'lantern saltlake', 'lantern sl']],
  ["McTavish's", ['mctavishs', 'mc tavishs', 'McTavish’s', 'mctavish juhu', 'mc tavsihs']],
  ['Pizza Loft', ['pizzaloft', 'pizaloft', 'pizzalfot', 'pijja', 'italian indira nagar']],
  ['Barbecue Republic', ['barbeque republic', 'bbq republic', 'barbequerepublic']],
  ['Crème Café', ['creme cafe', 'CRÈME', 'cafe creme']],
  ['The Fig & Olive', ['fig and olive', 'fig & olive', 'fig n olive', 'the fig', 'and']],
  ['Phulka Zaika', ['fulka', 'jaika', 'phulka ka zaika', 'tanduri']],
  ['100% Rasoi', ['100%', '"rasoi"']],
  ['मसाला घर', ['मसाला', 'घर मसा']],
])('%s comes first however it is typed', async (name, typings) => {
  for (const q of typings) expect((await namesFor(q))[0], q).toBe(name);
});

test.each([
  ['Nawab Biryani House', 'nawab biryani house restaurant in salt lake'],
  ['The Fig & Olive', 'the fig and olive near me'],
])('%s stays in the results at every letter', async (name, q) => {
  for (let length = 1; length <= q.length; length++) {
    expect(await namesFor(q.slice(0, length)), q.slice(0, length)).toContain(name);
  }
});

test('a name outranks a nearer cuisine, unless a sort is chosen', async () => {
  const ranked = ['Nawab Biryani House', 'Copper Handi'];
  expect(await namesFor('biryani')).toEqual(ranked);
  expect(await namesFor('biryani', { sort: 'distance' })).toEqual(ranked.toReversed());
});

test('an exact spelling outranks a nearer lookalike', async () => {
  const cityId = (await world.addCity()).id;
  await world.addRestaurant({ cityId, name: 'Gulab Bhawan' });
  await world.addRestaurant({ cityId, name: 'Gulab Bhavan', lat: 19.2 });
  expect(await namesFor('bhavan', { cityId })).toEqual(['Gulab Bhavan', 'Gulab Bhawan']);
});

test.each([
  ['adhra', 'Andhra', 'Madras'],
  ['anddhra', 'Andhra', 'Chandra'],
  ['koreean', 'Korean', 'Coriander'],
])('%s means the cuisine %s, not a place called %s', async (q, cuisine, name) => {
  const cityId = (await world.addCity()).id;
  await world.addRestaurant({ cityId, name });
  await world.addRestaurant({ cityId, name: 'Meant', cuisines: [cuisine], lat: 19.2 });
  expect((await namesFor(q, { cityId }))[0]).toBe('Meant');
});

test('a short real word and a number are not taken for slips', async () => {
  expect(await namesFor('cake')).toEqual(['Cake Walk']);
  expect(await namesFor('sector 18')).toEqual(['Red Lantern Terrace']);
});

test('fillers alone leave every restaurant in', async () => {
  expect(await namesFor('restaurants near me')).toEqual(PLACES.map(([name]) => name));
});

test.each(['%', '_', "'", '\\', ':*', 'dosa | pizza', '!dosa & pizza', 'sushi'])(
  '%s is only text, and nothing here has it',
  async (q) => expect(await namesFor(q)).toEqual([]),
);

test('any text gets an answer', async () => {
  const syntax = fc.constantFrom(...'ab1 \'"\\:*&|!()<->~^%_\u1680\u00a0\u0301×ß');
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: syntax }));
  await fc.assert(
    fc.asyncProperty(text, async (q) => {
      expect(await outcome(search(q))).toBe('200');
    }),
    { examples: [['ﷺ'.repeat(100)], ['a '.repeat(50)], ['a\u1680b']] },
  );
});

test('a new name is corrected at once, and the old one is forgotten', async () => {
  const cityId = (await world.addCity()).id;
  const { id } = await world.addRestaurant({ cityId, name: 'Tulsi' });
  await ok(world.admin.patch(`/admin/restaurants/${id}`, { name: 'Tulip Mango' }));
  expect(await namesFor('mnago', { cityId })).toEqual(['Tulip Mango']);

  await ok(world.admin.patch(`/admin/restaurants/${id}`, { name: 'Tango' }));
  expect(await namesFor('tulip', { cityId })).toEqual([]);
  expect(await namesFor('mango', { cityId })).toEqual(['Tango']);
});

test('an edit does not wait for a long import that has the same words, and both count', async () => {
  const cityId = (await world.addCity()).id;
  const saffron = { cityId, name: 'Saffron', cuisines: ['Goan'] };
  await world.addRestaurant(saffron);
  await world.db.transaction(async (tx) => {
    await tx.run(sql`
      insert into restaurants (city_id, name, cuisines, lat, lng)
      values (${cityId}, 'Saffron', '{Goan}', 19, 72)`);
    await world.addRestaurant(saffron);
  });

  expect(await namesFor('safrfon', { cityId })).toHaveLength(3);
  const { items } = await ok(world.guest.get('/cuisines', { cityId }));
  expect(items).toEqual([{ name: 'Goan', restaurants: 3 }]);
});
