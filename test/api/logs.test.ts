import sql from 'sql-template-tag';
import { expect, onTestFinished, test, vi } from 'vitest';

import { cancel } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { captureLog } from '../support/logs';
import { useWorld } from '../support/use-world';
import { book } from '../support/world';

const world = await useWorld();

function captureEverything() {
  const { log } = world.server.ctx;
  log.level = 'debug';
  onTestFinished(() => void (log.level = 'warn'));
  return captureLog(world.server);
}

/** Without the log's own numbers, which could hold any digits by chance. */
const contentOf = (lines) =>
  JSON.stringify(
    lines.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0, hostname: '', requestId: '' })),
  );

test('a visit is logged by its routes, with no number, code, token, name or position', async () => {
  const restaurant = await world.addRestaurant();
  const lines = captureEverything();
  const diner = await world.signIn('+917012345678', 'Asha Rao');
  await ok(diner.get('/restaurants', { cityId: world.city.id, lat: 19.12345, lng: 72.98765 }));
  await diner.get('/nowhere', { lat: 19.12345 });
  await diner.post('/auth/verify', { phone: '7012345678' });
  await ok(cancel(diner, await ok(book(diner, restaurant, { note: 'Nut allergy' }))));
  await diner.pushes();

  const content = contentOf(lines);
  expect(content).toContain('/api/v1/bookings/:id/cancel');
  const secrets = [
    '7012345678',
    world.lastCode(diner.user.phone),
    diner.token,
    'device-',
    'Asha',
    'allergy',
    '19.12',
    '72.98',
  ];
  expect(secrets.filter((secret) => content.includes(secret))).toEqual([]);
});

test('a database error is logged without the row that caused it', async () => {
  const diner = await world.signIn();
  await world.db.run(sql`alter table users add constraint unforeseen check (name <> 'Ravi')`);
  const lines = captureEverything();

  expect(await outcome(diner.patch('/me', { name: 'Ravi' }))).toBe('500 server_error');
  expect(contentOf(lines)).toContain('unforeseen');
  expect(contentOf(lines)).not.toContain(diner.user.phone.slice(3));
});

test("every line about a request has the id that its answer gave, and never the caller's", async () => {
  const send = vi.spyOn(world.standIns.gateways.sms, 'send').mockRejectedValue(new Error('Down'));
  onTestFinished(() => send.mockRestore());
  const lines = captureEverything();
  const { headers } = await world.guest.post(
    '/auth/code',
    { phone: world.newPhone() },
    { 'x-request-id': 'mine' },
  );

  const requestId = headers.get('x-request-id');
  expect(requestId).toHaveLength(36);
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { requestId, msg: expect.stringContaining('could not be sent') },
    { requestId, route: '/api/v1/auth/code' },
  ]);
});

test.each([
  ['550 <919812345678@sms.example> is unknown', '550 <[hidden]> is unknown'],
  ['No customer +91 98123 45678', 'No customer +91 [hidden]'],
  ['Refused "482913 is your code"', 'Refused "[hidden] is your code"'],
  ['ExponentPushToken[aB3-x] is not registered', '[hidden] is not registered'],
  [`Bearer ${'aB3_'.repeat(11)}`, 'Bearer [hidden]'],
  ['Bad point (19.12345,72.98765)', 'Bad point ([hidden],[hidden])'],
  ['connect ECONNREFUSED 192.168.100.7:5432', 'connect ECONNREFUSED 192.168.100.7:5432'],
])('the error "%s" is logged as "%s"', (said, message) => {
  const lines = captureEverything();
  world.server.ctx.log.error({ err: new Error(said) }, 'A job failed');
  expect(JSON.parse(lines[0]).err).toMatchObject({
    message,
    stack: expect.stringContaining(`${message}\n`),
  });
});
