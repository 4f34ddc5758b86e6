import { ROUTES } from '@aaiye/backend/api/v1/index';
import { pathOf } from '@aaiye/schemas/endpoint';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { FRIDAY, FRIDAY_NIGHTS } from '../support/bookings';
import { ok } from '../support/client';
import { showIn } from '../support/events';
import { settled } from '../support/imports';
import { offerAt, SPRING_FEAST } from '../support/offers';
import { atGateway } from '../support/payments';
import { complete, pastDiner, writeReview } from '../support/reviews';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const description = await ok(world.guest.get('/openapi.json'));
const endpoints = ROUTES.map(({ endpoint }) => endpoint);
const nameOf = ({ method, path }) => `${method} ${path}`;

test('every route is described once, and nothing else is', () => {
  const described = Object.entries(description.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method} ${path.replace('/api/v1', '').replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(described.sort()).toEqual(endpoints.map(nameOf).sort());
});

test('every reference leads to a shape', () => {
  const references = [...JSON.stringify(description).matchAll(/#\/components\/schemas\/(\w+)/g)];
  expect(new Set(references.map(([, name]) => name))).toEqual(
    new Set(Object.keys(description.components.schemas)),
  );
});

test('a route is described with its token, input, limits and conflicts', () => {
  const { post } = description.paths['/api/v1/bookings'];
  expect(post).toMatchObject({
    security: [{ token: [] }],
    parameters: [{ in: 'header', name: 'Idempotency-Key' }],
    responses: { 201: {}, 409: { description: expect.stringContaining('slot_full') } },
  });
  expect(post.requestBody.content['application/json'].schema.properties.partySize).toMatchObject({
    minimum: 1,
    maximum: 20,
  });
});

test('a query parameter is described as required just when the server requires it', () => {
  for (const { method, path, query } of endpoints.filter(({ query }) => query)) {
    const { parameters } = description.paths[`/api/v1${path.replace(/:(\w+)/g, '{$1}')}`][method];
    const described = parameters
      .filter((each) => each.in === 'query' && each.required)
      .map(({ name }) => name);
    expect(described, path).toEqual(
      Object.keys(query.shape).filter((name) => !query.shape[name].safeParse(undefined).success),
    );
  }
});

// A new route fails here until a call to it is added.
test('a real answer from every JSON route has exactly its described shape', async () => {
  const uncalled = new Set(
    endpoints.filter(({ response }) => !(response instanceof z.ZodFile)).map(nameOf),
  );
  async function check(name, input?, params?, search = '') {
    const endpoint = endpoints.find((each) => nameOf(each) === name);
    const { status, body } = await world.admin[endpoint.method](
      pathOf(endpoint, params) + search,
      input,
    );
    expect(status, name).toBe(endpoint.creates ? 201 : 200);
    // Parsing drops what is not described, so this catches a leaked field too.
    expect(endpoint.response.parse(body), name).toEqual(body);
    expect(body.items ?? body.affected, name).not.toEqual([]);
    uncalled.delete(name);
    return body;
  }

  const phone = world.newPhone();
  await check('post /auth/code', { phone });
  await check('post /auth/verify', { phone, code: world.lastCode(phone) });

  const position = { lat: 18.52, lng: 73.85 };
  const city = await check('post /admin/cities', { name: 'Pune', ...position });
  await check('patch /admin/cities/:id', { active: true }, city);
  await check('get /admin/cities');
  await check('get /admin/cities/:id', undefined, city);
  await check('get /cities');

  const place = { cityId: city.id, ...position };
  const restaurant = await check('post /admin/restaurants', { cityId: city.id, name: 'Amber' });
  await check('patch /admin/restaurants/:id', { ...place, ...FRIDAY_NIGHTS }, restaurant);
  await check('put /admin/staff', {
    phone: world.admin.user.phone,
    restaurantIds: [restaurant.id],
  });

  const festival = await check('post /admin/festivals', SPRING_FEAST);
  await check('patch /admin/festivals/:id', { name: 'Holi Feast' }, festival);
  const offer = await check('post /admin/offers', offerAt(restaurant));
  await check('patch /admin/offers/:id', { festivalId: festival.id }, offer);
  await check('get /admin/offers');
  await check('get /admin/offers/:id', undefined, offer);
  await check('get /admin/festivals');
  await check('get /admin/festivals/:id', undefined, festival);
  await check('get /festivals/:id', undefined, festival);
  await check('get /festivals/:id/deals', { cityId: city.id }, festival);
  await check('get /restaurants/:id/offers', undefined, restaurant);

  await check('get /restaurants', place);
  await check('patch /admin/restaurants/:id', { cuisines: ['Goan'] }, restaurant);
  await check('get /cuisines', place);
  const event = await check('post /admin/events', showIn(city));
  await check('get /home', place);
  await check('get /restaurants/:id', undefined, restaurant);
  await check('get /restaurants/:id/slots', { date: FRIDAY }, restaurant);
  await check('get /restaurants/:id/next-slots', { partySize: 2 }, restaurant);

  const day = { restaurantId: restaurant.id, date: FRIDAY };
  const booking = await check('post /bookings', {
    ...day,
    slot: '20:00',
    partySize: 2,
    offerId: offer.id,
  });
  await check('get /bookings');
  await check('get /bookings/:id', undefined, booking);

  const shut = { ...FRIDAY_NIGHTS, hours: [] };
  await check('get /partner/restaurants');
  await check('get /partner/restaurants/:id/days', undefined, restaurant);
  await check('get /partner/bookings', day);
  await check('post /partner/bookings/:id/status', { status: 'confirmed' }, booking);
  await check('post /partner/restaurants/:id/schedule/preview', shut, restaurant);
  await check('put /partner/restaurants/:id/schedule', shut, restaurant);
  await check('post /admin/schedules/preview', { ...shut, restaurants: { ids: [restaurant.id] } });
  await check('patch /admin/schedules', { ...shut, restaurants: { ids: [restaurant.id] } });
  await check('get /admin/restaurants');
  await check('get /admin/restaurants/:id', undefined, restaurant);
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } });
  await check('post /admin/photos', new Blob([await dot.png().toBuffer()]));
  await check('post /bookings/:id/cancel', undefined, booking);

  const visited = await world.addRestaurant();
  const table = { restaurantId: visited.id, date: FRIDAY, slot: '20:00', partySize: 2 };
  await complete(world, await check('post /bookings', table));
  const words = { stars: 5, text: 'A lovely evening.' };
  const review = await check('post /restaurants/:id/reviews', words, visited);
  await check('patch /reviews/:id', { stars: 4 }, review);
  await check('get /restaurants/:id/reviews', undefined, visited);
  await check('get /restaurants/:id/reviews/summary', undefined, visited);
  await check('get /restaurants/:id/reviews/mine', undefined, visited);
  await check('delete /reviews/:id', undefined, review);
  const reported = await ok(writeReview(await pastDiner(world, visited), visited));
  await check('post /reviews/:id/reports', { reason: 'spam' }, reported);
  await check('get /admin/reviews');
  await check('post /admin/reviews/:id/decision', { decision: 'hide' }, reported);

  await check('get /features');
  const till = await world.addRestaurant({ paysInApp: true, cashbackPercent: 10 });
  const bill = { restaurantId: till.id, billAmount: 2000_00, usePromo: true };
  await check('post /admin/offers', offerAt(till));
  await check('get /restaurants/:id/bill-terms', undefined, till);
  await check('post /payments/quote', bill);
  const payment = await check('post /payments', bill);
  await atGateway(world, payment);
  await check('post /payments/callback', { orderId: payment.gatewayOrderId });
  await check('post /payments/:id/outcome', { outcome: 'paid' }, payment);
  await check('get /payments/:id', undefined, payment);
  await check('get /payments');
  await check('get /wallet');
  await check('get /partner/payments', { restaurantId: till.id });
  await check('get /admin/payments/:id/refund', undefined, payment);
  await check('post /admin/payments/:id/refund', { reason: 'Charged twice' }, payment);
  const march = { from: '2027-03-01', to: '2027-03-31' };
  await check('get /admin/overview', march);
  await check('get /admin/restaurants/:id/statement', march, till);
  await check('get /admin/restaurants/:id/statement/lines', march, till);

  await check('patch /admin/events/:id', { joinUrl: 'https://meet.example/mic' }, event);
  await check('put /admin/events/:id/door-staff', { phones: [phone] }, event);
  await check('get /admin/events/:id', undefined, event);
  await check('get /events');
  await check('get /events/:id', undefined, event);
  await check('post /tickets', { eventId: event.id, tier: 'Free', qty: 2, usePromo: false });
  const [ticket] = (await check('get /tickets')).items;
  await check('get /tickets/:id', undefined, ticket);
  await check('post /partner/check-ins/preview', ticket);
  await check('post /partner/check-ins', ticket);
  await check('get /admin/events', { when: 'any' });
  await check('get /admin/events/:id/cancel', undefined, event);
  await check('post /admin/events/:id/cancel', { reason: 'Rain' }, event);
  await check('get /partner/events');
  await check('get /partner/events/:id', undefined, event);

  const list = new Blob(['name,city\nJade,Pune']);
  const upload = await settled(world, await check('post /admin/imports', list, {}, '?fileName=a'));
  await check('put /admin/imports/:id/columns', upload.choice, upload);
  await check('post /admin/imports/:id/start', await settled(world, upload), upload);
  await check('get /admin/imports/:id', undefined, await settled(world, upload));
  await check('get /admin/imports');

  const { proof } = await ok(world.dev.post('/store', {}));
  await check('post /membership', { proof });
  await check('post /membership/notification', { subscriptionId: proof });
  await check('get /membership');
  await check('get /membership/overview');

  const hired = { phone: world.newPhone(), admin: false, restaurantIds: [till.id] };
  const member = await check('post /admin/team', hired);
  await check('post /admin/team/search', {});
  await check('get /admin/team/:id', undefined, member);
  await check('patch /admin/team/:id', { admin: true }, member);
  await check('post /admin/team/:id/remove', {}, member);
  const person = await check('post /admin/support/search', { text: world.admin.user.phone });
  for (const part of ['', '/bookings', '/payments', '/tickets', '/wallet'])
    await check(`get /admin/people/:id${part}`, undefined, person);
  await check('get /admin/payments/:id', undefined, payment);
  await check('get /admin/audit');

  await check('patch /me', { cityId: city.id });
  await check('get /me');
  const email = 'asha@example.com';
  await check('post /me/email/code', { email });
  await check('put /me/email', { email, code: world.lastCode(email) });
  await check('patch /me/notifications', { bookings: false });
  await check('get /me/notifications');
  await check('put /me/push-token', { token: 'device' });
  await check('get /me/export');
  await check('get /me/deletion');
  await ok((await world.signIn()).post('/me/deletion'));
  await check('get /admin/deletions');
  await check('patch /admin/team/:id', { admin: true }, member);
  await check('post /auth/sign-out');
  world.admin = await world.signIn(hired.phone);
  await check('post /me/deletion');
  expect([...uncalled]).toEqual([]);
});
