import { ok } from '../support/client';
import { book, everyDay } from '../support/world';
import { expect, expectAccessible, fill, photo, test } from './support/console';
import { shown, tap } from './support/steps';

test('an admin adds a restaurant with photos, hours and slots', async ({ world, openConsole }) => {
  const desk = await openConsole('/restaurants/new');
  await fill(desk, 'Name', 'Amber Court');
  await desk.getByLabel('City', { exact: true }).selectOption('Mumbai');
  await fill(desk, 'Cuisines', 'Goan,  Seafood, goan,');
  await fill(desk, 'Cost for two', '₹1,200');
  await fill(desk, 'Position', '19.06, 72.83');

  const notes = { name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('To do') };
  await desk
    .getByLabel('Add photos')
    .setInputFiles([await photo('tomato'), notes, await photo('teal')]);
  const second = await desk.getByAltText('Photo 2').getAttribute('src');
  await expect(desk.getByRole('alert')).toContainText("notes.png wasn't added");
  await desk.getByLabel('Move photo 1 later').press('Enter');
  await expect(desk.getByLabel('Move photo 2 later')).toBeFocused();

  await tap(desk, 'Add hours on Monday');
  await fill(desk, 'Monday opens', '7:30');
  await fill(desk, 'Monday closes', '1am');
  await tap(desk, 'Add restaurant');
  await expect(desk.getByLabel('Monday opens')).toHaveAccessibleDescription('Add am or pm');
  await fill(desk, 'Monday opens', '9.30pm');
  await tap(desk, 'Copy to every day from Monday');
  await tap(desk, 'Remove hours: Tuesday');
  await expect(desk.getByLabel('Add hours on Tuesday')).toBeFocused();
  await tap(desk, 'Every 60 min');
  await tap(desk, '11:00 pm');
  await fill(desk, 'Guests per slot', '24');
  await expectAccessible(desk);
  await fill(desk, 'Another time', '10.20pm');
  await tap(desk, 'Add restaurant');

  await expect(desk.getByRole('row', { name: /Amber Court.*Listed/ })).toBeVisible();
  const { items } = await ok(world.admin.get('/admin/restaurants', { q: 'Amber Court' }));
  const saved = await ok(world.guest.get(`/restaurants/${items[0].id}`));
  expect(saved).toMatchObject({
    cuisines: ['Goan', 'Seafood'],
    costForTwo: 1200,
    hours: [1, 3, 4, 5, 6, 0].map((day) => ({ day, open: '21:30', close: '01:00' })),
    slots: ['00:00', '22:00', '22:20'],
    capacityPerSlot: 24,
  });
  expect(second).toContain(saved.photos[0]);
});

test('the bookings that an edit affects are shown before it is saved', async ({
  world,
  openConsole,
}) => {
  const restaurant = await world.addRestaurant();
  await ok(book(await world.signIn(), restaurant));
  const desk = await openConsole(`/restaurants/${restaurant.id}`);
  await tap(desk, '8:00 pm');
  await tap(desk, 'Save changes');
  await expect(desk.getByRole('dialog')).toContainText(
    /Asha Rao.*11 Mar 2027, 8:00 pm.*Slot removed/,
  );
  await expectAccessible(desk);
  await tap(desk, 'Keep editing');
  expect((await ok(world.admin.get(`/admin/restaurants/${restaurant.id}`))).version).toBe(1);
  await tap(desk, 'Save changes');
  await tap(desk, 'Save and keep bookings');
  await expect(shown(desk, `Saved ${restaurant.name}`)).toBeVisible();
});

test('slots and capacity are set for the ticked rows, or for all that match', async ({
  world,
  openConsole,
}) => {
  for (const name of ['Amber', 'Basil', 'Clove'])
    await world.addRestaurant({
      name,
      hours: everyDay('12:00', '15:00'),
      slots: [],
      capacityPerSlot: 0,
    });
  const desk = await openConsole(`/restaurants?cityId=${world.city.id}&status=unbookable`);
  async function setSlots(count) {
    await desk.getByLabel('Booking slots').check();
    await desk.getByLabel('Capacity').check();
    await fill(desk, 'Guests per slot', '20');
    await tap(desk, 'Review changes');
    await tap(desk.getByRole('dialog', { name: `Change ${count}?` }), 'Save');
  }

  await desk.getByLabel('Tick Basil').check();
  await expectAccessible(desk);
  await tap(desk, 'Set hours and slots for these');
  await expect(desk.getByText('For the 1 restaurant that you ticked')).toBeVisible();
  await expectAccessible(desk);
  await setSlots('1 restaurant');
  await tap(desk, 'Set hours and slots for all that match');
  await setSlots('2 restaurants');
  await expect(shown(desk, 'No restaurant matches')).toBeVisible();
  await tap(desk, 'Clear search and filters', 'link');
  await expect(desk.getByRole('searchbox')).toBeEmpty();
  await expect(desk.getByRole('table')).toBeVisible();
});
