import sql, { raw } from 'sql-template-tag';

import { ok } from './client';
import { ring } from './desk';
import { addEvent, buy, cancelEvent, changeEvent, checkIn } from './events';
import { purchase } from './memberships';
import { earnCredit, payBill, refund } from './payments';
import { complete, pastDiner, reply, writeReview } from './reviews';
import { wait } from './waitlist';
import { book, ist, TODAY } from './world';

export const ZARINA = {
  name: 'Zarina Quettawala',
  phone: '+919731864205',
  email: 'zq+eats@post.example',
};

/** Every row of every table, each on a line that starts with its table's name. */
export async function dumpOf({ db }) {
  const tables = await db.rows(sql`select tablename from pg_tables where schemaname = 'public'`);
  const lines = [];
  for (const { tablename } of tables) {
    const rows = await db.rows(sql`select t::text as row from ${raw(tablename)} t`);
    lines.push(...rows.map(({ row }) => `${tablename} ${row}`));
  }
  return lines;
}

/** Takes one person through every feature, and has others type her details where they can. */
export async function liveFully(world) {
  const { admin } = world;
  const { name, phone, email } = ZARINA;
  const her = await world.signIn(phone, name);
  await ok(her.post('/me/email/code', { email }));
  await ok(her.put('/me/email', { email, code: world.lastCode(email) }));
  await ok(her.patch('/me/notifications', { partnerPayments: false }));
  await ok(her.patch('/me', { cityId: world.city.id }));
  const membership = await ok(her.post('/membership', await purchase(world)));
  await earnCredit(world, her, 120_50);

  const restaurant = await world.addRestaurant({ name: 'Kokum House', paysInApp: true });
  await complete(world, await ok(book(her, restaurant, { note: 'Allergic to walnuts' })));
  await ok(
    book(her, restaurant, { slot: '13:00', note: 'No walnuts' }, { 'idempotency-key': 'a' }),
  );
  const hers = await ok(
    writeReview(her, restaurant, { text: 'Lovely dal. Call 097318-64205. Love, ZARINA' }),
  );
  await ok(her.put(`/me/saved-restaurants/${restaurant.id}`));
  await ok(wait(her, restaurant, { slot: '20:30', partySize: 12, note: 'Still no walnuts' }));
  await ok(ring(admin, restaurant, { guestName: name, guestPhone: phone, note: 'No walnuts' }));
  const friend = await pastDiner(world, restaurant);
  const review = await ok(writeReview(friend, restaurant, { text: `Ask ${email} about the dal` }));
  await ok(reply(admin, hers, 'Thank you, Zarina ji'));
  await ok(reply(admin, review, `${name} liked it too`));
  await ok(her.post(`/reviews/${review.id}/reports`, { reason: 'private' }));
  await ok(
    refund(admin, await payBill(world, her, restaurant), 'Ms Quettawala rang from +91 97318 64205'),
  );
  await ok(refund(admin, await payBill(world, friend, restaurant), `${name} had paid`));

  const event = await addEvent(world, {
    startsAt: ist(`${TODAY} 13:00`),
    description: `Ask ${name}, ${phone}`,
  });
  await ok(changeEvent(world, event, { description: 'Ask at the door' }));
  const ticket = await buy(world, her, event, { qty: 3 });
  await ok(checkIn(admin, ticket, { count: 1 }, { 'idempotency-key': 'b' }));
  await ok(cancelEvent(admin, await addEvent(world), `${name} is unwell`));

  await ok(admin.put(`/admin/events/${event.id}/door-staff`, { phones: [phone] }));
  await ok(admin.post('/admin/team', { phone, admin: true, restaurantIds: [restaurant.id] }));
  await ok(her.post('/admin/cities', { name: 'Ooty', lat: 11.4, lng: 76.7 }));
  await ok(
    admin.post('/admin/imports?fileName=zarina.csv', new Blob([`Name,Owner\nCafe,${name}`])),
  );
  await ok(world.guest.post('/auth/code', { phone }));
  return { her, restaurant, membership };
}
