import { readFile } from 'node:fs/promises';

import { addEvent, buy } from '../support/events';
import { newMember } from '../support/memberships';
import { earnCredit } from '../support/payments';
import { book } from '../support/world';
import { expectAccessibleSheet } from './support/access';
import { expect, expectAccessible, test } from './support/console';
import { shown, storedOn, tap } from './support/steps';

test('a guest reads what is collected, and comes back to the number they typed', async ({
  openApp,
}) => {
  const phone = await openApp({ path: '/sign-in' });
  await phone.getByLabel('Mobile number').fill('98765');
  await tap(phone, 'What we collect, and why');
  await expect(shown(phone, 'Your location is never kept')).toBeVisible();
  await tap(phone, 'Back');
  await expect(phone.getByLabel('Mobile number')).toHaveValue('98765');
});

test('a member downloads their data, stops the renewal and deletes the account', async ({
  world,
  openApp,
  openConsole,
}) => {
  const member = await newMember(world);
  await earnCredit(world, member, 120_00);
  await book(member, await world.addRestaurant(), { note: 'By the window' });
  await buy(world, member, await addEvent(world), { qty: 2 });
  const phone = await openApp({ as: member, path: '/profile' });

  const [file] = await Promise.all([
    phone.waitForEvent('download'),
    tap(phone, /Download my data/),
  ]);
  expect(file.suggestedFilename()).toBe('my-aaiye-data-2027-03-10.json');
  expect(await readFile(await file.path(), 'utf8')).toContain('"note": "By the window"');

  await tap(phone, /Delete my data/);
  for (const loss of ['₹120 in promo credit', '1 upcoming booking', '2 event tickets'])
    await expect(shown(phone, loss)).toBeVisible();
  await tap(phone, 'Cancel renewal');
  await tap(phone, 'Stop renewing');
  await tap(phone, 'Delete my data');
  await expectAccessibleSheet(phone);
  await tap(phone, 'Delete for good');
  await expect(shown(phone, 'Your account is deleted')).toBeVisible();
  await tap(phone, 'Back to Home');
  await expect(phone).toHaveURL('/');
  // Launched again before any later save could mend an earlier one.
  await phone.goto('/sign-in');
  await expect(phone.getByLabel('Mobile number')).toBeVisible();
  expect(await storedOn(phone)).not.toContain(member.user.id);

  const desk = await openConsole();
  await tap(desk, 'Deletions', 'link');
  await expect(desk.getByRole('row', { name: /Asha Rao/ })).toContainText('9 Apr 2027');
  await expectAccessible(desk);
});
