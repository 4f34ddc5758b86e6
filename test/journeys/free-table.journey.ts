import { ok } from '../support/client';
import { newMember } from '../support/memberships';
import { addOffer } from '../support/offers';
import { payBill } from '../support/payments';
import { book, TODAY, TOMORROW } from '../support/world';
import { expectAccessibleSheet } from './support/access';
import { expect, test } from './support/fixtures';
import { beforeNextWrite, shown, tap } from './support/steps';

test('a search for a table shows free times, survives a full slot and books in a tap', async ({
  world,
  openApp,
}) => {
  const degchi = await world.addRestaurant({ name: 'Degchi' });
  await world.addRestaurant({ name: 'Tiffin Room', slots: ['13:00'] });
  await world.addRestaurant({ name: 'The Nook', capacityPerSlot: 3 });
  const offer = await addOffer(world, degchi);
  const diner = await world.signIn();
  const phone = await openApp({ as: diner, path: '/search' });
  await tap(phone, 'Find a free table');
  await expectAccessibleSheet(phone);
  await tap(phone, 'More: Guests');
  await tap(phone, 'More: Guests');
  await tap(phone, 'Show free tables');
  await expect(phone.getByLabel('Tonight, 8 pm, 4 guests. Change')).toBeVisible();
  await expect(phone.getByRole('link')).toHaveText([/Degchi.*₹960 for you, usually ₹1,200/]);
  await expect(shown(phone, /Prices are for two/)).toBeVisible();
  const times = phone.getByRole('button', { name: /^Book Degchi/ });
  await expect(times).toHaveText(['7:30 pm', '8:00 pm', '8:30 pm']);

  const rival = await world.signIn();
  await beforeNextWrite(phone, () => ok(book(rival, degchi, { date: TODAY, partySize: 7 })));
  await tap(phone, 'Book Degchi, Today, 8:00 pm');
  await expect(shown(phone, 'Slot full')).toBeVisible();
  await expect(times).toHaveText(['7:30 pm', '8:30 pm']);

  await tap(phone, 'Show map');
  await tap(phone, 'Book Degchi, Today, 8:30 pm');
  await expect(shown(phone, 'Your booking')).toBeVisible();
  expect((await ok(diner.get('/bookings'))).items).toMatchObject([
    { date: TODAY, slot: '20:30', partySize: 4, offerId: offer.id },
  ]);
});

test("a guest sees the chosen day's price, and a time opens the form filled in", async ({
  world,
  openApp,
}) => {
  const degchi = await world.addRestaurant({ name: 'Degchi' });
  await addOffer(world, degchi, { validFrom: TOMORROW });
  await addOffer(world, degchi, { type: 'percentDrinks', percent: 50 });
  const phone = await openApp({ path: '/search' });
  await expect(phone.getByRole('link')).toHaveText([/₹1,200 for two.*50% off drinks/]);
  await tap(phone, 'Find a free table');
  await tap(phone, 'Tomorrow, 11 Mar', 'radio');
  await tap(phone, '5:00 pm', 'radio');
  await tap(phone, 'Show free tables');
  await expect(shown(phone, 'No free tables within an hour of that')).toBeVisible();

  await tap(phone, 'Tomorrow, 5 pm, 2 guests. Change');
  await tap(phone, '9:30 pm', 'radio');
  await tap(phone, 'Show free tables');
  await expect(phone.getByRole('link')).toHaveText([
    /₹960 for you, usually ₹1,200.*or 50% off drinks/,
  ]);
  await tap(phone, 'Book Degchi, Tomorrow, 8:30 pm');
  await expect(shown(phone, 'Tomorrow, 8:30 pm · 2 guests · 20% off the bill')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Sign in to book' })).toBeEnabled();
});

test("on a small phone, a card's price lasts through two taps to the host's desk", async ({
  world,
  openApp,
}) => {
  const degchi = await world.addRestaurant({ name: 'Degchi' });
  await addOffer(world, degchi);
  await addOffer(world, degchi, { type: 'percentDrinks', percent: 50 });
  const phone = await openApp({ as: await world.signIn(), viewport: { width: 320, height: 640 } });
  const isCut = (text) => text.scrollWidth > text.clientWidth;
  await expect(phone.getByRole('button', { name: 'Pay bill' })).toBeVisible();
  expect(await shown(phone, 'Find a place').evaluate(isCut)).toBe(false);
  const card = phone.getByRole('link', { name: /Degchi/ }).first();
  await expect(card).toHaveText(/20% off the bill.*₹960 for you.*or 50% off drinks/);
  await card.click();
  const time = phone.getByRole('button', { name: 'Book Today, 1:00 pm' });
  await expect(time).toBeInViewport({ ratio: 1 });
  await expect(shown(phone, '₹960 for you, usually ₹1,200')).toBeVisible();
  await time.click();
  await tap(phone, 'View booking');
  await expect(shown(phone, 'Your booking')).toBeVisible();
  await expect(shown(phone, 'Degchi').first()).toBeInViewport();

  const desk = await openApp({ as: await world.staffOf(degchi), path: '/partner' });
  await expect(desk.getByRole('group', { name: 'Asha Rao' })).toContainText('20% off the bill');
});

test('a member sees their price on Home, and another diner what they would have saved', async ({
  world,
  openApp,
}) => {
  const partner = await world.addRestaurant({
    costForTwo: 2000,
    paysInApp: true,
    memberPartner: true,
  });
  await addOffer(world, partner, { percent: 10 });
  const members = await openApp({ as: await newMember(world) });
  await expect(shown(members, '₹1,500 for you, usually ₹2,000').first()).toBeVisible();
  await expect(members.getByRole('link').first()).toHaveText(/Member price.*or 10% off the bill/);

  const diner = await world.signIn();
  await payBill(world, diner, partner);
  const phone = await openApp({ as: diner, path: '/membership' });
  await expect(shown(phone, 'You would have saved ₹300 more')).toBeVisible();
});
