import { formatShortCode } from '@aaiye/rules/short-code';
import { MINUTE_MS } from '@aaiye/rules/time';

import { ok } from '../support/client';
import { addEvent, buy, cancelEvent, checkIn, FREE, order } from '../support/events';
import { newMember } from '../support/memberships';
import { atGateway, earnCredit } from '../support/payments';
import { expectAccessibleSheet } from './support/access';
import { expect, test } from './support/fixtures';
import { coldStartOffline, shown, signInAs, storedOn, tap } from './support/steps';

const qrCode = (phone) => phone.getByRole('img', { name: 'Ticket QR code' });

test('a tier with no seats left shows "Sold out" on the button', async ({ world, openApp }) => {
  await world.addRestaurant();
  const event = await addEvent(world);
  await ok(order(await world.signIn(), event, { tier: 'Front row', qty: 2 }));
  const phone = await openApp({ as: await world.signIn() });
  await tap(phone, /Open Mic/, 'link');
  await expect(phone.getByRole('button', { name: 'Buy for ₹500' })).toBeEnabled();
  await tap(phone, /Front row/, 'radio');
  await expect(shown(phone, 'Ticket: Front row')).toBeInViewport();
  await expect(phone.getByRole('button', { name: 'Sold out' })).toBeDisabled();
});

test('promo credit covers a tenth of the tickets, also after a failed try', async ({
  world,
  openApp,
}) => {
  await addEvent(world);
  await addEvent(world, { title: 'Sitar at Dusk', category: 'music' });
  const diner = await world.signIn();
  await earnCredit(world, diner, 250_00);
  const phone = await openApp({ as: diner, path: '/events' });
  await tap(phone, 'Music', 'radio');
  await expect(phone.getByRole('link')).toHaveText([/Sitar at Dusk/]);
  await tap(phone, /Sitar at Dusk/, 'link');
  await tap(phone, 'More: Tickets');
  await tap(phone, /Use promo credit/, 'switch');
  await tap(phone, 'Buy for ₹900');
  await tap(phone, 'Pay ₹900');
  await tap(phone, 'Fail the payment');
  await tap(phone, 'Try again');

  await tap(phone, 'Buy for ₹900');
  await expect(phone.getByRole('group', { name: 'Breakdown' })).toHaveText(
    '2 × General₹1,000Promo credit applied−₹100Amount payable₹900',
  );
  await tap(phone, 'Pay ₹900');
  await tap(phone, 'Pay successfully');
  await tap(phone, 'View ticket');
  await expect(qrCode(phone)).toBeVisible();
  expect((await ok(diner.get('/wallet'))).balance).toBe(150_00);
});

test('a hold counts down, lapses and frees its seats', async ({ world, openApp }) => {
  const event = await addEvent(world);
  const phone = await openApp({ as: await world.signIn(), path: `/event/${event.id}` });
  await tap(phone, /Front row/, 'radio');
  await tap(phone, 'More: Tickets');
  await tap(phone, 'Buy for ₹2,400');
  await expect(phone.getByRole('timer')).toHaveText(/^9:\d\d$/);

  await world.passTime(11 * MINUTE_MS);
  await expect(shown(phone, /The time to pay ran out/)).toBeVisible();
  await tap(phone, 'Try again');
  await expect(phone.getByRole('radio', { checked: true })).toContainText('Front row2 seats left');
  await expect(phone.getByRole('button', { name: 'Buy for ₹2,400' })).toBeEnabled();
});

test('money that comes after the hold has lapsed goes back, and the buyer is told', async ({
  world,
  openApp,
}) => {
  const diner = await world.signIn();
  const payment = await ok(order(diner, await addEvent(world)));
  await world.passTime(11 * MINUTE_MS);
  await atGateway(world, payment, 'paid', true);
  await world.passTime(MINUTE_MS);
  const phone = await openApp({ as: diner, path: '/payments' });
  await tap(phone, /Open Mic.*Refunded/, 'link');
  await expect(shown(phone, /Your ₹500 arrived after this payment had closed/)).toBeVisible();
  await expect(shown(phone, 'View ticket')).toBeHidden();
});

test('a guest signs in, returns, and gets free tickets with the joining link', async ({
  world,
  openApp,
}) => {
  const joinUrl = 'https://meet.example/open-mic';
  const event = await addEvent(world, { onlineOnly: true, venue: null, joinUrl, tiers: [FREE] });
  const phone = await openApp({ path: `/event/${event.id}` });
  await tap(phone, 'More: Tickets');
  await tap(phone, 'Sign in to book');
  await signInAs(phone, '98765 43210', 'Nisha Menon');
  await tap(phone, 'Get free tickets');
  await expect(shown(phone, '2 × Free')).toBeVisible();
  await expect(shown(phone, joinUrl)).toBeVisible();

  await ok(cancelEvent(world.admin, event));
  await world.passTime(MINUTE_MS);
  await expect(shown(phone, 'Refunded')).toBeVisible();
  await expect(qrCode(phone)).toBeHidden();
  await expect(shown(phone, joinUrl)).toBeHidden();
});

test('a ticket never opened before shows after a cold start offline', async ({
  world,
  openApp,
}) => {
  const diner = await world.signIn();
  const ticket = await buy(world, diner, await addEvent(world), { qty: 3 });
  await ok(checkIn(world.admin, ticket, { count: 1 }));
  const phone = await openApp({ as: diner });
  await expect.poll(() => storedOn(phone)).toContain(ticket.qrCode);

  await coldStartOffline(phone);
  await tap(phone, 'Profile', 'tab');
  await tap(phone, /My tickets/);
  await tap(phone, /Open Mic.*1 of 3 in/, 'link');
  await expect(qrCode(phone)).toBeVisible();
  await expect(shown(phone, formatShortCode(ticket.shortCode))).toBeVisible();
});

test('member events are reached from the membership, and leave with the member', async ({
  world,
  openApp,
}) => {
  await addEvent(world);
  await addEvent(world, { title: 'Cellar Supper', memberOnly: true });
  const phone = await openApp({ as: await newMember(world), path: '/membership' });
  await tap(phone, /Member events/, 'link');
  await tap(phone, /Cellar Supper.*Members only/, 'link');
  await expect.poll(() => storedOn(phone)).toContain('Cellar Supper');

  await phone.goto('/events');
  await expect(shown(phone, 'Cellar Supper')).toBeVisible();
  await tap(phone, 'Profile', 'tab');
  await tap(phone, 'Sign out');
  await expectAccessibleSheet(phone);
  await tap(phone.getByRole('dialog'), 'Sign out');
  await tap(phone, 'Events', 'tab');
  await expect(shown(phone, 'Open Mic')).toBeVisible();
  await expect(phone.getByText('Cellar Supper')).toHaveCount(0);
  await expect.poll(() => storedOn(phone)).not.toContain('Cellar Supper');
});

test('nothing is called off sale before the server has said so', async ({ world, openApp }) => {
  const event = await addEvent(world);
  const restaurant = await world.addRestaurant({ paysInApp: true });
  const phone = await openApp({ as: await world.signIn(), path: '/health' });
  await phone.route('**/features', (route) => route.fulfill({ status: 503 }));

  await phone.goto(`/event/${event.id}`);
  await expect(phone.getByRole('button', { name: 'Buy for ₹500' })).toBeEnabled();
  await phone.goto(`/restaurant/${restaurant.id}/pay`);
  await expect(phone.getByRole('textbox', { name: 'Bill amount' })).toBeVisible();
});

test('a four-digit price stays on one line on a small phone', async ({ world, openApp }) => {
  const phone = await openApp({
    as: await world.signIn(),
    path: `/event/${(await addEvent(world)).id}`,
    viewport: { width: 320, height: 568 },
  });
  const oneLine = (await shown(phone, 'Buy for ₹500').boundingBox()).height;
  await tap(phone, /Front row/, 'radio');
  await tap(phone, 'More: Tickets');
  expect((await shown(phone, 'Buy for ₹2,400').boundingBox()).height).toBe(oneLine);
});
