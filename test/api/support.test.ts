import { expect, test } from 'vitest';

import { ok, outcome } from '../support/client';
import { addEvent, buy } from '../support/events';
import { payBill } from '../support/payments';
import { useWorld } from '../support/use-world';
import { book } from '../support/world';

const world = await useWorld();
const restaurant = await world.addRestaurant({ paysInApp: true, cashbackPercent: 10 });
const diner = await world.signIn('+919876543210');
const payment = await payBill(world, diner, restaurant);
const find = (text) => world.admin.post('/admin/support/search', { text });

test.each(['9876543210', '098765 43210', '+91 (98765) 43-210'])(
  '%s finds the person',
  async (typed) => {
    expect(await ok(find(typed))).toEqual({ kind: 'person', id: diner.user.id });
  },
);

test('a receipt code is found in any case or spacing', async () => {
  const code = payment.receiptCode;
  for (const typed of [
    code,
    ` ${code.toLowerCase()} `,
    [...code].join(' '),
    code.replace(/.{4}/, '$&–'),
  ])
    expect(await ok(find(typed)), typed).toEqual({ kind: 'payment', id: payment.id });
});

test.each([
  ['9123456780', '404 not_found'],
  ['0000-0000', '404 not_found'],
  ['98765 4321', '400 invalid_input'],
])('%s answers %s', async (typed, expected) => {
  expect(await outcome(find(typed))).toBe(expected);
});

test('an admin sees the lists that the diner does', async () => {
  await ok(book(diner, restaurant));
  await buy(world, diner, await addEvent(world));
  for (const list of ['bookings', 'payments', 'tickets', 'wallet']) {
    const seen = await ok(world.admin.get(`/admin/people/${diner.user.id}/${list}`));
    expect(seen.items).not.toEqual([]);
    expect(seen).toEqual(await ok(diner.get(`/${list}`)));
  }
});

test.each(['people', 'payments', 'team'])('an unknown id under %s is not found', async (path) => {
  expect(await outcome(world.admin.get(`/admin/${path}/${restaurant.id}`))).toBe('404 not_found');
});
