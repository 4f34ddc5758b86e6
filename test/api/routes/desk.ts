import { ok } from '../../support/client';
import { close, previewClosure, ring } from '../../support/desk';
import { booking, restaurant, restaurantId, staff } from '../../support/route-table/records';
import { ITS_STAFF } from '../../support/route-table/rules';
import { TOMORROW } from '../../support/world';

const sitting = { date: TOMORROW, slot: '20:00' };
const party = { restaurantId, partySize: 2, guestName: 'Mr Rege' };
const ofBooked = { rule: ITS_STAFF, given: booking, params: restaurant };

const phoneBooking = async (get) => ok(ring(await get(staff), await get(restaurant)));
const closure = async (get) =>
  ok(close(await get(staff), await get(restaurant), { slot: '13:00' }));
async function fingerprint(get) {
  await get(booking);
  return (await previewClosure(await get(staff), await get(restaurant), sitting)).fingerprint;
}

export const rows = {
  'get /partner/restaurants/:id/covers': { ...ofBooked, query: { date: TOMORROW } },
  'post /partner/phone-bookings': {
    rule: ITS_STAFF,
    body: { ...party, ...sitting, guestPhone: '98200 11223', note: 'A high chair' },
  },
  'post /partner/walk-ins': { rule: ITS_STAFF, body: party },
  'post /partner/bookings/:id/cancel': { rule: ITS_STAFF, params: phoneBooking },
  'get /partner/restaurants/:id/closures/preview': { ...ofBooked, query: sitting },
  'post /partner/restaurants/:id/closures': {
    ...ofBooked,
    body: { ...sitting, reason: 'repairs', fingerprint },
  },
  'delete /partner/closures/:id': { rule: ITS_STAFF, params: closure },
};
