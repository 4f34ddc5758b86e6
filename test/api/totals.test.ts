import { expect, test } from 'vitest';

import { expectLedgerToAddUp } from '../support/books';
import { ok } from '../support/client';
import { addEvent, buy, checkIn } from '../support/events';
import { refund } from '../support/payments';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { admin, guest } = world;

test("a city's counts follow restaurants that are added at once, moved and archived", async () => {
  const [goa, agra] = [await world.addCity(), await world.addCity()];
  const [moved, archived] = await Promise.all(
    Array.from({ length: 8 }, () => world.addRestaurant({ cityId: goa.id, memberPartner: true })),
  );
  await ok(admin.patch(`/admin/restaurants/${moved.id}`, { cityId: agra.id }));
  await ok(admin.patch(`/admin/restaurants/${archived.id}`, { archived: true }));

  const { items } = await ok(admin.get('/admin/cities', { sort: 'restaurants' }));
  expect(items.map(({ restaurants }) => restaurants)).toEqual([0, 1, 7]);
  const { cities } = await ok(guest.get('/membership/overview'));
  expect(cities.toSorted((a, b) => a.partnerCount - b.partnerCount)).toEqual([
    { cityId: agra.id, partnerCount: 1, buffetCount: 0 },
    { cityId: goa.id, partnerCount: 6, buffetCount: 0 },
  ]);
});

test("a door's count leaves out tickets refunded after their scan, or during it", async () => {
  const event = await addEvent(world);
  const tickets = [];
  while (tickets.length < 10) tickets.push(await buy(world, await world.signIn(), event));
  const [kept, scanned, ...raced] = tickets;
  await ok(checkIn(admin, kept));
  await ok(checkIn(admin, scanned));
  await ok(refund(admin, scanned));
  await Promise.all(raced.flatMap((ticket) => [ok(refund(admin, ticket)), checkIn(admin, ticket)]));

  expect(await ok(admin.get(`/partner/events/${event.id}`))).toMatchObject({
    sold: 1,
    admitted: 1,
  });
  await expectLedgerToAddUp(world);
});
