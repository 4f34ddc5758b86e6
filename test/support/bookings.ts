import { allItems } from './answers';
import { ok } from './client';
import { TOMORROW } from './world';

export const FRIDAY = '2027-03-12';
export const SATURDAY = '2027-03-13';

/** Open from Friday evening into the small hours, and shut for the rest of the week. */
export const FRIDAY_NIGHTS = {
  hours: [{ day: 5, open: '18:00', close: '02:00' }],
  slots: ['00:30', '20:00'],
  capacityPerSlot: 10,
};

export const cancel = (diner, { id }) => diner.post(`/bookings/${id}/cancel`);

export const change = (diner, { id }, fields) => diner.patch(`/bookings/${id}`, fields);

export const mark = (staff, { id }, status) =>
  staff.post(`/partner/bookings/${id}/status`, { status });

export const statusOf = async (diner, { id }) => (await ok(diner.get(`/bookings/${id}`))).status;

export const slotsOn = (client, { id }, date) =>
  allItems(client, `/restaurants/${id}/slots`, { date });

/** In the slot that `book` takes, unless told otherwise. */
export async function seatsLeft(client, restaurant, { date = TOMORROW, slot = '20:00' } = {}) {
  return (await slotsOn(client, restaurant, date)).find((each) => each.slot === slot).seatsLeft;
}
