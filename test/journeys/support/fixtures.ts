import { consolePages } from '@aaiye/backend/api/console';
import { expect, test as base } from '@playwright/test';
import express from 'express';

import { startWorld } from '../../support/world';

export { expect };

function builtApp() {
  const root = process.env.APP_BUILD;
  return express
    .Router()
    .use(consolePages(process.env.CONSOLE_BUILD), express.static(root))
    .get(/^\/(?!api\/|admin|health)/, (_req, res) => res.sendFile('index.html', { root }));
}

export const test = base.extend({
  /** Options for the server, such as `{ content: addDemoContent }`. */
  serverOptions: [{}, { option: true }],

  world: async ({ serverOptions }, use) => {
    const world = await startWorld({ pages: builtApp(), ...serverOptions });
    await use(world);
    await world.stop();
  },

  /**
   * Opens the app on a phone of its own. `as` is someone from `world.signIn()`, `city: null` is a
   * first launch, and any other option goes to the browser context.
   */
  openApp: async ({ browser, world }, use) => {
    const contexts = [];
    const faults = [];
    await use(async ({ as, path = '/', city = world.city, ...options } = {}) => {
      const origin = world.server.url;
      const saved = { name: 'aaiye.city', value: JSON.stringify({ state: { city }, version: 0 }) };
      const context = await browser.newContext({
        baseURL: origin,
        viewport: { width: 390, height: 844 },
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin, localStorage: city ? [saved] : [] }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(fault.error().message));
      context.on('request', (request) => {
        if (/^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()))
          faults.push(`Called ${request.url()}`);
      });

      const page = await context.newPage();
      if (as) {
        await page.goto('/health');
        const session = JSON.stringify({ token: as.token, userId: as.user.id });
        await page.evaluate(
          (value) => sessionStorage.setItem('aaiye.stand-in.session', value),
          session,
        );
      }
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'The app neither throws nor calls an outside host').toEqual([]);
  },
});
