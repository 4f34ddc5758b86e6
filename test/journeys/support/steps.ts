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
  await page.getByLabel('Your name').fill(name);
  await tap(page, 'Continue');
}
