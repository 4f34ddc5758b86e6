import { ok } from '../support/client';
import { ist, TODAY } from '../support/world';
import { expect, expectAccessible, fill, photo, test } from './support/console';
import { shown, signInAs, tap } from './support/steps';

const DINER = '98765 43210';
const HOST = '91234 56780';

const row = (desk, name) => desk.getByRole('row', { name });
const goTo = (desk, section) => tap(desk.getByRole('navigation'), section, 'link');

async function startNew(desk, section) {
  await goTo(desk, section);
  await expect(desk.getByRole('heading', { level: 1 })).toHaveText(section);
  await tap(desk, /^(New|Add) /, 'link');
}

async function choosePicture(desk, label, colour) {
  await desk.getByLabel(label, { exact: true }).setInputFiles(await photo(colour));
  await expect(desk.getByAltText('As uploaded')).toBeVisible();
}

async function addCity(desk) {
  await tap(desk, 'New city', 'link');
  await fill(desk, 'Name', 'Pune');
  await fill(desk, 'Centre', '18.52, 73.85');
  await tap(desk, 'Add city');
  await expect(row(desk, /Pune/)).toBeVisible();
}

async function addRestaurant(desk) {
  await startNew(desk, 'Restaurants');
  await fill(desk, 'Name', 'Amber Court');
  await desk.getByLabel('City', { exact: true }).selectOption('Pune');
  await fill(desk, 'Cuisines', 'Maharashtrian,');
  await fill(desk, 'Cost for two', '1,200');
  await fill(desk, 'Position', '18.53, 73.84');
  await desk.getByLabel('Pays in app').check();
  await fill(desk, 'Cashback percent', '10');
  await desk.getByLabel('Add photos').setInputFiles(await photo('tomato'));
  await expect(desk.getByAltText('Photo 1')).toBeVisible();

  await tap(desk, 'Add hours on Monday');
  await fill(desk, 'Monday opens', '6 pm');
  await fill(desk, 'Monday closes', '11 pm');
  await tap(desk, 'Copy to every day from Monday');
  await tap(desk, 'Every 60 min');
  await fill(desk, 'Guests per slot', '20');
  await fill(desk, 'Another time', '7:40');
  await tap(desk, 'Add slot');
  await expect(desk.getByLabel('Another time')).toHaveAccessibleDescription('Add am or pm');
  await fill(desk, 'Another time', '7:40 pm');
  await desk.keyboard.press('Enter');
  await tap(desk, 'Add restaurant');
  await expect(row(desk, /Amber Court.*Listed/)).toBeVisible();
}

async function addFestival(desk) {
  await startNew(desk, 'Festivals');
  await fill(desk, 'Name', 'Mango Mela');
  await fill(desk, 'First day', TODAY);
  await fill(desk, 'Last day', '2027-03-20');
  await choosePicture(desk, 'Banner', 'orange');
  await expectAccessible(desk);
  await tap(desk, 'Add festival');
  await expect(row(desk, /Mango Mela/)).toBeVisible();
  await expectAccessible(desk);
}

async function addFestivalOffer(desk) {
  await tap(desk, '0 offers', 'link');
  await tap(desk, 'New offer', 'link');
  await desk.getByRole('combobox', { name: 'Restaurant' }).fill('amber');
  await tap(desk, /Amber Court/, 'option');
  await fill(desk, 'Percent off', '20');
  await fill(desk, 'Description', 'For our first week');
  await tap(desk, 'Use the festival’s dates');
  await tap(desk, 'Add offer');
  await expect(row(desk, /20% off the bill.*Running/)).toBeVisible();
}

async function addEvent(desk) {
  await startNew(desk, 'Events');
  await fill(desk, 'Title', 'Ghazal Night');
  await desk.getByLabel('Category').selectOption('Music');
  await desk.getByLabel('City').selectOption('Pune');
  await choosePicture(desk, 'Picture', 'teal');
  await fill(desk, 'Starts', '2027-03-13T19:00');
  await fill(desk, 'Venue', 'Riverside Hall, Deccan');
  await fill(desk, 'Price', '1,200');
  await fill(desk, 'Seats', '80');
  await tap(desk, 'Add event');
  await expect(row(desk, /Ghazal Night.*On sale/)).toBeVisible();
  await expectAccessible(desk);
}

async function addHost(desk) {
  await startNew(desk, 'Staff and admins');
  await fill(desk, 'Mobile number', HOST);
  await desk.getByRole('combobox', { name: 'Add a restaurant' }).fill('amber');
  await tap(desk, /Amber Court/, 'option');
  await tap(desk, 'Add team member');
  await expect(row(desk, /Amber Court/)).toBeVisible();
}

async function firstLaunch(openApp, number, name) {
  const phone = await openApp({ city: null });
  await tap(phone, 'Pune');
  await tap(phone, /Profile/, 'tab');
  await tap(phone, 'Sign in');
  await signInAs(phone, number, name);
  await expect(shown(phone, name)).toBeVisible();
  await phone.goto('/');
  return phone;
}

async function refund(desk, purchase, amount) {
  await goTo(desk, 'Support');
  await fill(desk, 'Mobile number or receipt code', DINER);
  await desk.keyboard.press('Enter');
  await tap(desk, purchase, 'link');
  await tap(desk, 'Refund');
  await fill(desk, 'Reason', 'A trial before opening');
  await tap(desk, `Refund ${amount}`);
  await expect(desk.getByRole('region', { name: 'What happened' })).toContainText('A trial');
}

test.use({ serverOptions: { withCity: false } });

test('an empty database becomes a live city through the console alone', async ({
  world,
  openApp,
  openConsole,
}) => {
  test.slow();
  expect((await ok(world.guest.get('/cities'))).items).toEqual([]);
  const desk = await openConsole('', { as: null });

  await test.step('the first admin signs in and opens Pune', async () => {
    const { phone } = world.admin.user;
    await fill(desk, 'Mobile number', phone);
    await desk.keyboard.press('Enter');
    await expect(desk.getByLabel('One-time code')).toBeFocused();
    await desk.keyboard.type(`${world.lastCode(phone)}\n`);
    await addCity(desk);
    await addRestaurant(desk);
    await addFestival(desk);
    await addFestivalOffer(desk);
    await addEvent(desk);
    await addHost(desk);
  });

  const phone = await firstLaunch(openApp, DINER, 'Nisha Menon');

  await test.step('a diner books, and the host confirms and seats her', async () => {
    await expect(phone.getByRole('link', { name: /Mango Mela/ }).first()).toBeVisible();
    await phone
      .getByRole('link', { name: /Amber Court/ })
      .last()
      .click();
    await tap(phone, 'Book a table');
    await tap(phone, '7:40 pm', 'radio');
    await tap(phone, 'Book table');
    await expect(shown(phone, 'Pending')).toBeVisible();

    const host = await firstLaunch(openApp, HOST, 'Vikram Shetty');
    await tap(host, 'Partner');
    await tap(host, 'Confirm Nisha Menon');
    await expect(shown(phone, 'Confirmed')).toBeVisible();
    await world.setClock(ist(`${TODAY} 19:40`));
    await tap(host, 'Seated Nisha Menon');
    await expect(shown(phone, 'Seated')).toBeVisible();
  });

  await test.step('she pays the bill, and spends its cashback on a ticket', async () => {
    await tap(phone, 'Pay bill');
    await phone.getByRole('textbox', { name: 'Bill amount' }).fill('2,000');
    await tap(phone, 'Pay ₹1,600');
    await tap(phone, 'Pay successfully');
    await expect(shown(phone, '₹160 cashback earned')).toBeVisible();

    await phone.goto('/events');
    await tap(phone, /Ghazal Night/, 'link');
    await tap(phone, /Use promo credit/, 'switch');
    await tap(phone, 'Buy for ₹1,080');
    await tap(phone, 'Pay ₹1,080');
    await tap(phone, 'Pay successfully');
    await tap(phone, 'View ticket');
    await expect(phone.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  });

  await test.step('the admin refunds both, and she sees it', async () => {
    await refund(desk, 'Ghazal Night', '₹1,080');
    await refund(desk, 'Amber Court', '₹1,600');
    await phone.reload();
    await expect(shown(phone, /refunded/i).first()).toBeVisible();
    await expect(phone.getByRole('img', { name: 'Ticket QR code' })).toBeHidden();
    await phone.goto('/payments');
    await expect(phone.getByRole('link', { name: /Refunded/ })).toHaveText([
      /Ghazal Night/,
      /Amber Court/,
    ]);
  });
});
