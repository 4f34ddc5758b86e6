import { expect, test } from 'vitest';

import { cancel, mark } from '../support/bookings';
import { ok } from '../support/client';
import { useWorld } from '../support/use-world';
import { book, everyDay, ist, TODAY, TOMORROW } from '../support/world';

const world = await useWorld();
await world.addServer();
const restaurant = await world.addRestaurant({
  name: 'Gulmohar',
  hours: everyDay('07:00', '02:00'),
  slots: ['01:00', '08:00', '20:00', '20:30'],
  capacityPerSlot: 100,
});

async function confirmedVisit(fields = {}) {
  const diner = await world.signIn();
  const booking = await ok(book(diner, restaurant, fields));
  await ok(mark(world.admin, booking, 'confirmed'));
  return { diner, booking };
}

/** Both servers run their jobs at once. */
async function remindersBy(dayAndTime, diner) {
  world.standIns.clock.set(ist(dayAndTime));
  return (await diner.pushes()).filter(({ title }) => title.startsWith('See you'));
}

test('one reminder comes three hours ahead, and opens the booking', async () => {
  const { diner, booking } = await confirmedVisit();
  const reminder = {
    title: 'See you today at 8:00 pm',
    body: "Gulmohar is holding your table for\u00A02. Can't make it? Open your booking to cancel.",
    path: `/booking/${booking.id}`,
  };
  expect(await remindersBy(`${TOMORROW} 16:55`, diner)).toEqual([]);
  expect(await remindersBy(`${TOMORROW} 17:00`, diner)).toMatchObject([reminder]);
  expect(await remindersBy(`${TOMORROW} 18:00`, diner)).toMatchObject([reminder]);
});

test.each([
  [{ date: TODAY, slot: '01:00' }, 'See you tonight at 1:00 am'],
  [{ date: TOMORROW, slot: '08:00' }, 'See you tomorrow at 8:00 am'],
])('%o is reminded of the evening before', async (sitting, title) => {
  const { diner } = await confirmedVisit(sitting);
  expect(await remindersBy(`${TODAY} 21:00`, diner)).toMatchObject([{ title }]);
});

test('servers that were down all evening wake nobody at night', async () => {
  const { diner } = await confirmedVisit({ slot: '08:00' });
  expect(await remindersBy(`${TOMORROW} 05:00`, diner)).toEqual([]);
});

test('a booking made shortly before its visit gets none', async () => {
  await world.setClock(ist(`${TOMORROW} 17:30`));
  const { diner } = await confirmedVisit();
  for (const time of ['17:35', '18:55', '19:45'])
    expect(await remindersBy(`${TOMORROW} ${time}`, diner)).toEqual([]);
});

test('cancelling or turning reminders off stops it, and turning off booking updates does not', async () => {
  const visits = [await confirmedVisit(), await confirmedVisit(), await confirmedVisit()];
  await ok(cancel(visits[0].diner, visits[0].booking));
  await ok(visits[1].diner.patch('/me/notifications', { reminders: false }));
  await ok(visits[2].diner.patch('/me/notifications', { bookings: false }));
  const counts = [];
  for (const { diner } of visits)
    counts.push((await remindersBy(`${TOMORROW} 17:00`, diner)).length);
  expect(counts).toEqual([0, 0, 1]);
});

test('a booking that moves is reminded of again', async () => {
  const { diner, booking } = await confirmedVisit({ date: TODAY });
  await remindersBy(`${TODAY} 17:00`, diner);
  await ok(diner.patch(`/bookings/${booking.id}`, { date: TOMORROW, slot: '20:30' }));
  expect(await remindersBy(`${TODAY} 18:00`, diner)).toHaveLength(1);
  expect(await remindersBy(`${TOMORROW} 17:30`, diner)).toMatchObject([
    { title: 'See you today at 8:00 pm' },
    { title: 'See you today at 8:30 pm' },
  ]);
});
