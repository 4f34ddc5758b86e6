import { DAY_MS } from '@aaiye/rules/time';
import fc from 'fast-check';
import { expect } from 'vitest';

import { ok, outcome } from './client';
import { cancelEvent, order } from './events';
import { callBack, openBill, refund, report } from './payments';

// An action is `{weight, input, run(scene, input)}`. The scene is `{world, servers, diners,
// restaurants, events, ordering, model}`: `ordering` is the ticket orders under way, and the model
// is a list of what has been done to each payment.
// To sell something else, add an action that opens its payment and hands it to `track`.

const index = fc.nat(999);
const pick = (list, at) => list[at % list.length];

/** The statuses that a payment may end in, given what was done to it. */
export function endingsOf({ money, wasGivenUp, refunds, event }) {
  if (!money) return ['failed'];
  if (refunds || money === 'late' || event?.isCancelled) return ['refunded'];
  return wasGivenUp ? ['paid', 'refunded'] : ['paid'];
}

async function takeMoney({ world }, entry, client, notify) {
  const { gateway, clock } = world.standIns;
  const overdueMs = clock.now() - new Date(entry.payment.expiresAt);
  entry.money ??= overdueMs >= 0 || entry.isClosed ? 'late' : 'inTime';
  gateway.decide(entry.payment.gatewayOrderId, 'paid');
  // After a week only a callback brings late money to light.
  if (notify || overdueMs > 6 * DAY_MS) await ok(callBack(client, entry.payment));
}

/** Adds a new payment to the model and, as most diners do, may pay it at once. */
async function track(scene, diner, payment, paysAtOnce, known = {}) {
  const entry = {
    ...known,
    diner,
    payment,
    refunds: 0,
    money: payment.payable ? undefined : 'inTime',
  };
  scene.model.unshift(entry);
  if (paysAtOnce) await takeMoney(scene, entry, diner, true);
}

/** Acts on one of the latest few payments, so that actions often meet, or on any. */
const onPayment = (weight, act) => ({
  weight,
  input: { payment: fc.oneof(fc.nat(2), index), server: index, flag: fc.boolean() },
  async run(scene, { payment, server, flag }) {
    const entry = pick(scene.model, payment);
    if (!entry) return;
    const via = pick(scene.servers, server);
    const admin = scene.world.admin.via(via);
    await act({ scene, entry, flag, admin, diner: entry.diner.via(via) });
  },
});

export const MONEY_ACTIONS = {
  openBill: {
    weight: 6,
    input: {
      who: index,
      where: index,
      server: index,
      billAmount: fc.integer({ min: 200, max: 4000_00 }),
      usePromo: fc.constantFrom(true, true, false),
      paysAtOnce: fc.boolean(),
    },
    async run(scene, { who, where, server, paysAtOnce, ...bill }) {
      const diner = pick(scene.diners, who);
      const client = diner.via(pick(scene.servers, server));
      const payment = await ok(openBill(client, pick(scene.restaurants, where), bill));
      await track(scene, diner, payment, paysAtOnce);
    },
  },
  // Other actions usually reach a payment before a decline does, so this one leaves them no gap.
  declineNewBill: {
    weight: 1,
    input: { who: index, where: index },
    async run(scene, { who, where }) {
      const diner = pick(scene.diners, who);
      const payment = await ok(openBill(diner, pick(scene.restaurants, where), { usePromo: true }));
      scene.world.standIns.gateway.decide(payment.gatewayOrderId, 'failed');
      await ok(callBack(diner, payment));
      await track(scene, diner, payment, false, { isClosed: true });
    },
  },
  orderTickets: {
    weight: 6,
    input: {
      who: index,
      what: index,
      server: index,
      tier: fc.constantFrom('General', 'General', 'Front row', 'Free'),
      qty: fc.integer({ min: 1, max: 3 }),
      usePromo: fc.constantFrom(true, true, false),
      paysAtOnce: fc.boolean(),
    },
    async run(scene, { who, what, server, paysAtOnce, ...fields }) {
      const [diner, event] = [pick(scene.diners, who), pick(scene.events, what)];
      // An order replaces its buyer's unpaid one, and of two under way either may come first.
      const isRival = (other) => other.diner === diner && other.event === event && !other.money;
      const attempt = { diner, event, wasGivenUp: [...scene.ordering].some(isRival) };
      for (const rival of [...scene.ordering, ...scene.model].filter(isRival))
        rival.wasGivenUp = true;

      scene.ordering.add(attempt);
      const answer = await order(diner.via(pick(scene.servers, server)), event, fields);
      scene.ordering.delete(attempt);
      if (answer.status === 201) return track(scene, diner, answer.body, paysAtOnce, attempt);
      const refusals = ['409 sold_out', event.isCancelled && '409 sales_closed'];
      expect(refusals).toContain(await outcome(answer));
    },
  },
  cancelEvent: {
    weight: 1,
    input: { server: index },
    async run({ world, servers, events: [event], model }, { server }) {
      if (event.isCancelled || model.filter((entry) => entry.event === event).length < 3) return;
      event.isCancelled = true;
      await ok(cancelEvent(world.admin.via(pick(servers, server)), event));
    },
  },
  takeMoney: onPayment(3, ({ scene, entry, diner, flag }) => takeMoney(scene, entry, diner, flag)),
  decline: onPayment(1, async ({ scene, entry, diner, flag }) => {
    entry.wasGivenUp ||= !entry.money;
    scene.world.standIns.gateway.decide(entry.payment.gatewayOrderId, 'failed');
    if (flag) await ok(callBack(diner, entry.payment));
  }),
  report: onPayment(2, async ({ entry, diner, flag }) => {
    entry.wasGivenUp ||= !flag && !entry.money;
    const { status } = await ok(report(diner, entry.payment, flag ? 'paid' : 'failed'));
    entry.isClosed ||= status === 'failed';
    if (!entry.money) expect(['created', 'failed']).toContain(status);
  }),
  repeatCallback: onPayment(2, ({ scene, entry }) =>
    Promise.all(scene.servers.map((via) => ok(callBack(entry.diner.via(via), entry.payment)))),
  ),
  refund: onPayment(3, async ({ entry, admin }) => {
    const answer = await outcome(refund(admin, entry.payment));
    expect(['200', '409 wrong_status']).toContain(answer);
    if (answer === '200') expect([++entry.refunds, entry.money]).toEqual([1, 'inTime']);
  }),
};
