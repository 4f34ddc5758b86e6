import { allItems } from './answers';
import { TOMORROW } from './world';

/** Waits for the table that `book` takes, unless told otherwise. */
export function wait(diner, restaurant, fields = {}, headers = {}) {
  const request = { restaurantId: restaurant.id, date: TOMORROW, slot: '20:00', partySize: 2 };
  return diner.post('/waitlist', { ...request, ...fields }, headers);
}

export const leave = (diner, { id }) => diner.delete(`/waitlist/${id}`);

/** A diner's places in line, then the statuses of their bookings: "2", "pending" or "". */
export async function standingOf(diner) {
  const waits = await allItems(diner, '/waitlist');
  const bookings = await allItems(diner, '/bookings');
  return [...waits.map(({ place }) => place), ...bookings.map(({ status }) => status)].join();
}
