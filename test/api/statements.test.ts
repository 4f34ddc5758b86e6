import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { allItems, badFields } from '../support/answers';
import { ok, outcome } from '../support/client';
import { addEvent, buy } from '../support/events';
import { addOffer } from '../support/offers';
import { atGateway, earnCredit, openBill, payBill, recorded, refund } from '../support/payments';
import { useWorld } from '../support/use-world';
import { ist, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();
afterEach(() => vi.restoreAllMocks());

/** Stops the clock, so that a payment can fall on the very millisecond of midnight. */
const stopClockAt = (instant) => vi.spyOn(world.standIns.clock, 'now').mockReturnValue(instant);
const pathOf = ({ id }) => `/admin/restaurants/${id}/statement`;
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

async function fileOf(restaurant, period) {
  const url = `${world.server.url}/api/v1${pathOf(restaurant)}/csv?${new URLSearchParams(period)}`;
  const answer = await fetch(url, { headers: { authorization: `Bearer ${world.admin.token}` } });
  expect(answer.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  return Buffer.from(await answer.arrayBuffer()).toString();
}

const DAYS = ['2027-03-30', '2027-03-31', '2027-04-01'];
// India's midnight from both sides, and UTC's.
const TIMES = ['00:00:00.000', '05:29:59.999', '05:30:00.000', '23:59:59.999'];
const moment = fc.constantFrom(...DAYS.flatMap((day) => TIMES.map((time) => `${day} ${time}`)));
const visit = fc.record({
  moments: fc.tuple(moment, moment).map((both) => both.toSorted()),
  billAmount: fc.integer({ min: 200, max: 5_00_000_00 }),
  usePromo: fc.boolean(),
  fate: fc.constantFrom('kept', 'kept', 'refunded', 'refunded', 'late', 'ticket', 'elsewhere'),
});

/** Plays a visit out, and gives what it should add to the restaurant's statements. */
async function play(restaurant, diner, { moments: [first, second], fate, ...bill }) {
  stopClockAt(ist(first));
  if (fate === 'ticket') {
    const event = await addEvent(world, { startsAt: ist('2027-04-09 20:00') });
    await ok(refund(world.admin, await buy(world, diner, event)));
  }
  if (fate === 'elsewhere') await earnCredit(world, diner, 123_45);
  if (fate === 'late') {
    const payment = await ok(openBill(diner, restaurant, bill));
    await atGateway(world, payment, 'failed', true);
    await atGateway(world, payment, 'paid', true);
    expect(await recorded(diner, payment)).toMatchObject({ status: 'refunded' });
  }
  if (fate !== 'kept' && fate !== 'refunded') return [];

  const payment = await payBill(world, diner, restaurant, bill);
  const earned = { day: first.slice(0, 10), owed: bill.billAmount - payment.discount };
  if (fate === 'kept') return [earned];
  stopClockAt(ist(second));
  await ok(refund(world.admin, payment));
  return [earned, { day: second.slice(0, 10), owed: -earned.owed }];
}

test("every period's total, lines and file hold what was paid on its days, less what was refunded on them", async () => {
  const property = fc.asyncProperty(
    fc.array(visit, { minLength: 4, maxLength: 8 }),
    async (visits) => {
      const restaurant = await world.addRestaurant({ paysInApp: true, cashbackPercent: 7 });
      await addOffer(world, restaurant, { percent: 15 });
      const diner = await world.signIn();
      const entries = [];
      for (const each of visits) entries.push(...(await play(restaurant, diner, each)));

      for (const period of DAYS.flatMap((from, at) => DAYS.slice(at).map((to) => ({ from, to })))) {
        const due = entries.filter(({ day }) => period.from <= day && day <= period.to);
        const amounts = due.map(({ owed }) => owed);
        const refunds = amounts.filter((owed) => owed < 0);
        expect(await ok(world.admin.get(pathOf(restaurant), period))).toMatchObject({
          owed: sum(amounts),
          earned: sum(amounts) - sum(refunds),
          refunded: sum(refunds),
          payments: amounts.length - refunds.length,
          refunds: refunds.length,
        });

        const lines = await allItems(world.admin, `${pathOf(restaurant)}/lines`, {
          ...period,
          limit: 2,
        });
        expect(lines.map(({ owed }) => owed).sort()).toEqual(amounts.toSorted());

        const rows = parse(await fileOf(restaurant, period), { bom: true, columns: true });
        expect(rows.pop()['Owed (₹)']).toBe(String(sum(amounts) / 100));
        expect(rows.map((row) => `${row.Date} ${row['Owed (₹)']}`).sort()).toEqual(
          due.map(({ day, owed }) => `${day} ${owed / 100}`).sort(),
        );
      }
    },
  );
  await fc.assert(property, { numRuns: 12 });
}, 120_000);

test("the file keeps amounts as numbers, and codes and people's text as text", async () => {
  const restaurant = await world.addRestaurant({
    name: '=चाय "Co"',
    locality: '',
    paysInApp: true,
  });
  const diner = await world.signIn();
  await earnCredit(world, diner, 19_99);
  stopClockAt(ist(`${TODAY} 23:59`));
  const payment = await payBill(world, diner, restaurant, { billAmount: 1_024_10, usePromo: true });
  stopClockAt(ist(`${TOMORROW} 00:00`));
  await ok(refund(world.admin, payment, '-2 naan;=1+1'));

  const name = `"'=चाय ""Co"", Mumbai"`;
  const code = `#${payment.receiptCode.slice(0, 4)}-${payment.receiptCode.slice(4)}`;
  expect((await fileOf(restaurant, { from: TODAY, to: TOMORROW })).split('\r\n')).toEqual([
    '\ufeffRestaurant,Date,Time (IST),Entry,Receipt,Bill (₹),Discount (₹),Paid by diner (₹),Promo credit (₹),Owed (₹),Refund reason',
    `${name},2027-03-10,23:59,Payment,${code},1024.1,0,1004.11,19.99,1024.1,`,
    `${name},2027-03-11,00:00,Refund,${code},-1024.1,0,-1004.11,-19.99,-1024.1,"'-2 naan;=1+1"`,
    `${name},,,"Total, 2027-03-10 to 2027-03-11",,0,0,0,0,0,`,
    '',
  ]);
});

test('a statement needs a real restaurant, and a period of up to 366 days in order', async () => {
  const path = pathOf(await world.addRestaurant());
  const to = (day) => ({ from: TODAY, to: day });
  expect(await outcome(world.admin.get(path, to('2028-03-09')))).toBe('200');
  for (const each of [path, `${path}/lines`, `${path}/csv`, '/admin/overview']) {
    for (const day of ['2028-03-10', '2027-03-09', '2027-04-31']) {
      expect(await badFields(world.admin.get(each, to(day)))).toEqual(['to']);
    }
  }
  expect(await outcome(world.admin.get(pathOf(world.city), to(TODAY)))).toBe('404 not_found');
});
