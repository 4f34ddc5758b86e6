import { ok } from './client';
import { collect } from './payments';
import { ist } from './world';

export const SHOWTIME = ist('2027-03-12 20:00');
export const GENERAL = { name: 'General', price: 500_00, seats: 10 };
export const FRONT_ROW = { name: 'Front row', price: 1200_00, seats: 2 };
export const FREE = { name: 'Free', price: 0, seats: 5 };

export const showIn = (city, fields = {}) => ({
  cityId: city.id,
  title: 'Open Mic',
  category: 'comedy',
  startsAt: SHOWTIME,
  venue: 'The Loft',
  tiers: [GENERAL, FRONT_ROW, FREE],
  ...fields,
});

export const addEvent = (world, fields = {}) =>
  ok(world.admin.post('/admin/events', showIn(world.city, fields)));

export const changeEvent = (world, { id }, patch) =>
  world.admin.patch(`/admin/events/${id}`, patch);

export const cancelEvent = (admin, { id }, reason = 'The comic is unwell') =>
  admin.post(`/admin/events/${id}/cancel`, { reason });

/** Orders one General ticket without promo credit, unless told otherwise. */
export function order(buyer, event, fields = {}, headers = {}) {
  const request = { eventId: event.id, tier: 'General', qty: 1, usePromo: false, ...fields };
  return buyer.post('/tickets', request, headers);
}

/** Orders and pays, and gives the ticket. */
export async function buy(world, buyer, event, fields = {}) {
  const opened = await ok(order(buyer, event, fields));
  const { tickets } = opened.payable ? await collect(world, buyer, opened) : opened;
  return ok(buyer.get(`/tickets/${tickets.ticketId}`));
}

export const ticketsOf = async (buyer, query?) => (await ok(buyer.get('/tickets', query))).items;

export async function seatsOf(world, { id }, tier = 'General') {
  const { tiers } = await ok(world.admin.get(`/admin/events/${id}`));
  const { sold, held, seatsLeft } = tiers.find(({ name }) => name === tier);
  return { sold, held, seatsLeft };
}

export async function doorStaffOf(world, { id }) {
  const phone = world.newPhone();
  await ok(world.admin.put(`/admin/events/${id}/door-staff`, { phones: [phone] }));
  return world.signIn(phone, 'Kabir Das');
}

export const checkIn = (staff, { eventId, qrCode }, fields = {}, headers = {}) =>
  staff.post('/partner/check-ins', { eventId, qrCode, ...fields }, headers);
