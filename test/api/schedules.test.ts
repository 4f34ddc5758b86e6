import { MINUTE_MS } from '@aaiye/rules/time';
import { expect, test } from 'vitest';

import {
  cancel,
  FRIDAY,
  FRIDAY_NIGHTS,
  mark,
  SATURDAY,
  seatsLeft,
  slotsOn,
} from '../support/bookings';
import { ok, outcome } from '../support/client';
import { useWorld } from '../support/use-world';
import { book, everyDay, TOMORROW } from '../support/world';

const world = await useWorld();

async function editorOf(fields = {}) {
  const restaurant = await world.addRestaurant(fields);
  const staff = await world.staffOf(restaurant);
  const { hours, slots, capacityPerSlot } = restaurant;
  const send = (verb, suffix) => async (edits) => {
    const path = `/partner/restaurants/${restaurant.id}/schedule${suffix}`;
    const { affected } = await ok(verb(path, { hours, slots, capacityPerSlot, ...edits }));
    return affected.map(({ id, reason }) => [id, reason]);
  };
  return {
    restaurant,
    diner: await world.signIn(),
    preview: send(staff.post, '/preview'),
    save: send(staff.put, ''),
  };
}

test('saved slots are on sale at once, in order and without repeats', async () => {
  const { restaurant, save } = await editorOf();
  await save({ slots: ['21:00', '18:00', '21:00'], capacityPerSlot: 6 });
  expect(await slotsOn(world.guest, restaurant, TOMORROW)).toMatchObject([
    { slot: '18:00', seatsLeft: 6 },
    { slot: '21:00', seatsLeft: 6 },
  ]);
});

test.each([
  ['slotRemoved', { slots: ['13:00'] }, '400 slot_unavailable'],
  ['closed', { hours: everyDay('11:00', '20:00') }, '400 slot_unavailable'],
  ['overCapacity', { capacityPerSlot: 3 }, '409 slot_full'],
])(
  'a booking that an edit leaves %s is shown to staff, and kept',
  async (reason, edits, refusal) => {
    const { restaurant, diner, preview, save } = await editorOf();
    await ok(cancel(diner, await ok(book(diner, restaurant))));
    await ok(book(diner, restaurant, { slot: '13:00' }));
    const booking = await ok(book(diner, restaurant, { partySize: 4 }));

    expect(await preview(edits)).toEqual([[booking.id, reason]]);
    expect(await seatsLeft(diner, restaurant)).toBe(6);
    expect(await save(edits)).toEqual([[booking.id, reason]]);
    expect(await outcome(book(await world.signIn(), restaurant))).toBe(refusal);

    await world.setClock(booking.startsAt);
    expect(await outcome(mark(world.admin, booking, 'seated'))).toBe('200');
  },
);

test('a lowered capacity takes no one new until there is room under it', async () => {
  const { restaurant, diner, save } = await editorOf();
  await ok(book(await world.signIn(), restaurant, { partySize: 4 }));
  await world.passTime(MINUTE_MS);
  const latest = await ok(book(diner, restaurant, { partySize: 5 }));

  expect(await save({ capacityPerSlot: 5 })).toEqual([[latest.id, 'overCapacity']]);
  expect(await seatsLeft(diner, restaurant)).toBe(0);
  await ok(cancel(diner, latest));
  expect(await outcome(book(diner, restaurant))).toBe('409 slot_full');
  await save({ capacityPerSlot: 24 });
  expect(await outcome(book(diner, restaurant, { partySize: 20 }))).toBe('201');
});

test("hours that move Friday's 00:30 to Saturday don't sell its seats again", async () => {
  const { restaurant, diner, save } = await editorOf(FRIDAY_NIGHTS);
  await ok(book(diner, restaurant, { date: FRIDAY, slot: '00:30', partySize: 9 }));
  const sameMoment = { date: SATURDAY, slot: '00:30' };
  const hours = [
    { day: 5, open: '18:00', close: '00:00' },
    { day: 6, open: '00:00', close: '02:00' },
  ];

  expect(await save({ hours })).toEqual([]);
  expect(await seatsLeft(diner, restaurant, sameMoment)).toBe(1);
  expect(await outcome(book(await world.signIn(), restaurant, sameMoment))).toBe('409 slot_full');
  expect(await outcome(book(diner, restaurant, { ...sameMoment, partySize: 1 }))).toBe(
    '409 already_booked',
  );
});

test("opening early on Friday doesn't hide that Friday night's 00:30 is now shut", async () => {
  const { restaurant, diner, preview } = await editorOf(FRIDAY_NIGHTS);
  const booking = await ok(book(diner, restaurant, { date: FRIDAY, slot: '00:30' }));
  expect(await preview({ hours: [{ day: 5, open: '00:00', close: '23:00' }] })).toEqual([
    [booking.id, 'closed'],
  ]);
});
