import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';

import { LIMITS } from '@aaiye/backend/core/limits';
import { MINUTE_MS } from '@aaiye/rules/time';
import sql from 'sql-template-tag';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { badFields } from '../support/answers';
import { clientOf, ok, outcome } from '../support/client';
import { captureLog } from '../support/logs';
import { useWorld } from '../support/use-world';
import { startWorld } from '../support/world';

const world = await useWorld();
const ask = (phone) => world.guest.post('/auth/code', { phone });
const verify = (phone, code = world.lastCode(phone)) =>
  world.guest.post('/auth/verify', { phone, code });
const guess = (phone) => verify(phone, world.lastCode(phone) === '111111' ? '222222' : '111111');
const together = async (count, call) =>
  (await Promise.all(Array.from({ length: count }, () => outcome(call())))).sort();

async function phoneWithCode() {
  const phone = world.newPhone();
  await ok(ask(phone));
  return phone;
}

function drawNext(...numbers) {
  vi.spyOn(crypto, 'randomInt').mockImplementation(() => numbers.shift());
  syncBuiltinESMExports();
}

afterEach(() => {
  vi.restoreAllMocks();
  syncBuiltinESMExports();
});

test.each(['004217', ' 004 217 '])(
  'the code 004217 keeps its zeros, and is taken as "%s"',
  async (typed) => {
    drawNext(4217);
    const phone = await phoneWithCode();

    expect(world.standIns.inbox.list(phone)[0].text).toMatch(/^004217 is your Aaiye code/);
    expect(await badFields(verify(phone, '4217'))).toEqual(['code']);
    expect(await outcome(verify(phone, typed))).toBe('200');
  },
);

test('a number makes one account, however it is typed', async () => {
  const phone = '+917012345678';
  await ok(ask('070123 45678'));
  const first = await ok(verify('7012345678', world.lastCode(phone)));
  await ok(ask('+91-70123-45678'));
  const second = await ok(verify(phone));

  expect(first.user).toMatchObject({ phone, name: '', role: 'diner', promoBalance: 0 });
  expect(second.user).toEqual(first.user);
  expect(second.accessToken).not.toBe(first.accessToken);
});

test('a code lasts five minutes', async () => {
  const [prompt, late] = [await phoneWithCode(), await phoneWithCode()];
  await world.passTime(4.5 * MINUTE_MS);
  expect(await outcome(verify(prompt))).toBe('200');
  await world.passTime(0.5 * MINUTE_MS);
  expect(await outcome(verify(late))).toBe('400 code_expired');
});

test('a code works once, even when it is sent many times together', async () => {
  const phone = await phoneWithCode();
  expect(await together(6, () => verify(phone))).toEqual([
    '200',
    ...Array(5).fill('400 code_expired'),
  ]);
});

test("only a number's own, latest code works", async () => {
  drawNext(100_001, 100_002, 100_003);
  const phone = await phoneWithCode();
  await ok(ask(phone));
  await phoneWithCode();

  expect(await outcome(verify(phone, '100001'))).toBe('400 wrong_code');
  expect(await outcome(verify(phone, '100003'))).toBe('400 wrong_code');
  expect(await outcome(verify(phone, '100002'))).toBe('200');
});

test('the fifth try can be the right one', async () => {
  const phone = await phoneWithCode();
  await together(4, () => guess(phone));
  expect(await outcome(verify(phone))).toBe('200');
});

test('of twenty wrong codes sent together, only five are tried', async () => {
  const phone = await phoneWithCode();
  expect(await together(20, () => guess(phone))).toEqual([
    ...Array(5).fill('400 wrong_code'),
    ...Array(15).fill('429 too_many_requests'),
  ]);
  expect(await outcome(verify(phone))).toBe('429 too_many_requests');
});

test("asking again doesn't give the tries back, and a quarter of an hour does", async () => {
  const phone = await phoneWithCode();
  await together(5, () => guess(phone));
  await world.passTime(14 * MINUTE_MS);
  await ok(ask(phone));
  expect(await outcome(verify(phone))).toBe('429 too_many_requests');

  await world.passTime(MINUTE_MS + 1000);
  expect(await outcome(guess(phone))).toBe('400 wrong_code');
  expect(await outcome(verify(phone))).toBe('200');
});

test('a number is sent five codes in a quarter of an hour, and told how long to wait', async () => {
  const phone = world.newPhone();
  await together(8, () => ask(phone));
  const { status, headers, body } = await ask(phone.slice(3));

  expect(world.standIns.inbox.list(phone)).toHaveLength(5);
  expect([status, body.error.message]).toEqual([
    429,
    'Too many codes asked for. Try again in 15 minutes',
  ]);
  await world.passTime((Number(headers.get('retry-after')) + 5) * 1000);
  expect(await outcome(ask(phone))).toBe('200');
});

test('an address has one allowance across numbers and servers, whatever it claims to be', async () => {
  const signInCallsPerAddress = { ...LIMITS.signInCallsPerAddress, count: 3 };
  const limited = await startWorld({ limits: { signInCallsPerAddress } });
  onTestFinished(limited.stop);
  const elsewhere = clientOf(`${(await limited.addServer()).url}/api/v1`);
  const call = (client, path, headers?) =>
    outcome(client.post(path, { phone: limited.newPhone(), code: '123456' }, headers));
  await limited.passTime(16 * MINUTE_MS);

  for (const client of [limited.guest, elsewhere, limited.guest]) {
    expect(await call(client, '/auth/code')).toBe('200');
  }
  const claim = { 'x-forwarded-for': '203.0.113.9' };
  expect(await call(elsewhere, '/auth/code', claim)).toBe('429 too_many_requests');
  expect(await call(elsewhere, '/auth/verify')).toBe('429 too_many_requests');
  await limited.passTime(16 * MINUTE_MS);
  expect(await call(elsewhere, '/auth/code')).toBe('200');
});

test('the answers are the same whether or not a number has an account', async () => {
  const answersFor = async (phone) =>
    [await verify(phone, '123456'), await ask(phone), await guess(phone)].map(
      ({ status, body }) => [status, body],
    );
  const { user } = await world.signIn();
  expect(await answersFor(world.newPhone())).toEqual(await answersFor(user.phone));
});

test('no table holds a code or a token in the clear', async () => {
  const { token } = await world.signIn();
  const phone = await phoneWithCode();
  const code = world.lastCode(phone);
  const { dump } = await world.db.transaction(async (tx) => {
    await tx.run(sql`set local xmlbinary = hex`);
    return tx.one(sql`select schema_to_xml('public', false, false, '')::text as dump`);
  });
  const hex = (bytes) => Buffer.from(bytes).toString('hex').toUpperCase();

  expect(dump).toContain(phone);
  expect(dump).toContain(hex(crypto.hash('sha256', token, 'buffer')));
  expect(dump).not.toMatch(new RegExp(`\\b${code}\\b`));
  for (const secret of [token, hex(token), hex(code), hex(crypto.hash('sha256', code, 'buffer'))]) {
    expect(dump).not.toContain(secret);
  }
});

test("signing out ends that device's token and no other", async () => {
  const phone = await world.signIn();
  const tablet = await world.signIn(phone.user.phone);
  await ok(phone.post('/auth/sign-out'));

  expect(await outcome(phone.get('/me'))).toBe('401 unauthorized');
  expect(await outcome(tablet.get('/me'))).toBe('200');
});

test('an SMS that fails is owned up to, and the code sent before it still works', async () => {
  const phone = await phoneWithCode();
  const log = captureLog(world.server);
  vi.spyOn(world.standIns.gateways.sms, 'send').mockRejectedValue(
    new Error(`No route to ${phone}`),
  );

  expect(await outcome(ask(phone))).toBe('503 code_not_sent');
  expect(log.join()).toContain('could not be sent');
  expect(log.join()).not.toContain(phone.slice(3));
  expect(await outcome(verify(phone))).toBe('200');
});
