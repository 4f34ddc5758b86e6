import { ok } from './client';
import { TOMORROW } from './world';

export const ring = (staff, { id }, fields?, headers?) =>
  staff.post(
    '/partner/phone-bookings',
    {
      restaurantId: id,
      date: TOMORROW,
      slot: '20:00',
      partySize: 2,
      guestName: 'Mr Rege',
      ...fields,
    },
    headers,
  );

export const walkIn = (staff, { id }, fields?) =>
  staff.post('/partner/walk-ins', { restaurantId: id, partySize: 2, ...fields });

export const coversOn = (staff, { id }, date = TOMORROW) =>
  ok(staff.get(`/partner/restaurants/${id}/covers`, { date }));

export const previewClosure = (staff, { id }, target?) =>
  ok(staff.get(`/partner/restaurants/${id}/closures/preview`, { date: TOMORROW, ...target }));

/** Closes tomorrow, or `target`, as it stood in the preview `seen` or as it stands now. */
export async function close(staff, restaurant, target?, seen?) {
  const { fingerprint } = seen ?? (await previewClosure(staff, restaurant, target));
  const body = { date: TOMORROW, reason: 'privateEvent', fingerprint, ...target };
  return staff.post(`/partner/restaurants/${restaurant.id}/closures`, body);
}
