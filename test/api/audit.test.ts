import { audited } from '@aaiye/backend/services/audit/recording';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test, vi } from 'vitest';

import { allItems } from '../support/answers';
import { mark } from '../support/bookings';
import { ok, outcome } from '../support/client';
import { npmRun } from '../support/commands';
import { close, ring } from '../support/desk';
import { addEvent, buy, checkIn, doorStaffOf } from '../support/events';
import { payBill, refund } from '../support/payments';
import { pastDiner, writeReview } from '../support/reviews';
import { useWorld } from '../support/use-world';
import { book, ist, TODAY } from '../support/world';

const world = await useWorld();
const { admin, db } = world;
const restaurant = await world.addRestaurant({ name: 'Amber', paysInApp: true });
const diner = await world.signIn();

/** The entries that some work adds, oldest first. */
async function entriesOf(work) {
  const before = await allItems(admin, '/admin/audit');
  await work();
  return (await allItems(admin, '/admin/audit')).reverse().slice(before.length);
}

test('an edit is entered with who, when, the record and just what changed', async () => {
  const { id } = await world.addRestaurant({ name: 'Basil' });
  const pune = await world.addCity({ name: 'Pune' });
  const patch = { name: 'Basil', cityId: pune.id, costForTwo: 900 };
  expect(await entriesOf(() => ok(admin.patch(`/admin/restaurants/${id}`, patch)))).toMatchObject([
    {
      admin: { id: admin.user.id, name: 'Meera Iyer' },
      createdAt: expect.stringContaining(ist(`${TODAY} 12:00`).toISOString().slice(0, 15)),
      what: 'Changed a restaurant',
      records: [
        {
          name: 'Basil',
          pageId: id,
          changes: [
            { field: 'cityId', from: 'Mumbai', to: 'Pune' },
            { field: 'costForTwo', from: 1200, to: 900 },
          ],
        },
      ],
    },
  ]);
});

test('each write is told once in plain words, partner routes included', async () => {
  const entries = await entriesOf(async () => {
    const event = await addEvent(world);
    await doorStaffOf(world, event);
    const ticket = await buy(world, diner, event);
    const scan = () => ok(checkIn(admin, ticket, {}, { 'idempotency-key': 'one' }));
    await scan().then(scan);
    await ok(admin.patch(`/admin/events/${event.id}`, { archived: true }));
    await ok(mark(admin, await ok(book(diner, restaurant)), 'confirmed'));
    const review = await ok(writeReview(await pastDiner(world, restaurant), restaurant));
    await ok(admin.post(`/admin/reviews/${review.id}/decision`, { decision: 'hide' }));
    await ok(ring(admin, restaurant));
    const closure = await ok(close(admin, restaurant, { slot: '13:00' }));
    await ok(admin.delete(`/partner/closures/${closure.id}`));
  });
  expect(entries.map(({ what, records }) => `${what}: ${records[0].name}`)).toEqual([
    'Added an event: Open Mic',
    "Changed an event's door staff: Open Mic",
    'Let guests in: Asha Rao at Open Mic',
    'Archived an event: Open Mic',
    'Confirmed a booking: Asha Rao at Amber',
    'Hid a review: Asha Rao on Amber',
    'Took a phone booking: A guest at Amber',
    'Closed a date or a slot: Amber',
    'Reopened a date or a slot: Amber',
  ]);
});

test("refusals, previews, searches, staff's work and an admin's own dining leave no entry", async () => {
  const staff = await world.staffOf(restaurant);
  const entries = await entriesOf(async () => {
    expect(await outcome(admin.post('/admin/cities', world.city))).toBe('409 name_taken');
    expect(await outcome(admin.post(`/admin/team/${admin.user.id}/remove`))).toBe('409 last_admin');
    await ok(admin.post(`/partner/restaurants/${restaurant.id}/schedule/preview`, restaurant));
    await ok(admin.post('/admin/support/search', { text: diner.user.phone }));
    await ok(mark(staff, await ok(book(admin, restaurant)), 'confirmed'));
  });
  expect(entries).toEqual([]);
});

test("a write whose entry can't be saved isn't saved either", async () => {
  await db.run(sql`alter table audit_entries add constraint broken check (false) not valid`);
  onTestFinished(() => db.run(sql`alter table audit_entries drop constraint broken`));
  expect((await admin.post('/admin/cities', { ...world.city, name: 'Goa' })).status).toBe(500);
  expect(await db.rows(sql`select from cities where name = 'Goa'`)).toEqual([]);
});

test('a refund is entered and unlocked before the gateway is called', async () => {
  const payment = await payBill(world, diner, restaurant);
  let latest;
  vi.spyOn(world.server.ctx.gateways.payments, 'refund').mockImplementationOnce(async () => {
    await db.run(sql`select from payments where id = ${payment.id} for update`);
    [latest] = (await ok(admin.get('/admin/audit'))).items;
  });
  expect(await entriesOf(() => ok(refund(admin, payment)))).toHaveLength(1);
  await expect.poll(() => latest?.what).toBe('Refunded a payment');
  expect(latest.records[0].changes).toEqual([
    { field: 'status', from: 'paid', to: 'refunded' },
    { field: 'reason', from: null, to: 'Charged twice' },
  ]);
});

test('no name or number is stored, so a deleted account leaves none', async () => {
  const zoya = await world.signIn('+919812312312', 'Zoya Merchant');
  const { id, phone } = zoya.user;
  await ok(refund(admin, await payBill(world, zoya, restaurant), 'Zoya rang from 9812312312'));
  await ok(admin.put('/admin/staff', { phone, restaurantIds: [restaurant.id] }));
  const stored = await db.rows(
    sql`select * from audit_entries e left join audit_changes on entry_id = e.id`,
  );
  expect(JSON.stringify(stored)).not.toMatch(/Zoya|Meera|9812312312|\+91/);

  await db.run(sql`update users set deletion_requested_at = now() where id = ${id}`);
  expect((await ok(admin.get('/admin/audit'))).items[0].records).toMatchObject([
    { name: 'Former user', changes: [{ field: 'restaurantId', to: 'Amber' }] },
  ]);
});

test('a write to any table is entered, and a large one stays small', async () => {
  const write = (query) =>
    audited(world.server.ctx, { adminId: null, action: 'Tidy' }).db.run(query);
  const [unwatched, large] = await entriesOf(async () => {
    await write(sql`insert into photos values (gen_random_uuid(), 'full', 'bytes')`);
    await write(sql`insert into cities (name) select 'Town ' || generate_series(1, 300)`);
  });
  expect(unwatched).toMatchObject({ what: 'Tidy', records: [] });
  expect([large.what, large.records.length, large.unlisted]).toEqual(['Tidy', 50, 250]);
});

test('an import is entered by its name and counts, which outlast its report', async () => {
  const { id } = await db.one(sql`
    insert into uploads (file_name, file, status, report, created_at)
    values ('pune.csv', 'Name', 'ready', '{"counts": {"listed": 12, "refused": 0}}', now()) returning id`);
  const start = () => ok(admin.post(`/admin/imports/${id}/start`, { version: 1 }));
  expect(await entriesOf(start)).toMatchObject([
    { what: 'Started an import', records: [{ kind: 'import', name: 'pune.csv', pageId: id }] },
  ]);

  await db.run(sql`delete from uploads`);
  expect((await ok(admin.get('/admin/audit'))).items[0].records[0].changes).toEqual([
    { field: 'file', from: null, to: 'pune.csv' },
    { field: 'listed', from: null, to: 12 },
  ]);
});

test("the operator's command is entered", async () => {
  const command = () =>
    npmRun('admin:add', { DATABASE_URL: world.databaseUrl }, [diner.user.phone]).ended;
  expect(await entriesOf(command)).toMatchObject([
    { admin: null, what: 'Made someone an admin', records: [{ id: diner.user.id }] },
  ]);
  const own = await allItems(admin, '/admin/audit', { adminId: admin.user.id });
  expect(new Set(own.map((entry) => entry.admin?.id))).toEqual(new Set([admin.user.id]));
});
