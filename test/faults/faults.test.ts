import sql from 'sql-template-tag';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { allItems, idsOf } from '../support/answers';
import { expectBooksToBalance } from '../support/books';
import { startWorld } from '../support/world';
import { FAULTS } from './faults';
import { watchQueue } from './queue-watch';
import { runStorm } from './storm';

const faultCount = Number(process.env.FAULTS ?? 2 * Object.keys(FAULTS).length);
const seed = process.env.TEST_SEED ?? 'faults';

/** Where a booking can get to from each status. */
const ONWARD = {
  pending: /./,
  confirmed: /confirmed|cancelled|seated|noShow|completed/,
  noShow: /noShow|seated|completed/,
  seated: /seated|completed/,
  cancelled: /cancelled/,
  rejected: /rejected/,
};

const NEWS_OF = {
  confirmed: /confirmed/,
  rejected: /couldn't take/,
  cancelled: /cancelled/,
  seated: /seated/,
  noShow: /no-show/,
  completed: /completed/,
  paid: /^Paid|ticket is ready/,
  refunded: /refunded|ticket is cancelled/,
};

const world = await startWorld();
let storm, bookings, payments, tickets, queued;

beforeAll(
  async () => {
    const listQueued = await watchQueue(world);
    storm = await runStorm(world, { seed, faultCount });
    const everyones = async (path) =>
      (await Promise.all(storm.cast.diners.map((diner) => allItems(diner, path)))).flat();
    [bookings, payments] = await Promise.all(['/bookings', '/payments'].map(everyones));
    tickets = await world.db.rows(sql`select id, qr_code as "qrCode", admitted from tickets`);
    queued = await listQueued();
  },
  120_000 + faultCount * 5000,
);

afterAll(async () => {
  await world.stop();
  if (!storm || !process.env.FAULTS) return;
  const { struck, traffic, sent, errors } = storm;
  const outcomes = [
    ...struck.map((kind) => `fault, ${kind}`),
    ...bookings.map(({ status }) => `booking: ${status}`),
    ...payments.map(({ status, tickets }) => `${tickets ? 'ticket order' : 'bill'}: ${status}`),
    ...tickets.flatMap(({ admitted }) => Array(admitted).fill('guest admitted')),
    ...queued.map(({ channel }) => `queued: ${channel}`),
    ...Object.entries(sent).flatMap(([channel, all]) => all.map(() => `sent: ${channel}`)),
    ...errors.map(({ err }) => `logged: ${err.message}`),
  ];
  console.table({ ...traffic, ...tally(outcomes.sort()) });
});

const withId = (records, wanted) => records.find(({ id }) => id === wanted);

/** The channel of each message that was queued to tell a diner of that status. */
const newsOf = ({ id }, status) =>
  queued
    .filter(({ content }) => content.path.endsWith(`/${id}`) && NEWS_OF[status].test(content.title))
    .map(({ channel }) => channel)
    .sort();

function tally(items) {
  const counts = {};
  for (const item of items) counts[item] = (counts[item] ?? 0) + 1;
  return counts;
}

test('the load did some of everything, and the faults got in its way', () => {
  expect(storm.struck).toHaveLength(faultCount);
  expect(storm.traffic.unanswered).toBeGreaterThan(faultCount);
  expect(bookings.map(({ status }) => status)).toEqual(
    expect.arrayContaining(['confirmed', 'cancelled', 'rejected', 'completed']),
  );
  expect(payments.filter(({ promoUsed }) => promoUsed).map(({ status }) => status)).toEqual(
    expect.arrayContaining(['paid', 'failed', 'refunded']),
  );
  expect(tickets.some(({ admitted }) => admitted)).toBe(true);
  expect(Object.keys(storm.traffic)).toEqual(
    expect.arrayContaining(['refused: slot_full', 'refused: sold_out']),
  );
});

test('the bookings are those acknowledged, and no acknowledged change is undone', () => {
  const told = storm.told.bookings;
  expect(idsOf(bookings).sort()).toEqual(told.map(({ booking }) => booking.id).sort());
  for (const { booking, statuses, asked } of told) {
    const { status, startsAt, partySize } = withId(bookings, booking.id);
    expect(booking).toMatchObject({ startsAt, partySize });
    for (const acknowledged of statuses) expect(status).toMatch(ONWARD[acknowledged]);
    expect(['confirmed', ...asked]).toContain(status === 'completed' ? 'seated' : status);
  }
});

test('the payments are those acknowledged, and only those refunded have lost their money', () => {
  const told = storm.told.payments;
  expect(idsOf(payments).sort()).toEqual(told.map(({ payment }) => payment.id).sort());
  for (const entry of told) {
    const { status, payable, promoUsed, paidAt } = withId(payments, entry.payment.id);
    expect(entry.payment).toMatchObject({ payable, promoUsed });
    if (entry.status === 'paid') expect(status).toBe(entry.isRefunded ? 'refunded' : 'paid');
    if (entry.status === 'failed') expect(paidAt).toBeNull();
  }
});

test('a ticket has admitted just the guests that the door was told to let in', () => {
  for (const { ticket, admitted } of storm.told.tickets) {
    expect(withId(tickets, ticket.id)).toMatchObject({ qrCode: ticket.qrCode, admitted });
  }
});

test('no slot is overfull, and none has lost a seat', async () => {
  const wrong = await world.db.rows(sql`
    select * from slot_loads full join (
      select restaurant_id, starts_at,
        coalesce(sum(party_size) filter (where status in ('pending', 'confirmed')), 0) as booked
      from bookings group by 1, 2
    ) counted using (restaurant_id, starts_at)
    where seats_held is distinct from booked or booked > capacity`);
  expect(wrong).toEqual([]);
});

test('no tier is oversold, the ledger adds up, and the gateway agrees with it', () =>
  expectBooksToBalance(world));

test('each change queued its messages once, and one that was rolled back queued none', () => {
  for (const { booking, statuses } of storm.told.bookings) {
    const { status } = withId(bookings, booking.id);
    for (const taken of [...statuses.slice(1), status]) {
      expect(newsOf(booking, taken)).toEqual(['push']);
    }
    for (const ending of ['cancelled', 'rejected', 'completed']) {
      if (ending !== status) expect(newsOf(booking, ending)).toEqual([]);
    }
  }
  const onBothIf = (isDue) => (isDue ? ['mail', 'push'] : []);
  for (const payment of payments) {
    expect(newsOf(payment, 'paid')).toEqual(onBothIf(payment.paidAt));
    expect(newsOf(payment, 'refunded')).toEqual(onBothIf(payment.status === 'refunded'));
  }
  const toStaff = queued.filter(({ content }) => content.title.startsWith('New booking'));
  expect(toStaff).toHaveLength(bookings.length);
});

test('every queued message went out, and nothing else did', () => {
  // A push to staff gains the diner's name only as it is sent.
  const name = `${storm.cast.diners[0].user.name} · `;
  const gistOf = (to, { title, body }) => [to, title, body.replace(name, '')].join('\n\n');
  const due = tally(queued.map(({ to, content }) => gistOf(to, content)));
  const sent = tally([
    ...storm.sent.push.map(({ token, content }) => gistOf(token, content)),
    ...storm.sent.mail.map(({ to, text }) => [to, ...text.split('\n\n', 2)].join('\n\n')),
  ]);
  expect(Object.keys(sent).sort()).toEqual(Object.keys(due).sort());
  expect(Object.keys(due).filter((gist) => sent[gist] < due[gist])).toEqual([]);
});

test('the servers logged no deadlock, nor any error but the faults themselves', () => {
  // PostgreSQL is shared with other tests, so it may be full when a server reconnects.
  const fault =
    /terminat|not queryable|ECONNRESET|EPIPE|too many clients|fetch failed|Promise timed out/;
  expect(storm.errors.filter(({ err }) => !fault.test(err.message))).toEqual([]);
});
