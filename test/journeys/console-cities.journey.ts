import { ok } from '../support/client';
import { expect, expectAccessible, fill, test } from './support/console';
import { shown, tap } from './support/steps';

test('only an admin gets in, and the keyboard is enough', async ({ world, openConsole }) => {
  const desk = await openConsole('/cities', { as: null });
  async function signIn(phone) {
    await expect(desk.getByLabel('Mobile number')).toBeFocused();
    await desk.keyboard.type(`${phone}\n`);
    await expect(desk.getByLabel('One-time code')).toBeFocused();
    await desk.keyboard.type(`${world.lastCode(phone)}\n`);
  }

  await signIn(world.newPhone());
  await expect(desk.getByRole('alert')).toContainText('The console is for admins');
  await expectAccessible(desk);
  await tap(desk, 'Change number or send again');
  await signIn(world.admin.user.phone);
  await expect(desk.getByRole('link', { name: 'Mumbai' })).toBeVisible();
  await expectAccessible(desk);
});

test('a form keeps what was typed beside its errors, and asks before it is lost', async ({
  openConsole,
}) => {
  const desk = await openConsole('/cities/new');
  await fill(desk, 'Centre', '73.85, 18.52');
  await tap(desk, 'Add city');
  await expect(desk.getByLabel('Name')).toHaveAccessibleDescription('Fill this in');
  await expect(desk.getByLabel('Centre')).toHaveAccessibleDescription(/isn't in India/);
  await expect(desk.getByLabel('Centre')).toHaveValue('73.85, 18.52');
  await expectAccessible(desk);

  await tap(desk, 'Cancel', 'link');
  const lingers = await desk.getByText('Keep editing').evaluate(async (button) => {
    await button.click();
    return button.isConnected;
  });
  expect(lingers, 'The question goes before another key can be pressed').toBe(false);
  await fill(desk, 'Name', 'Pune');
  await fill(desk, 'Centre', '18.52, 73.85');
  await tap(desk, 'Add city');
  await tap(desk, 'Pune', 'link');
  await tap(desk, 'Archive');
  await tap(desk.getByRole('dialog'), 'Archive');
  await expect(desk.getByRole('row', { name: /Pune.*Archived/ })).toBeVisible();
});

test('two admins editing one record both keep their changes', async ({ world, openConsole }) => {
  const path = `/cities/${world.city.id}`;
  const desk = await openConsole(path);
  await fill(desk, 'Centre', '19.1, 72.9');
  await ok(world.admin.patch(`/admin${path}`, { name: 'Greater Mumbai' }));

  await tap(desk, 'Save changes');
  await expect(desk.getByText('They changed: name (now “Greater Mumbai”)')).toBeVisible();
  await tap(desk, 'Save changes');
  await expect(shown(desk, 'Saved Greater Mumbai')).toBeVisible();
  expect(await ok(world.admin.get(`/admin${path}`))).toMatchObject({
    name: 'Greater Mumbai',
    lat: 19.1,
    lng: 72.9,
  });
});
