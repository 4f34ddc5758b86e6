import { readFile } from 'node:fs/promises';

import { FRIDAY, FRIDAY_NIGHTS, mark } from '../support/bookings';
import { ok } from '../support/client';
import { book, ist, TOMORROW } from '../support/world';
import { expect, test } from './support/fixtures';
import { coldStartOffline, notification, shown, signInAs, storedOn, tap } from './support/steps';

test("a guest's heart is kept through sign-in, and the list opens offline", async ({
  world,
  openApp,
}) => {
  const { id } = await world.addRestaurant({ name: 'Kokum House' });
  const phone = await openApp({ path: `/restaurant/${id}` });
  await tap(phone, 'Save restaurant');
  await signInAs(phone, '9876543210', 'Nisha Menon');
  await expect(phone.getByRole('button', { name: 'Remove from saved' })).toBeVisible();
  await expect.poll(() => storedOn(phone)).toContain('savedAt');

  await coldStartOffline(phone, '/profile');
  await tap(phone, /Saved restaurants/);
  await tap(phone, /Kokum House/, 'link');
  await expect(phone.getByRole('button', { name: /Remove from saved.*Offline/ })).toBeDisabled();
});

test('a late table goes to the calendar and to friends, without its note', async ({
  world,
  openApp,
}) => {
  const address = 'दुकान १२, पहली मंज़िल, हिल रोड, बांद्रा पश्चिम 🌶️ मुंबई';
  const restaurant = await world.addRestaurant({
    ...FRIDAY_NIGHTS,
    name: 'Salt; Fire, \\ Co',
    address,
  });
  const diner = await world.signIn();
  const { id } = await ok(
    book(diner, restaurant, { date: FRIDAY, slot: '00:30', note: 'A surprise' }),
  );
  const permissions = ['clipboard-read', 'clipboard-write'];
  const phone = await openApp({
    as: diner,
    path: `/booking/${id}`,
    permissions,
    timezoneId: 'America/Denver',
  });

  const [file] = await Promise.all([phone.waitForEvent('download'), tap(phone, 'Add to calendar')]);
  expect(file.suggestedFilename()).toBe('table-2027-03-13.ics');
  const folded = await readFile(await file.path(), 'utf8');
  expect(folded.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  const text = folded.replaceAll('\r\n ', '');
  expect(text).toMatch(/^BEGIN:VCALENDAR\r\n.*END:VCALENDAR\r\n$/s);
  expect(text).not.toContain('surprise');
  expect(text.split('\r\n')).toEqual(
    expect.arrayContaining([
      'DTSTART:20270312T190000Z',
      'DTEND:20270312T210000Z',
      String.raw`SUMMARY:Table for 2 at Salt\; Fire\, \\ Co`,
      String.raw`LOCATION:Salt\; Fire\, \\ Co\, ${address.replaceAll(',', '\\,')}`,
    ]),
  );

  await tap(phone, 'Share booking');
  await expect(shown(phone, 'Copied to your clipboard')).toBeVisible();
  expect((await phone.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    'Table for 2 at Salt; Fire, \\ Co',
    'Saturday, 13 March, 12:30 am',
    'After midnight, so early on Saturday',
    'Waiting for the restaurant to confirm',
    address,
    'Map: https://www.google.com/maps/search/?api=1&query=19.07%2C72.87',
    `Open in Aaiye: ${world.server.url}/restaurant/${restaurant.id}`,
  ]);
});

test('a reminder opens the booking, where it can be cancelled', async ({ world, openApp }) => {
  const diner = await world.signIn();
  const booking = await ok(book(diner, await world.addRestaurant()));
  await ok(mark(world.admin, booking, 'confirmed'));
  await diner.pushes();
  const phone = await openApp({ as: diner, path: '/health' });
  await Promise.all([phone.waitForResponse(/push-token/), phone.goto('/')]);

  await world.setClock(ist(`${TOMORROW} 17:00`));
  await notification(phone).getByText('See you today at 8:00 pm').click();
  await expect(phone).toHaveURL(`/booking/${booking.id}`);
  await expect(phone.getByRole('button', { name: 'Cancel booking' })).toBeEnabled();
});
