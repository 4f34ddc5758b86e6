import { expoPushSender } from '@aaiye/backend/gateways/expo-push';
import { queueMessages } from '@aaiye/backend/queries/messages/queue';
import { HOUR_MS, MINUTE_MS } from '@aaiye/rules/time';
import sql from 'sql-template-tag';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { ok } from '../support/client';
import { startPushRelay } from '../support/push-relay';
import { useWorld } from '../support/use-world';

const world = await useWorld({ logLevel: 'silent' });
let relay, logged;

function connect(accessToken) {
  const log = { error: (fields) => logged.push(fields) };
  world.standIns.gateways.push = expoPushSender({ log, accessToken, httpAgent: relay.httpAgent });
}

async function device(name = crypto.randomUUID()) {
  const person = await world.signIn();
  const token = `ExponentPushToken[${name}]`;
  await ok(person.put('/me/push-token', { token }));
  return { userId: person.user.id, token };
}

async function push(devices, words = {}) {
  const content = { title: 'Confirmed', body: 'Gulmohar', path: '/booking/1', ...words };
  await queueMessages(
    world.db,
    devices.map(({ userId }) => ({ userId, topic: 'bookings', content })),
  );
  await world.server.jobs.catchUp();
}

const countFor = ({ token }) => relay.taken.filter(({ to }) => to === token).length;

beforeEach(async () => {
  relay = await startPushRelay('secret');
  logged = [];
  connect('secret');
});
afterEach(() => world.db.run(sql`delete from push_receipts`));

test('pushes go a hundred to a request, each naming the screen that it opens', async () => {
  const phone = await device();
  await push(Array(230).fill(phone));
  expect(relay.sizes).toEqual([100, 100, 30]);
  expect(relay.taken[0]).toMatchObject({
    to: phone.token,
    title: 'Confirmed',
    body: 'Gulmohar',
    data: { path: '/booking/1' },
  });
});

test.each(['🎉', '\u0001'])('a long push of %j is shortened to fit', async (character) => {
  await push([await device()], { title: character.repeat(2000), body: character.repeat(2000) });
  expect(relay.taken).toMatchObject([{ body: `${character.repeat(399)}…` }]);
});

test('each error inside a 200 is dealt with in its own way, and no token is logged', async () => {
  const phones = [await device(), await device(), await device(), await device()];
  const [, busy, misconfigured, gone] = phones;
  relay.ticketErrors = {
    [busy.token]: 'MessageRateExceeded',
    [misconfigured.token]: 'InvalidCredentials',
    [gone.token]: 'DeviceNotRegistered',
  };
  await push(phones);
  expect(logged).toEqual([{ reason: 'MessageRateExceeded' }, { reason: 'InvalidCredentials' }]);

  relay.ticketErrors = {};
  await world.passTime(HOUR_MS);
  expect(phones.map(countFor)).toEqual([1, 1, 0, 0]);
  await push(phones);
  expect(phones.map(countFor)).toEqual([2, 2, 1, 0]);
});

test("another project's token holds up nobody's push", async () => {
  const phones = [await device(), await device('foreign'), await device()];
  await push(phones);
  expect(phones.map(countFor)).toEqual([1, 1, 1]);
});

test.each([
  ['is down', () => (relay.isDown = true), 502],
  ['refuses the access token', () => connect('stale'), 401],
])('a push waits while the relay %s', async (_, fail, status) => {
  const phone = await device();
  fail();
  await push([phone]);
  expect(logged).toMatchObject([{ status }]);

  relay.isDown = false;
  connect('secret');
  await world.passTime(MINUTE_MS);
  expect(countFor(phone)).toBe(1);
});

test('a push that always fails is given up', async () => {
  const phone = await device();
  relay.ticketErrors[phone.token] = 'ProviderError';
  await push([phone]);
  await world.db.run(sql`update message_queue set attempts = 74`);
  await world.passTime(HOUR_MS);
  await world.passTime(HOUR_MS);
  expect(relay.sizes).toEqual([1, 1]);
  expect(await world.db.rows(sql`select id from message_queue`)).toEqual([]);
});

test('receipts are read after 15 minutes, until they are ready, and drop a device that is gone', async () => {
  const phones = [await device(), await device()];
  relay.receiptErrors[phones[1].token] = 'DeviceNotRegistered';
  relay.hasReceipts = false;
  await push(phones);
  await world.passTime(14 * MINUTE_MS);
  expect(relay.receiptReads).toBe(0);
  await world.passTime(MINUTE_MS);
  expect(relay.receiptReads).toBe(1);

  relay.hasReceipts = true;
  await world.passTime(15 * MINUTE_MS);
  await world.passTime(HOUR_MS);
  expect(relay.receiptReads).toBe(2);
  await push(phones);
  expect(phones.map(countFor)).toEqual([2, 1]);
});
