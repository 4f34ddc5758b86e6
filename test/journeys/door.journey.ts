import { formatShortCode } from '@aaiye/rules/short-code';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { ok } from '../support/client';
import { addEvent, buy, checkIn, doorStaffOf } from '../support/events';
import { expect, test } from './support/fixtures';
import { shown, tap } from './support/steps';

const answer = (door) => door.getByRole('alert');

async function typeCode(door, code) {
  await door.getByLabel('Ticket code').fill(code);
  await tap(door, 'Check');
}

/** Nisha Menon's ticket, and the person who keeps its door. */
async function showtime(world, qty = 1) {
  const event = await addEvent(world);
  const diner = await world.signIn(undefined, 'Nisha Menon');
  const ticket = await buy(world, diner, event, { qty });
  return { event, diner, ticket, staff: await doorStaffOf(world, event) };
}

test('the door admits a single ticket at once, and says why it refuses any other', async ({
  world,
  openApp,
}) => {
  const { event, diner, ticket, staff } = await showtime(world);
  const elsewhere = await buy(world, diner, await addEvent(world, { title: 'Jazz' }));
  const refunded = await buy(world, diner, event);
  await ok(
    world.admin.post(`/admin/payments/${refunded.paymentId}/refund`, { reason: 'Bought twice' }),
  );
  const door = await openApp({ as: staff });
  await tap(door, 'Partner');
  await expect(shown(door, '0 of 1 in')).toBeVisible();

  await typeCode(door, ` ${[...ticket.shortCode.toLowerCase()].join(' ')} `);
  await expect(answer(door)).toContainText(/Admit 1.*Nisha Menon · General/);
  await expect(shown(door, '1 of 1 in')).toBeVisible();

  for (const [code, words] of [
    [ticket.qrCode, /Already used.*Today, 12:00\spm/],
    [formatShortCode(refunded.shortCode), 'Refunded'],
    ['x'.repeat(300), 'Unknown code'],
    [elsewhere.shortCode, 'Wrong event'],
    ['ABCD 1234', 'Unknown code'],
  ]) {
    await typeCode(door, code);
    await expect(answer(door)).toContainText(words);
  }
  await expect(door.getByLabel('Ticket code')).toHaveValue('ABCD 1234');

  await door.context().setOffline(true);
  await expect(door.getByRole('button', { name: 'Check · Offline' })).toBeDisabled();
});

test('a group comes in parts, through two doors', async ({ world, openApp }) => {
  const { ticket, staff } = await showtime(world, 5);
  const door = await openApp({ as: staff, path: '/partner/door' });
  await typeCode(door, ticket.shortCode);
  await expect(answer(door)).toContainText('Group of 5');
  await tap(door, 'Fewer: Coming in now');
  await tap(door, 'Fewer: Coming in now');
  await tap(door, 'Let 3 in');
  await expect(answer(door)).toContainText(/Admit 3.*2 still to come/);

  await typeCode(door, ticket.shortCode);
  await expect(answer(door)).toContainText('3 already in');
  await ok(checkIn(world.admin, ticket, { count: 1 }));
  await expect(shown(door, '4 of 5 in')).toBeVisible();
  await tap(door, 'Let 2 in');
  await expect(shown(door, 'Another door just let some of them in')).toBeVisible();
  await tap(door, 'Let 1 in');
  await expect(answer(door)).toContainText('Admit 1');
  await expect(shown(door, '5 of 5 in')).toBeVisible();
});

test('a host goes from the desk to one of their doors, where a lost answer turns nobody away', async ({
  world,
  openApp,
}) => {
  const { event, ticket } = await showtime(world);
  const host = await world.staffOf(await world.addRestaurant());
  for (const { id } of [event, await addEvent(world, { title: 'Jazz' })])
    await ok(world.admin.put(`/admin/events/${id}/door-staff`, { phones: [host.user.phone] }));
  const door = await openApp({ as: host, path: '/partner' });
  await tap(door, 'Check tickets at the door');
  await door.getByRole('link', { name: /^Open Mic/ }).click();

  await door.route('**/partner/check-ins', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await typeCode(door, ticket.shortCode);
  await expect(answer(door)).toContainText('Not checked');
  await tap(door, 'Try again');
  await expect(answer(door)).toContainText('Admit 1');
  await expect(shown(door, '1 of 1 in')).toBeVisible();
  await expect(door.getByLabel('Ticket code')).toBeEmpty();
});

test('a bought ticket, read from a dark-mode screenshot, gets in once', async ({
  world,
  openApp,
}) => {
  const event = await addEvent(world);
  const phone = await openApp({ as: await world.signIn(), path: '/events', colorScheme: 'dark' });
  await tap(phone, /Open Mic/, 'link');
  await tap(phone, 'Buy for ₹500');
  await tap(phone, 'Pay ₹500');
  await tap(phone, 'Pay successfully');
  await tap(phone, 'View ticket');
  await expect(phone.getByRole('img', { name: 'Ticket QR code' })).toBeInViewport({ ratio: 1 });
  const { data, info } = await sharp(await phone.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const code = jsQR(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: 'dontInvert',
  }).data;

  const door = await openApp({ as: await doorStaffOf(world, event), path: '/partner/door' });
  await typeCode(door, code);
  await expect(answer(door)).toContainText('Admit 1');
  await typeCode(door, code);
  await expect(answer(door)).toContainText('Already used');
});
