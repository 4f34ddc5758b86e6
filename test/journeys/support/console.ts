import sharp from 'sharp';

import { axeFindings } from './access';
import { expect, test as base } from './fixtures';

export { expect };

export const test = base.extend({
  /** Opens a page of the console at desk size, signed in as the admin unless `as` says otherwise. */
  openConsole: ({ world, openApp }, use) =>
    use((path = '', { as = world.admin, ...options } = {}) =>
      openApp({
        path: `/admin${path}`,
        stores: { 'aaiye.console': { session: as && { accessToken: as.token, user: as.user } } },
        viewport: { width: 1280, height: 800 },
        ...options,
      }),
    ),
});

/** Behind a dialog, Playwright would type into nothing and carry on. So this waits its turn. */
export async function fill(page, label, value) {
  const field = page.getByLabel(label, { exact: true });
  const takesFocus = (input) => (input.focus(), input === document.activeElement);
  await expect.poll(() => field.evaluate(takesFocus), `${label} can be typed in`).toBe(true);
  await field.fill(value);
}

/** A file to upload, in one colour. */
export const photo = async (background) => ({
  name: `${background}.png`,
  mimeType: 'image/png',
  buffer: await sharp({ create: { width: 80, height: 60, channels: 3, background } })
    .png()
    .toBuffer(),
});

export async function expectAccessible(page) {
  expect(await axeFindings(page)).toEqual([]);
}
