import { mayMention } from '@aaiye/backend/queries/privacy/holding';
import { HOLDINGS } from '@aaiye/backend/queries/privacy/index';
import { mentionsOf } from '@aaiye/backend/services/privacy/mentions';
import { DAY_MS } from '@aaiye/rules/time';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

import { allItems } from '../support/answers';
import { ok } from '../support/client';
import { dumpOf, liveFully, ZARINA } from '../support/privacy';
import { useWorld } from '../support/use-world';

const world = await useWorld();

test('every table that refers to people says how it is exported and erased', async () => {
  const tables = await world.db.rows(sql`
    select conrelid::regclass::text as name from pg_constraint
    where confrelid in ('users'::regclass, 'sessions'::regclass)
    union select table_name from information_schema.columns
    where table_schema = 'public' and column_name ~ '(user|admin|session)_ids?$|phone|email|token'`);
  expect(tables).toContainEqual({ name: 'bookings' });
  expect(
    tables.filter(({ name }) => !HOLDINGS[name]),
    'See docs/privacy.md',
  ).toEqual([]);
});

test('every column of an account is exported and erased, or says nothing of its owner', async () => {
  const impersonal = ['version', 'deletion_requested_at'];
  const kept = [...impersonal, 'id', 'is_admin', 'promo_balance', 'created_at'];
  const { columns } = await world.db.one(sql`
    select array_agg(column_name::text) as columns from information_schema.columns
    where table_schema = 'public' and table_name = 'users'`);
  const missingFrom = ({ text }) => columns.filter((name) => !text.match(`\\b${name}\\b`));
  expect(impersonal).toEqual(expect.arrayContaining(missingFrom(HOLDINGS.users.export.rows(''))));
  expect(kept).toEqual(expect.arrayContaining(missingFrom(HOLDINGS.users.erase(ZARINA))));
});

test('someone who used every feature gets it all in a file, and then leaves no trace', async () => {
  const { her, restaurant, membership } = await liveFully(world);
  const file = await ok(her.get('/me/export'));
  expect(file).toMatchObject({
    account: [
      {
        ...ZARINA,
        city: 'Mumbai',
        promoCredit: 120.5,
        notificationsTurnedOff: ['partnerPayments'],
      },
    ],
    bookings: [{ restaurant: 'Kokum House', for: '2027-03-11 13:00', note: 'No walnuts' }, {}],
    tickets: [{ event: 'Open Mic', seats: 3, admitted: 1 }],
  });
  const empty = Object.keys(file).filter((part) => !file[part].length && !/ToBeSent$/.test(part));
  expect(empty, 'Have `liveFully` use these features').toEqual([]);
  expect(JSON.stringify(file)).not.toMatch(/Asha Rao|Meera Iyer|about the dal|had paid/);
  expect(await ok(her.get('/me/deletion'))).toEqual({
    credit: 120_50,
    bookings: 1,
    tickets: 2,
    membership: 'active',
    hasRole: true,
    isLastAdmin: false,
  });

  const trace = new RegExp(
    `zarina|quettawala|97318\\D?64205|zq\\+eats|walnuts|${membership.externalSubscriptionId}`,
    'i',
  );
  const traces = async () => (await dumpOf(world)).filter((line) => trace.test(line));
  const books = () =>
    world.db.rows(sql`
      select id::text, status, payable from payments
      union all select id::text, kind, amount from promo_ledger order by 1`);
  expect((await traces()).map((line) => line.split(' ')[0])).toEqual(
    expect.arrayContaining(
      `users bookings reviews payments memberships events audit_changes idempotency_keys
        sign_in_codes rate_limits uploads`.split(/\s+/),
    ),
  );
  const before = await books();

  await ok(her.post('/me/deletion'));
  await world.passTime(7 * DAY_MS);
  expect(await traces()).toEqual([]);
  expect(await books()).toEqual(before);
  const reviews = await allItems(world.guest, `/restaurants/${restaurant.id}/reviews`);
  expect(reviews.map(({ authorName, text }) => `${authorName}: ${text}`).sort()).toEqual([
    'Asha Rao: Ask [removed] about the dal',
    'Former user: Lovely dal. Call [removed]. Love, [removed]',
  ]);
  await ok(world.admin.get('/admin/audit'));
  expect(await ok(world.admin.get(`/admin/people/${her.user.id}`))).toMatchObject({
    name: 'Former user',
    phone: '',
    role: 'diner',
  });
});

test.each([
  ['Ram K', 'The ramen is OK. Ram K.', 'The ramen is OK. *.'],
  ["Anne D'Souza", 'anne d’souza, or AnneDSouza', '*, or *'],
  ['प्रिया शर्मा', 'बहुत अच्छा - प्रिया', 'बहुत अच्छा - *'],
  ['(.*) \\ [', 'Nothing of them', 'Nothing of them'],
  ['', '(+91) 973 186 4205 and 9731864206', '(* and 9731864206'],
])('the name %j and its number are found in %j', async (name, typed, left) => {
  const { anyName } = mentionsOf({ ...ZARINA, name });
  expect(
    await world.db.one(sql`select regexp_replace(${typed}, ${anyName}, '*', 'gi') as left`),
  ).toEqual({ left });
});

test.each([
  ["Anne D'Souza", 'For ANNE d’souza'],
  ['प्रिया शर्मा', 'बहुत अच्छा - प्रिया  शर्मा'],
  ['', '(+91) 973 186-4205'],
  ['', 'ZQ+eats@post.example'],
])('the sieve for the name %j and its contacts keeps %j, and little else', async (name, typed) => {
  const { details } = mentionsOf({ ...ZARINA, name });
  const kept = await world.db.rows(sql`
    select typed from unnest(${[typed, 'Anne rang 9731864206']}::text[]) as typed
    where ${mayMention('typed', details)}`);
  expect(kept).toEqual([{ typed }]);
});
