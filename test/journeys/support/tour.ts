import { FLAGSHIP_NAME } from '@aaiye/dev-server/demo/flagship';
import { TEST_LOGINS } from '@aaiye/dev-server/test-logins';
import sql from 'sql-template-tag';

import { ok } from '../../support/client';
import { addEvent, ticketsOf } from '../../support/events';
import { payBill } from '../../support/payments';
import { book, TODAY } from '../../support/world';

/**
 * Every screen of the phone app, in a world with the demo content. Each person has their stops: a
 * path, and text that shows once its content has loaded.
 */
export async function tourOf(world) {
  const diner = await world.signIn(TEST_LOGINS.diner);
  const member = await world.signIn(TEST_LOGINS.member, 'Kabir Malhotra');
  const staff = await world.signIn(TEST_LOGINS.staff, 'Vikram Shetty');
  const place = await world.db.one(sql`select id from restaurants where name = ${FLAGSHIP_NAME}`);
  const festival = await world.db.one(sql`select id, name from festivals limit 1`);
  const payment = await payBill(world, diner, place);
  const booking = await ok(book(diner, place, { date: '2027-03-20', note: 'By the window' }));
  const [ticket] = await ticketsOf(diner);
  // With one door to keep, there would be no list of them.
  const show = await addEvent(world);
  await ok(world.admin.put(`/admin/events/${show.id}/door-staff`, { phones: [TEST_LOGINS.staff] }));
  const at = `restaurantId=${place.id}`;

  const guestStops = [
    ['/', FLAGSHIP_NAME],
    ['/city', 'Mumbai'],
    ['/sign-in', 'Send code'],
    ['/search', FLAGSHIP_NAME],
    ['/events', '₹'],
    ['/event/presents', '₹'],
    [`/festival/${festival.id}`, festival.name],
    [`/restaurant/${place.id}/menu`, '₹'],
    ['/+not-found', 'Home'],
  ];
  const dinerStops = [
    [`/restaurant/${place.id}`, FLAGSHIP_NAME],
    [`/restaurant/${place.id}/book`, '8:00 pm'],
    [`/restaurant/${place.id}/pay?amount=2000`, 'Amount payable'],
    [`/restaurant/${place.id}/reviews`, 'Reply from the restaurant'],
    [`/restaurant/${place.id}/review`, FLAGSHIP_NAME],
    ['/bookings', FLAGSHIP_NAME],
    [`/booking/${booking.id}`, 'By the window'],
    [`/booking/change?id=${booking.id}`, '8:00 pm'],
    ['/pay', FLAGSHIP_NAME],
    [`/payment/${payment.id}`, FLAGSHIP_NAME],
    ['/payments', FLAGSHIP_NAME],
    ['/wallet', FLAGSHIP_NAME],
    [`/event/${ticket.eventId}`, 'General'],
    ['/tickets', 'General'],
    [`/ticket/${ticket.id}`, 'General'],
    ['/membership', '₹'],
    ['/saved', 'for two'],
    ['/profile', 'Asha Rao'],
    ['/settings/name', 'Save'],
    ['/settings/email', 'Send code'],
    ['/settings/notifications', 'Receipts and tickets'],
    ['/privacy', 'Download my data'],
    ['/privacy/delete', 'Delete my data'],
  ];
  const memberStops = [
    ['/event/members', '₹'],
    ['/membership', 'Kabir Malhotra'],
  ];
  const staffStops = [
    [`/partner?${at}`, 'guests'],
    [`/partner?${at}&view=covers`, '8:00 pm'],
    [`/partner?${at}&view=payments`, 'Asha Rao'],
    [`/partner/close?${at}&date=${TODAY}`, 'Private event'],
    [`/partner/phone-booking?${at}`, '8:00 pm'],
    [`/partner/reviews?${at}`, 'Reply'],
    [`/partner/schedule?${at}`, '8:00 pm'],
    ['/partner/door', show.title],
    [`/partner/door/${ticket.eventId}`, 'Check'],
  ];
  return [
    { as: undefined, stops: guestStops },
    { as: diner, stops: dinerStops },
    { as: member, stops: memberStops },
    { as: staff, stops: staffStops },
  ];
}
