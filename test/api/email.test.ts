import { HOUR_MS, MINUTE_MS } from '@aaiye/rules/time';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { badFields } from '../support/answers';
import { ok, outcome } from '../support/client';
import { addEmail, addressOf } from '../support/email';
import { useWorld } from '../support/use-world';

const world = await useWorld({ logLevel: 'silent' });
const { guest, standIns } = world;
const emailOf = async (person) => (await ok(person.get('/me'))).email;
const ask = (person, email) => person.post('/me/email/code', { email });
const verify = (person, email, code) => outcome(person.put('/me/email', { email, code }));
const other = (code) => (code === '000000' ? '111111' : '000000');

afterEach(() => vi.restoreAllMocks());

describe('an address', () => {
  test('replaces the old one only once it is verified, and can be removed', async () => {
    const diner = await world.signIn();
    const old = await addEmail(world, diner);
    await ok(ask(diner, ' Asha.Rao+food@Example.com '));
    expect(await emailOf(diner)).toBe(old);

    const email = 'asha.rao+food@example.com';
    expect(await verify(diner, email, world.lastCode(email))).toBe('200');
    expect(await emailOf(diner)).toBe(email);
    await ok(diner.patch('/me', { email: null }));
    expect(await verify(diner, email, world.lastCode(email))).toBe('400 code_expired');
    expect(await emailOf(diner)).toBeNull();
  });

  test('has a code that is no good for another address, another account or signing in', async () => {
    const diner = await world.signIn();
    const email = addressOf(diner);
    await ok(ask(diner, email));
    const code = world.lastCode(email);
    expect(await verify(diner, 'else@example.com', code)).toBe('400 wrong_code');
    expect(await verify(await world.signIn(), email, code)).toBe('400 code_expired');
    expect(await outcome(guest.post('/auth/verify', { phone: diner.user.phone, code }))).toBe(
      '400 code_expired',
    );
  });

  test('allows five wrong codes', async () => {
    const diner = await world.signIn();
    const email = addressOf(diner);
    await ok(ask(diner, email));
    for (let tries = 0; tries < 5; tries++)
      await verify(diner, email, other(world.lastCode(email)));
    expect(await verify(diner, email, world.lastCode(email))).toBe('429 too_many_requests');
  });

  test('gets five codes an hour, and an account asks for five', async () => {
    const [diner, stranger] = [await world.signIn(), await world.signIn()];
    const email = addressOf(diner);
    for (let asked = 0; asked < 5; asked++) await ok(ask(diner, email));
    expect(await outcome(ask(diner, 'fresh@example.com'))).toBe('429 too_many_requests');
    expect(await outcome(ask(stranger, email))).toBe('429 too_many_requests');
    await world.passTime(HOUR_MS);
    expect(await outcome(ask(diner, email))).toBe('200');
  });

  test.each(['', 'asha', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'such as %j is refused',
    async (email) => expect(await badFields(ask(world.admin, email))).toEqual(['email']),
  );

  test('cannot be set by editing the profile, though sending it back unchanged is fine', async () => {
    const diner = await world.signIn();
    const patch = { name: 'Ravi', email: addressOf(diner) };
    expect(await outcome(diner.patch('/me', patch))).toBe('400 email_unverified');
    expect(await ok(diner.get('/me'))).toEqual(diner.user);
    await addEmail(world, diner);
    expect(await ok(diner.patch('/me', patch))).toMatchObject(patch);
  });
});

describe('a sign-in code by mail', () => {
  const askByMail = (phone, extra = {}) =>
    ok(guest.post('/auth/code', { phone, channel: 'mail', ...extra }));
  const signIn = (phone, code) => outcome(guest.post('/auth/verify', { phone, code }));

  test('goes to the verified address, never to one that is pending or given with it', async () => {
    const diner = await world.signIn();
    const email = await addEmail(world, diner);
    await ok(ask(diner, 'pending@example.com'));
    const send = vi.spyOn(standIns.gateways.mail, 'send');
    await askByMail(diner.user.phone, { email: 'given@example.com' });

    expect(send.mock.calls).toMatchObject([[{ to: email }]]);
    expect(await signIn(diner.user.phone, world.lastCode(email))).toBe('200');
  });

  test('is answered alike with an address, without one, and with no account', async () => {
    const diner = await world.signIn();
    const email = await addEmail(world, diner);
    for (const phone of [diner.user.phone, (await world.signIn()).user.phone, world.newPhone()]) {
      expect(await askByMail(phone)).toEqual({});
      const guess = other(world.lastCode(email));
      expect(await signIn(phone, guess)).toBe('400 wrong_code');
      await world.passTime(5 * MINUTE_MS);
      expect(await signIn(phone, guess)).toBe('400 code_expired');
    }
  });

  test.each([
    ['is down', () => Promise.reject(new Error('Down'))],
    ['hangs', () => new Promise(() => {})],
  ])('is answered alike when the mail server %s', async (_, send) => {
    const diner = await world.signIn();
    await addEmail(world, diner);
    vi.spyOn(standIns.gateways.mail, 'send').mockImplementation(send);
    expect(await askByMail(diner.user.phone)).toEqual({});
  });

  test('with no address leaves the texted code its five minutes, and no more', async () => {
    const [prompt, late] = [world.newPhone(), world.newPhone()];
    for (const phone of [prompt, late]) await ok(guest.post('/auth/code', { phone }));
    await world.passTime(4 * MINUTE_MS);
    for (const phone of [prompt, late]) await askByMail(phone);
    expect(await signIn(prompt, world.lastCode(prompt))).toBe('200');
    await world.passTime(MINUTE_MS);
    expect(await signIn(late, world.lastCode(late))).toBe('400 wrong_code');
  });
});
