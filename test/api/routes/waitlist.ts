import { ok } from '../../support/client';
import { booking, diner, restaurant, restaurantId } from '../../support/route-table/records';
import { ACCOUNT, OWNER } from '../../support/route-table/rules';
import { wait } from '../../support/waitlist';
import { TOMORROW } from '../../support/world';

const entry = async (get) =>
  ok(wait(await get(diner), await get(restaurant), { slot: '19:30', partySize: 12 }));
const table = { date: TOMORROW, slot: '20:30', partySize: 3, note: 'A high chair' };

export const rows = {
  'post /waitlist': { rule: ACCOUNT, body: { ...table, restaurantId } },
  'get /waitlist': { rule: ACCOUNT, given: entry },
  'delete /waitlist/:id': { rule: OWNER, params: entry },
  'patch /bookings/:id': { rule: OWNER, params: booking, body: table },
};
