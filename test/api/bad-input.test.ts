import { expect, test } from 'vitest';

import { badFields } from '../support/answers';
import { outcome } from '../support/client';
import { useWorld } from '../support/use-world';
import { book } from '../support/world';

const world = await useWorld();
const { admin } = world;
const restaurant = await world.addRestaurant();
const cityId = world.city.id;

async function sendRaw(body, headers = {}) {
  const response = await fetch(`${world.server.url}/api/v1/auth/code`, {
    method: 'POST',
    body,
    headers,
  });
  return { status: response.status, body: await response.json() };
}

test('every bad field is named at once', async () => {
  expect(await badFields(admin.post('/bookings'))).toEqual([
    'restaurantId',
    'date',
    'slot',
    'partySize',
  ]);
});

test.each([
  ['cut short', '{"phone": "98', {}],
  ['a form', 'phone=9876543210', { 'content-type': 'application/x-www-form-urlencoded' }],
  ['null', 'null', {}],
  ['a deeply nested list', '['.repeat(40_000) + ']'.repeat(40_000), {}],
  ['in another character set', '{}', { 'content-type': 'application/json; charset=latin1' }],
  ['not compressed as it says', '{}', { 'content-encoding': 'gzip' }],
])('a body that is %s is named as the fault', async (_, body, headers) => {
  expect(await badFields(sendRaw(body, headers))).toEqual(['body']);
});

test('a body over the limit is refused, with the limit', async () => {
  expect(await sendRaw(JSON.stringify({ phone: '9'.repeat(102_400) }))).toEqual({
    status: 413,
    body: { error: { code: 'too_large', message: 'Send at most 100 KB' } },
  });
});

test.each([
  ['a NUL', 'A\0B'],
  ['half an emoji', 'A\ud83c'],
])('text with %s is refused', async (_, text) => {
  expect(await badFields(admin.patch('/me', { name: text }))).toEqual(['name']);
  expect(await badFields(book(admin, restaurant, { note: text }))).toEqual(['note']);
  expect(await badFields(admin.put('/me/push-token', { token: text }))).toEqual(['token']);
});

test('an overlong idempotency key is refused', async () => {
  expect(
    await badFields(book(admin, restaurant, {}, { 'idempotency-key': 'k'.repeat(201) })),
  ).toEqual(['Idempotency-Key']);
});

test.each([
  ['limit=0', 'limit'],
  ['limit=101', 'limit'],
  ['limit=1&limit=2', 'limit'],
  ['lat=19', 'lng'],
  ['lat=&lng=72', 'lat'],
  ['lat=91&lng=72', 'lat'],
  ['lat=19&lng=NaN', 'lng'],
  ['sort=name', 'sort'],
])('the query %s names %s', async (query, field) => {
  expect(await badFields(admin.get(`/restaurants?cityId=${cityId}&${query}`))).toEqual([field]);
});

test.each([
  ['/cities', {}],
  ['/bookings', {}],
  ['/events', {}],
  ['/tickets', {}],
  ['/restaurants', { cityId, sort: 'rating' }],
  ['/restaurants', { cityId, sort: 'distance' }],
  ['/partner/bookings', { restaurantId: restaurant.id }],
])('%s refuses a cursor that it did not give', async (path, query) => {
  const endless = `2027-03-10T10:00:00.${'1'.repeat(300)}Z`;
  const keys = [
    null,
    [],
    ['\0'],
    [1, 'x'],
    [1, 2 ** 31, cityId],
    ['0000-01-01T00:00:00Z', cityId],
    [endless, cityId],
  ];
  for (const cursor of [
    'nonsense',
    ...keys.map((key) => Buffer.from(JSON.stringify(key)).toString('base64url')),
  ]) {
    expect(await badFields(admin.get(path, { ...query, cursor }))).toEqual(['cursor']);
  }
});

test('a position a hair from zero is taken as zero', async () => {
  const position = { lat: 89.9999, lng: 1e-320 };
  expect(await outcome(admin.get('/restaurants', { cityId, ...position }))).toBe('200');
  expect((await world.addRestaurant(position)).lng).toBe(0);
});

test.each([
  ['/nowhere', '404 not_found'],
  ['/restaurants/42', '404 not_found'],
  ['/restaurants/%00', '404 not_found'],
  ['/restaurants/%E0%A4', '400 invalid_input'],
])('%s answers %s', async (path, expected) => {
  expect(await outcome(admin.get(path))).toBe(expected);
});
