import { formatShortCode } from '@aaiye/rules/short-code';
import { DAY_MS, later } from '@aaiye/rules/time';
import { expect, test } from 'vitest';

import { allItems, idsOf } from '../support/answers';
import { ok, outcome } from '../support/client';
import { addEvent, buy, checkIn, doorStaffOf, SHOWTIME, ticketsOf } from '../support/events';
import { refund } from '../support/payments';
import { useWorld } from '../support/use-world';

const world = await useWorld();

async function atTheDoor(qty = 1) {
  const [event, holder] = [await addEvent(world), await world.signIn()];
  const ticket = await buy(world, holder, event, { qty });
  return { event, holder, ticket, staff: await doorStaffOf(world, event) };
}

const inspect = (staff, scan) => staff.post('/partner/check-ins/preview', scan);

test('door staff keep their own door and nothing else, for as long as they are assigned', async () => {
  const { event, ticket, staff } = await atTheDoor();
  const other = await atTheDoor();
  const restaurant = await world.addRestaurant();
  expect(staff.user).toMatchObject({ role: 'staff', eventIds: [event.id], restaurantIds: [] });
  expect(idsOf(await allItems(staff, '/partner/events'))).toEqual([event.id]);
  for (const call of [
    checkIn(staff, other.ticket),
    inspect(staff, other.ticket),
    staff.get(`/partner/events/${other.event.id}`),
    staff.get('/partner/bookings', { restaurantId: restaurant.id }),
    checkIn(await world.staffOf(restaurant), ticket),
  ])
    expect(await outcome(call)).toBe('403 forbidden');

  await world.setClock(later(SHOWTIME, DAY_MS));
  expect(await allItems(staff, '/partner/events')).toEqual([]);
  await ok(world.admin.put(`/admin/events/${event.id}/door-staff`, { phones: [] }));
  expect(await ok(staff.get('/me'))).toMatchObject({ role: 'diner', eventIds: [] });
});

test('of two doors that scan one ticket together, one admits and the other says when', async () => {
  const { ticket, staff } = await atTheDoor();
  const doors = [staff, world.admin.via(await world.addServer())];
  await world.setClock(SHOWTIME);
  const answers = await Promise.all(doors.map((door) => checkIn(door, ticket)));
  const [admitted, refused] = answers.sort((a, b) => a.status - b.status);
  expect(admitted.body).toMatchObject({ status: 'used', admitted: 1, holderName: 'Asha Rao' });
  expect(refused.body.error).toEqual({
    code: 'already_used',
    message: expect.stringContaining('Fri, 12 Mar at 8'),
  });
  expect(await ok(inspect(staff, ticket))).toEqual({
    verdict: 'already_used',
    ticket: admitted.body,
  });
});

test('a group comes in parts, and a repeated request admits nobody twice', async () => {
  const { event, holder, ticket, staff } = await atTheDoor(5);
  const admitTwo = () => ok(checkIn(staff, ticket, { count: 2 }, { 'idempotency-key': 'pair' }));
  expect(await admitTwo()).toEqual(await admitTwo());
  expect(await ticketsOf(holder)).toMatchObject([{ status: 'valid', admitted: 2 }]);
  expect(await outcome(checkIn(staff, ticket, { count: 4 }))).toBe('409 too_many');
  expect(await ok(staff.get(`/partner/events/${event.id}`))).toMatchObject({
    sold: 5,
    admitted: 2,
  });

  expect(await ok(checkIn(staff, ticket))).toMatchObject({ status: 'used', admitted: 5 });
  expect(await outcome(checkIn(staff, ticket, { count: 1 }))).toBe('409 already_used');
});

test('a short code works however it is typed', async () => {
  const { ticket, staff } = await atTheDoor(4);
  const shown = formatShortCode(ticket.shortCode);
  for (const qrCode of [
    ticket.shortCode,
    shown,
    ` ${shown.toLowerCase().replace('-', ' ')}\n`,
    shown.replace('-', ' – '),
  ])
    expect(await outcome(checkIn(staff, ticket, { qrCode, count: 1 })), qrCode).toBe('201');
});

test("each code gets its verdict, and another event's ticket is neither shown nor spent", async () => {
  const { event, ticket, staff } = await atTheDoor();
  const other = await atTheDoor();
  const stray = { eventId: event.id, qrCode: other.ticket.qrCode };
  const guess = { eventId: event.id, qrCode: ticket.id };

  expect(await ok(inspect(staff, ticket))).toMatchObject({
    verdict: 'admit',
    ticket: { admitted: 0 },
  });
  expect(await ok(inspect(staff, stray))).toEqual({ verdict: 'other_event', ticket: null });
  expect(await outcome(checkIn(staff, stray))).toBe('409 other_event');
  expect(await ticketsOf(other.holder)).toMatchObject([{ admitted: 0 }]);
  expect(await ok(inspect(staff, guess))).toEqual({ verdict: 'unknown', ticket: null });
  expect(await outcome(checkIn(staff, guess))).toBe('404 not_found');
  await ok(refund(world.admin, { id: ticket.paymentId }));
  expect((await ok(inspect(staff, ticket))).verdict).toBe('refunded');
});
