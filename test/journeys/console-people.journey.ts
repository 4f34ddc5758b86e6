import { ok } from '../support/client';
import { payBill } from '../support/payments';
import { pastDiner, ratingOf, reply, writeReview } from '../support/reviews';
import { expect, expectAccessible, fill, test } from './support/console';
import { shown, tap } from './support/steps';

async function pick(desk, name) {
  await desk.getByRole('combobox', { name: 'Add a restaurant' }).fill(name);
  await desk.getByRole('option', { name }).click();
}

test('staff are added, edited by two admins and removed', async ({ world, openConsole }) => {
  const [amber, basil] = await Promise.all(
    ['Amber', 'Basil', 'Clove'].map((name) => world.addRestaurant({ name })),
  );
  const { user } = await world.signIn('+919876543210');
  const desk = await openConsole('/team/new');
  await fill(desk, 'Mobile number', world.admin.user.phone);
  await pick(desk, 'Amber');
  await tap(desk, 'Add team member');
  await expect(desk.getByLabel('Mobile number')).toHaveAccessibleDescription(/already an admin/);
  await fill(desk, 'Mobile number', '098765 43210');
  await tap(desk, 'Add team member');

  await tap(desk, 'Asha Rao', 'link');
  await pick(desk, 'Clove');
  await ok(world.admin.patch(`/admin/team/${user.id}`, { restaurantIds: [amber.id, basil.id] }));
  await tap(desk, 'Save changes');
  await tap(desk, 'Keep Basil');
  await expectAccessible(desk);
  await tap(desk, 'Save changes');
  await expect(shown(desk, 'Amber, Basil and 1 more')).toBeVisible();

  await tap(desk, 'Asha Rao', 'link');
  await tap(desk, 'Remove from team');
  await tap(desk, 'Remove');
  await expect(desk.getByRole('row')).toHaveText([/Name/, /Meera Iyer/]);
});

test('a payment is found, refunded after its preview, and audited', async ({
  world,
  openConsole,
}) => {
  const diner = await world.signIn('+919876543210');
  await payBill(
    world,
    diner,
    await world.addRestaurant({ name: 'Amber', paysInApp: true, cashbackPercent: 10 }),
  );
  await payBill(world, diner, await world.addRestaurant({ paysInApp: true }), {
    billAmount: 1500_00,
    usePromo: true,
  });

  const desk = await openConsole('/support');
  await expect(desk.getByLabel('Mobile number or receipt code')).toBeFocused();
  await desk.keyboard.type('98765 43210\n');
  await tap(desk, 'Promo credit');
  await expect(desk.getByRole('row', { name: /Spent on a bill.*−₹150/ })).toBeVisible();
  expect(desk.url()).not.toContain('9876543210');
  await expectAccessible(desk);

  await tap(desk, 'Amber', 'link');
  await tap(desk, 'Refund');
  await expect(shown(desk, "₹150 of cashback can't be taken back")).toBeVisible();
  await expectAccessible(desk);
  await desk.keyboard.type('Charged twice\n');
  await expect(desk.getByRole('region', { name: 'What happened' })).toContainText('Charged twice');

  await desk.goto('/admin/audit');
  await expect(desk.getByRole('row').nth(1)).toHaveText(
    /Meera Iyer.*Refunded a payment.*Amber.*Paid → Refunded.*Charged twice/,
  );
  await expectAccessible(desk);
});

test('a reported review is hidden and brought back', async ({ world, openConsole }) => {
  const restaurant = await world.addRestaurant();
  const review = await ok(writeReview(await pastDiner(world, restaurant), restaurant));
  await ok(world.admin.post(`/reviews/${review.id}/reports`, { reason: 'spam' }));
  const desk = await openConsole('/reviews');
  await expect(shown(desk, 'Spam or advertising')).toBeVisible();
  await expectAccessible(desk);

  await tap(desk, 'Hide');
  await expect(shown(desk, 'No reported reviews')).toBeVisible();
  expect((await ratingOf(world, restaurant)).ratingCount).toBe(0);
  await tap(desk, 'Hidden');
  await tap(desk, 'Unhide');
  await expect(shown(desk, 'No hidden reviews')).toBeVisible();
  expect((await ratingOf(world, restaurant)).ratingCount).toBe(1);
});

test("a restaurant's reply is found and removed, and the review stays", async ({
  world,
  openConsole,
}) => {
  const handi = await world.addRestaurant({ name: 'Copper Handi' });
  for (const restaurant of [handi, await world.addRestaurant()])
    await ok(
      reply(world.admin, await ok(writeReview(await pastDiner(world, restaurant), restaurant))),
    );
  const desk = await openConsole('/reviews');
  await tap(desk, 'Answered');
  await expect(desk.getByRole('button', { name: 'Remove reply' })).toHaveCount(2);
  await desk.getByLabel('Search by restaurant').fill('handi');
  await expect(desk.getByRole('button', { name: 'Remove reply' })).toHaveCount(1);

  await tap(desk, 'Remove reply');
  await tap(desk, 'Remove');
  await expect(shown(desk, 'No answered reviews')).toBeVisible();
  const { items } = await ok(world.guest.get(`/restaurants/${handi.id}/reviews`));
  expect(items).toMatchObject([{ reply: null }]);
});
