import { ok } from '../support/client';
import { addEvent, buy, seatsOf } from '../support/events';
import { expect, expectAccessible, fill, test } from './support/console';
import { shown, tap } from './support/steps';

const tierOn = (desk, number) => desk.getByRole('group', { name: `Tier ${number}` });

test("an event is added in India's time and rupees, from a desk abroad", async ({
  world,
  openConsole,
}) => {
  const desk = await openConsole('/events/new', { timezoneId: 'America/New_York' });
  await fill(desk, 'Title', 'Ghazal Night');
  await desk.getByLabel('Category').selectOption('Music');
  await desk.getByLabel('City').selectOption('Mumbai');
  await fill(desk, 'Starts', '2027-03-14T02:30');
  await expect(desk.getByLabel('Starts')).toHaveAccessibleDescription(
    /^Sunday, 14 March 2027, 2:30 am in India/,
  );
  await fill(desk, 'Price', '₹1,250.50');
  await fill(desk, 'Seats', '1,000');
  await tap(desk, 'Add a tier');
  await expect(tierOn(desk, 2).getByLabel('Tier name')).toBeFocused();
  await desk.keyboard.type('general');
  await fill(tierOn(desk, 2), 'Price', '0');
  await fill(tierOn(desk, 2), 'Seats', '20');
  for (const [at, number] of ['91234 56780', '12345', '098765 43210'].entries()) {
    await tap(desk, 'Add a person');
    await expect(desk.getByLabel(`Mobile number ${at + 1}`)).toBeFocused();
    await desk.keyboard.type(number);
  }
  await tap(desk, 'Remove number 1');
  await tap(desk, 'Add event');
  await expect(shown(desk, 'Give each tier a name of its own')).toBeVisible();
  await expect(desk.getByLabel('Mobile number 1')).toHaveValue('12345');
  await expect(desk.getByLabel('Mobile number 1')).toHaveAccessibleDescription(/10-digit/);
  await expectAccessible(desk);

  await fill(tierOn(desk, 2), 'Tier name', 'Students');
  await tap(tierOn(desk, 2), 'Move up');
  await tap(desk, 'Remove number 1');
  await tap(desk, 'Add event');
  await expect(
    desk.getByRole('row', { name: /Ghazal Night.*14 Mar 2027, 2:30 am On sale 0 of 1,020/ }),
  ).toBeVisible();
  const [{ id }] = (await ok(world.admin.get('/admin/events', { q: 'ghazal' }))).items;
  expect(await ok(world.admin.get(`/admin/events/${id}`))).toMatchObject({
    startsAt: '2027-03-13T21:00:00.000Z',
    tiers: [
      { name: 'Students', price: 0, seats: 20 },
      { name: 'General', price: 1250_50, seats: 1000 },
    ],
    doorStaff: [{ phone: '+919876543210' }],
  });
});

test('a renamed tier keeps its sales, and cancelling shows the refunds first', async ({
  world,
  openConsole,
}) => {
  const event = await addEvent(world);
  const buyer = await world.signIn();
  const ticket = await buy(world, buyer, event, { qty: 3 });
  const desk = await openConsole(`/events/${event.id}`);
  await expect(tierOn(desk, 1).getByLabel('Seats')).toHaveAccessibleDescription('3 sold so far');
  await fill(tierOn(desk, 1), 'Tier name', 'Stalls');
  await tap(tierOn(desk, 2), 'Remove tier');
  await tap(desk, 'Save changes');
  await tap(desk, 'Open Mic', 'link');
  expect(await seatsOf(world, event, 'Stalls')).toMatchObject({ sold: 3, seatsLeft: 7 });

  await tap(desk, 'Cancel event');
  await expect(shown(desk, '3 tickets held by 1 diner will be refunded')).toBeVisible();
  await tap(desk, 'Cancel and refund ₹1,500');
  await expect(desk.getByLabel('Reason')).toHaveAccessibleDescription('Fill this in');
  await expectAccessible(desk);
  await fill(desk, 'Reason', 'The hall is flooded');
  await tap(desk, 'Cancel and refund ₹1,500');
  await expect(desk.getByRole('row', { name: /Open Mic.*Cancelled/ })).toBeVisible();
  expect(await ok(buyer.get(`/tickets/${ticket.id}`))).toMatchObject({ status: 'refunded' });
});
