import { DAY_MS, MINUTE_MS } from '@aaiye/rules/time';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

import { expectBooksToBalance, expectLedgerToAddUp } from '../support/books';
import { addEvent } from '../support/events';
import { endingsOf, MONEY_ACTIONS } from '../support/money-actions';
import { recorded } from '../support/payments';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const servers = [world.server, await world.addServer()];
const restaurants = [
  await world.addRestaurant({ paysInApp: true, cashbackPercent: 20 }),
  await world.addRestaurant({ paysInApp: true, cashbackPercent: 3, supersaver: true }),
];

const action = fc.oneof(
  ...Object.entries(MONEY_ACTIONS).map(([name, { weight, input }]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), fc.record(input)),
  })),
);
/** A round's actions all run at once, and then time passes. */
const round = fc.record({
  actions: fc.array(action, { minLength: 3, maxLength: 10 }),
  thenMs: fc.constantFrom(0, 0, 0, 20_000, 11 * MINUTE_MS, 40 * DAY_MS, 150 * DAY_MS),
});

async function passTime(ms) {
  const catchUp = () => Promise.all(servers.map(({ jobs }) => jobs.catchUp()));
  const { clock } = world.standIns;
  await catchUp();
  clock.set(new Date(clock.now().getTime() + ms));
  await catchUp();
}

async function play(rounds) {
  const diners = [await world.signIn(), await world.signIn()];
  const farOff = { startsAt: '2999-01-01T00:00:00Z' };
  const events = [await addEvent(world, farOff), await addEvent(world, farOff)];
  const scene = { world, servers, diners, restaurants, events, ordering: new Set(), model: [] };
  for (const { actions, thenMs } of rounds) {
    await Promise.all(actions.map(([name, input]) => MONEY_ACTIONS[name].run(scene, input)));
    if (thenMs) await passTime(thenMs);
    await expectLedgerToAddUp(world);
  }
  await passTime(8 * DAY_MS);
  await expectBooksToBalance(world);
  for (const entry of scene.model) {
    expect(endingsOf(entry)).toContain((await recorded(entry.diner, entry.payment)).status);
  }
}

test('the books balance after any mix of bills, tickets, failures, callbacks, refunds and expiries', async () => {
  const rounds = fc.array(round, { minLength: 8, maxLength: 14 });
  // A race doesn't repeat itself on demand, so a failing run is reported as it is.
  await fc.assert(fc.asyncProperty(rounds, play), { numRuns: 15, endOnFailure: true });

  const reached = await world.db.rows(sql`
    select concat_ws(' ', status, failure) as state from payments
    union select concat('tickets ', status) from payments where event_id is not null
    union select concat(kind, ' ', sign(amount)) from promo_ledger`);
  expect(reached.map(({ state }) => state)).toEqual(
    expect.arrayContaining([
      ...['paid', 'refunded', 'refunded abandoned'],
      ...['failed declined', 'failed cancelled', 'failed abandoned'],
      ...['tickets paid', 'tickets failed', 'tickets refunded', 'ticketRedeem -1'],
      ...['cashback 1', 'billRedeem -1', 'refund 1', 'refund -1', 'expiry -1'],
    ]),
  );
});
