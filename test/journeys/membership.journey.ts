import { ok } from '../support/client';
import { newMember } from '../support/memberships';
import { addOffer } from '../support/offers';
import { book, TODAY } from '../support/world';
import { expect, test } from './support/fixtures';
import { coldStartOffline, shown, signInAs, storedOn, tap } from './support/steps';

test('a guest signs in, subscribes, and follows a benefit to its places', async ({
  world,
  openApp,
}) => {
  await world.addRestaurant({ name: 'Copper Handi', memberPartner: true });
  await world.addRestaurant({ name: 'Plain Tiffin' });
  const phone = await openApp({ path: '/profile' });
  await tap(phone, /Aaiye Khaas/);
  await expect(shown(phone, '₹299 a month')).toBeVisible();
  await tap(phone, 'Sign in to subscribe');
  await signInAs(phone, '9876543210', 'Nisha Menon');
  await tap(phone, 'Subscribe');
  await tap(phone, 'Buy');
  await expect(shown(phone, 'Valid until 9 Apr 2027')).toBeVisible();

  await tap(phone, /At 1 partner restaurant,/, 'link');
  await expect(shown(phone, 'Copper Handi')).toBeVisible();
  await expect(shown(phone, 'Plain Tiffin')).toBeHidden();
  await tap(phone, /Copper Handi/, 'link');
  await tap(phone, /Yours as a member/, 'link');
  await expect(phone).toHaveURL('/membership');
});

test('a member cancels the renewal and keeps a live card, offline too', async ({
  world,
  openApp,
}) => {
  const member = await newMember(world, { currentPeriodEnd: '2027-03-30' });
  const phone = await openApp({ as: member, path: '/membership' });
  await tap(phone, 'Cancel renewal');
  await tap(phone, 'Stop renewing');
  await expect(shown(phone, 'Your benefits last through 30 Mar 2027')).toBeVisible();
  await expect.poll(() => storedOn(phone)).toContain('cancelledPendingEnd');

  await coldStartOffline(phone, '/membership');
  await expect(shown(phone, 'Asha Rao')).toBeVisible();
  const clock = shown(phone, /^Live · /);
  await expect(clock).not.toHaveText(await clock.innerText());
});

test('an overdue payment takes the card away until it is fixed', async ({ world, openApp }) => {
  const member = await newMember(world, { status: 'pastDue' });
  const phone = await openApp({ as: member, path: '/membership' });
  await expect(shown(phone, 'Payment overdue')).toBeVisible();
  await expect(shown(phone, /^Valid until/)).toBeHidden();
  await tap(phone, 'Fix payment');
  await tap(phone, 'Keep renewing');
  await expect(shown(phone, /^Valid until/)).toBeVisible();
});

test("diner and staff both see a member's 1+1 buffet on the booking", async ({
  world,
  openApp,
}) => {
  const hotel = await world.addRestaurant({ fiveStarBuffet: true });
  const member = await newMember(world);
  const { id } = await ok(book(member, hotel, { date: TODAY }));
  const phone = await openApp({ as: member, path: `/booking/${id}` });
  await expect(shown(phone, '1+1 buffet with Aaiye Khaas')).toBeVisible();
  const desk = await openApp({ as: await world.staffOf(hotel), path: '/partner' });
  await expect(shown(desk, '1+1 buffet with Aaiye Khaas')).toBeVisible();
});

test("a member's 25% beats a 15% offer on the bill", async ({ world, openApp }) => {
  const partner = await world.addRestaurant({ paysInApp: true, memberPartner: true });
  await addOffer(world, partner, { percent: 15 });
  const phone = await openApp({
    as: await newMember(world),
    path: `/restaurant/${partner.id}/pay`,
  });
  await phone.getByRole('textbox', { name: 'Bill amount' }).fill('1,000');
  await expect(phone.getByRole('group', { name: 'Breakdown' })).toContainText(
    /−₹250.*Amount payable₹750/,
  );
});
