import sql from 'sql-template-tag';
import { expect, onTestFinished, test, vi } from 'vitest';

import { expectBooksToBalance, expectLedgerToAddUp } from '../support/books';
import { clientOf, ok } from '../support/client';
import { addEvent, changeEvent, FRONT_ROW, GENERAL, order, seatsOf } from '../support/events';
import { report } from '../support/payments';
import { startWorld } from '../support/world';

/** An event on sale through two servers, with its buyers signed in. */
async function openSale(buyerCount, tiers) {
  const world = await startWorld();
  onTestFinished(world.stop);
  const servers = [world.server, await world.addServer()];
  const sessions = await world.db.rows(sql`
    with buyers as (
      insert into users (phone, created_at)
      select '+91' || 7000000000 + n, now() from generate_series(1, ${buyerCount}) n returning id
    )
    insert into sessions (user_id, token_hash, created_at)
    select id, sha256(id::text::bytea), now() from buyers returning user_id as token`);
  const buyers = sessions.map(({ token }, at) => clientOf(`${servers[at % 2].url}/api/v1`, token));
  return { world, buyers, event: await addEvent(world, { tiers }) };
}

function tally(answers) {
  const counts = {};
  for (const { status, body } of answers) {
    const answer = body.error ? `${status} ${body.error.code}: ${body.error.message}` : status;
    counts[answer] = (counts[answer] ?? 0) + 1;
  }
  return counts;
}

/** The gateway answers nobody until all fifty have seen a seat free. */
function raceFifty({ world, buyers, event }) {
  const { gateway } = world.standIns;
  const { createOrder } = gateway;
  const waiting = [];
  vi.spyOn(gateway, 'createOrder').mockImplementation(async (request) => {
    await new Promise((resume) => {
      if (waiting.push(resume) >= buyers.length) waiting.forEach((each) => each());
    });
    return createOrder(request);
  });
  return Promise.all(buyers.map((buyer) => order(buyer, event)));
}

test('of fifty who order the last five tickets at once, exactly five succeed', async () => {
  const sale = await openSale(50, [{ ...GENERAL, seats: 5 }]);
  expect(tally(await raceFifty(sale))).toEqual({ 201: 5, '409 sold_out: Sold out': 45 });
});

test('control: without the constraint, the same race oversells the tier', async () => {
  const sale = await openSale(50, [{ ...GENERAL, seats: 5 }]);
  await sale.world.db.run(sql`alter table tier_loads drop constraint tier_is_not_oversold`);
  expect(tally(await raceFifty(sale))).toEqual({ 201: 50 });
});

test('2,000 buyers rush 500 seats: 500 are sold, and the rest hear "Sold out"', async () => {
  const { world, buyers, event } = await openSale(2000, [{ ...GENERAL, seats: 500 }]);
  const answers = [];
  const queue = buyers.values();
  async function serveQueue() {
    for (const buyer of queue) {
      const answer = await order(buyer, event);
      answers.push(answer);
      if (answer.status !== 201) continue;
      world.standIns.gateway.decide(answer.body.gatewayOrderId, 'paid');
      await ok(report(buyer, answer.body, 'paid'));
    }
  }
  // Both servers and all the phones share this one process, and so its sockets.
  await Promise.all(Array.from({ length: 300 }, serveQueue));

  expect(tally(answers)).toEqual({ 201: 500, '409 sold_out: Sold out': 1500 });
  expect(await seatsOf(world, event)).toEqual({ sold: 500, held: 0, seatsLeft: 0 });
  await expectBooksToBalance(world);
}, 120_000);

test('buyers who swap tiers while an admin edits them never deadlock', async () => {
  const tiers = [GENERAL, FRONT_ROW].map((tier) => ({ ...tier, seats: 100 }));
  const { world, buyers, event } = await openSale(24, tiers);
  for (let round = 0; round < 6; round++) {
    await Promise.all([
      ...buyers.map((buyer, at) => ok(order(buyer, event, { tier: tiers[at % 2].name }))),
      ok(changeEvent(world, event, { tiers })),
    ]);
    tiers.reverse();
  }
  expect((await seatsOf(world, event)).held).toBe(12);
  await expectLedgerToAddUp(world);
});
