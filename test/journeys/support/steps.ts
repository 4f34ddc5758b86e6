import { expect } from '@playwright/test';

export const tap = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).click();

/** Text on the screen that is showing. Screens further back in the stack stay in the page. */
export const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const notification = (page) => page.getByRole('log', { name: 'Notification' });

/** Signs in from the first sign-in screen, reading the code from its notification. */
export async function signInAs(page, number, name?) {
  await page.getByLabel('Mobile number').fill(number);
  await tap(page, 'Send code');
  await expect(notification(page)).toContainText(number.replace(/\D/g, ''));
  const [, code] = (await notification(page).innerText()).match(/(\d{6}) is your/);
  await page.getByLabel('One-time code').fill(code);
  if (!name) return;
  await page.getByLabel('Your name', { exact: true }).fill(name);
  await tap(page, 'Continue');
}

/** Has something happen while the next write is on its way, so no refresh can show it sooner. */
export async function beforeNextWrite(page, happen) {
  let hasHappened = false;
  await page.route(/\/api\/v1\/(?!me\/push-token)/, async (route) => {
    if (!hasHappened && route.request().method() !== 'GET') {
      hasHappened = true;
      await happen();
    }
    await route.fallback();
  });
}

/** Cuts the network and launches the app again. Its own files still load, as an installed app's do. */
export async function coldStartOffline(page, path = '/') {
  const root = process.env.APP_BUILD;
  await page.route(/^[^?]*:\d+\/(?!api\/|dev\/)/, (route) => {
    const file = root + decodeURIComponent(new URL(route.request().url()).pathname);
    return route.fulfill({ path: /\.\w+$/.test(file) ? file : `${root}/index.html` });
  });
  await page.context().setOffline(true);
  await page.goto(path);
}

/** Everything that the app has written to the phone. */
export const storedOn = (page) =>
  page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
