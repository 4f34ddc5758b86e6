import { consolePages } from '@aaiye/backend/api/console';
import { expect, test as base } from '@playwright/test';
import express from 'express';

import { startWorld } from '../../support/world';
import { withoutUnseenFeatures } from './chromium';

export { expect };

function builtApp() {
  const root = process.env.APP_BUILD;
  return express
    .Router()
    .use(consolePages(process.env.CONSOLE_BUILD), express.static(root))
    .get(/^\/(?!api\/|admin|health)/, (_req, res) => res.sendFile('index.html', { root }));
}

/** Runs in the page. Playwright's `storageState` would open a second window to do this. */
function fillStorage({ stores, session }) {
  for (const [name, state] of Object.entries(stores)) {
    if (state) localStorage.setItem(name, JSON.stringify({ state, version: 0 }));
  }
  if (session) sessionStorage.setItem('aaiye.stand-in.session', JSON.stringify(session));
}

export const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, use) => use(await withoutUnseenFeatures(launchOptions)),
    { scope: 'worker' },
  ],

  /** Options for the server, such as `{ content: addDemoContent }`. */
  serverOptions: [{}, { option: true }],

  world: async ({ serverOptions }, use) => {
    const world = await startWorld({ pages: builtApp(), ...serverOptions });
    await use(world);
    await world.stop();
  },

  /**
   * Opens the app on a phone of its own. `as` is someone from `world.signIn()`, `city: null` is a
   * first launch, `stores` is other saved state by its name, and the rest goes to the browser context.
   */
  openApp: async ({ browser, world }, use) => {
    const contexts = [];
    const faults = [];
    await use(async ({ as, path = '/', city = world.city, stores, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: world.server.url,
        viewport: { width: 390, height: 844 },
        reducedMotion: 'reduce',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(fault.error().message));
      context.on('request', (request) => {
        if (/^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()))
          faults.push(`Called ${request.url()}`);
      });

      const page = await context.newPage();
      const filling = await page.addInitScript(fillStorage, {
        stores: { 'aaiye.city': city && { city }, ...stores },
        session: as && { token: as.token, userId: as.user.id },
      });
      await page.goto(path);
      await filling.dispose();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'The app neither throws nor calls an outside host').toEqual([]);
  },
});
