import { HOUR_MS, later } from '@aaiye/rules/time';
import { expect, test } from 'vitest';

import { allItems, badFields, idsOf } from '../support/answers';
import { ok, outcome } from '../support/client';
import {
  addEvent,
  buy,
  cancelEvent,
  changeEvent,
  checkIn,
  FREE,
  FRONT_ROW,
  GENERAL,
  order,
  seatsOf,
  showIn,
  SHOWTIME,
} from '../support/events';
import { newMember } from '../support/memberships';
import { refund } from '../support/payments';
import { useWorld } from '../support/use-world';
import { ist, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();
const { admin, guest } = world;

test("a city's coming events are listed soonest first, and narrowed by each tab", async () => {
  const { id: cityId } = await world.addCity();
  const add = (title, hours, fields = {}) =>
    addEvent(world, { cityId, title, startsAt: later(SHOWTIME, hours * HOUR_MS), ...fields });
  await add('Stream', 4, { onlineOnly: true });
  await add('Quiz', 3, { category: 'online' });
  await add('Gig', 2, { category: 'music', trending: true });
  await add('Roast', 1, { hosted: true });
  await add('Over', -100);
  await add('Archived', 0, { archived: true });
  await ok(cancelEvent(admin, await add('Cancelled', 0)));
  await addEvent(world, { title: 'Elsewhere' });

  const titles = async (query) =>
    (await allItems(guest, '/events', { cityId, limit: 1, ...query })).map(({ title }) => title);
  expect(await titles({})).toEqual(['Roast', 'Gig', 'Quiz', 'Stream']);
  expect(await titles({ category: 'comedy' })).toEqual(['Roast', 'Stream']);
  expect(await titles({ category: 'online' })).toEqual(['Quiz', 'Stream']);
  expect(await titles({ category: 'trending' })).toEqual(['Gig']);
  expect(await titles({ hosted: true })).toEqual(['Roast']);
});

test("Home teases a city's six soonest public events, to members too", async () => {
  const { id: cityId } = await world.addCity();
  await addEvent(world, { cityId, memberOnly: true });
  for (let hours = 7; hours > 0; hours--)
    await addEvent(world, { cityId, startsAt: later(SHOWTIME, hours * HOUR_MS) });

  const { items } = await ok(guest.get('/events', { cityId, limit: 6 }));
  expect(items).toHaveLength(6);
  for (const viewer of [guest, await newMember(world)])
    expect((await ok(viewer.get('/home', { cityId }))).events).toEqual(items);
});

test('a member-only event exists for members alone, but its ticket outlives the membership', async () => {
  const event = await addEvent(world, { memberOnly: true });
  const member = await newMember(world, { status: 'cancelledPendingEnd', currentPeriodEnd: TODAY });
  expect(idsOf(await allItems(member, '/events', { memberOnly: true }))).toContain(event.id);
  const ticket = await buy(world, member, event);

  await world.setClock(ist(`${TOMORROW} 00:00`));
  for (const outsider of [guest, await world.signIn(), member]) {
    expect(idsOf(await allItems(outsider, '/events'))).not.toContain(event.id);
    expect(await outcome(outsider.get(`/events/${event.id}`))).toBe('404 not_found');
  }
  expect(await outcome(order(member, event))).toBe('404 not_found');
  expect(await ok(member.get(`/tickets/${ticket.id}`))).toEqual(ticket);
  expect(await outcome(checkIn(admin, ticket))).toBe('201');
});

test('the joining link reaches only those who hold a ticket', async () => {
  const joinUrl = 'https://meet.example/backstage';
  const { id: cityId } = await world.addCity();
  const event = await addEvent(world, { cityId, onlineOnly: true, joinUrl });
  const [holder, other] = [await world.signIn(), await world.signIn()];
  const ticket = await buy(world, holder, event);
  expect(ticket.joinUrl).toBe(joinUrl);
  expect(await outcome(other.get(`/tickets/${ticket.id}`))).toBe('404 not_found');

  await ok(refund(admin, { id: ticket.paymentId }));
  const seen = [await ok(order(other, event)), await ok(holder.get(`/tickets/${ticket.id}`))];
  for (const path of ['/events', `/events/${event.id}`, '/home', '/tickets'])
    seen.push(await ok(other.get(path, { cityId })));
  expect(JSON.stringify(seen)).not.toContain('backstage');
});

test.each([
  [{ joinUrl: 'javascript:alert(1)' }, 'joinUrl'],
  [{ joinUrl: 'meet.example/mic' }, 'joinUrl'],
  [{ cityId: admin.user.id }, 'cityId'],
  [{ lat: 19 }, 'lat'],
  [{ tiers: [] }, 'tiers'],
  [{ tiers: [GENERAL, { ...GENERAL, name: ' general' }] }, 'tiers'],
  [{ tiers: [{ ...GENERAL, price: 99 }] }, 'tiers.0.price'],
  [{ tiers: [{ ...GENERAL, id: admin.user.id }] }, 'tiers.0.id'],
])('an event with %j is refused whole', async (fields, field) => {
  const city = await world.addCity();
  expect(await badFields(admin.post('/admin/events', showIn(city, fields)))).toEqual([field]);
  expect(await allItems(guest, '/events', { cityId: city.id })).toEqual([]);
});

test('tiers keep their sales when they are repriced, reordered or renamed', async () => {
  const event = await addEvent(world, { tiers: [{ ...GENERAL, sold: 9 }, FRONT_ROW] });
  const buyer = await world.signIn();
  const ticket = await buy(world, buyer, event, { qty: 3 });

  const repriced = await ok(
    changeEvent(world, event, { tiers: [FREE, { ...GENERAL, price: 600_00, sold: 0 }] }),
  );
  expect(repriced.tiers).toMatchObject([FREE, { price: 600_00, sold: 3, seatsLeft: 7 }]);

  const tiers = [GENERAL, { ...event.tiers[0], name: 'Early bird' }];
  expect((await ok(changeEvent(world, event, { tiers }))).tiers).toMatchObject([
    { name: 'General', sold: 0 },
    { name: 'Early bird', sold: 3 },
  ]);
  expect((await ok(buyer.get(`/tickets/${ticket.id}`))).tier).toBe('Early bird');
});

test("a tier can't lose seats that are sold or held, or be removed once ordered", async () => {
  const event = await addEvent(world);
  await buy(world, await world.signIn(), event, { qty: 3 });
  await ok(order(await world.signIn(), event, { qty: 2 }));
  const before = await ok(admin.get(`/admin/events/${event.id}`));
  const edit = (tier) => outcome(changeEvent(world, event, { title: 'Edited', tiers: [tier] }));

  expect(await edit({ ...GENERAL, seats: 4 })).toBe('409 seats_taken');
  expect(await edit(FRONT_ROW)).toBe('409 tier_has_orders');
  expect(await ok(admin.get(`/admin/events/${event.id}`))).toEqual(before);
  expect(await edit({ ...GENERAL, seats: 5 })).toBe('200');
  expect(await seatsOf(world, event)).toEqual({ sold: 3, held: 2, seatsLeft: 0 });
});

test('holders are told of a new time or venue, and of no other edit', async () => {
  const event = await addEvent(world);
  const buyer = await world.signIn();
  const ticket = await buy(world, buyer, event);
  await ok(changeEvent(world, event, { trending: true, startsAt: '2027-03-12T20:00:00+05:30' }));
  await ok(changeEvent(world, event, { startsAt: ist('2027-03-13 00:30') }));
  expect((await buyer.pushes()).slice(1)).toMatchObject([
    { body: 'Sat, 13 Mar at 12:30 am · The Loft', path: `/ticket/${ticket.id}` },
  ]);
});

test('an archived event is off sale, and its tickets stay good', async () => {
  const event = await addEvent(world);
  const buyer = await world.signIn();
  const ticket = await buy(world, buyer, event);
  await ok(changeEvent(world, event, { archived: true }));
  expect(await outcome(guest.get(`/events/${event.id}`))).toBe('404 not_found');
  expect(await outcome(order(buyer, event))).toBe('404 not_found');
  expect(await outcome(checkIn(admin, ticket))).toBe('201');
});
