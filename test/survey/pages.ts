import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { atEnd } from '../../bench/src/cleanup';
import { check } from '../../bench/src/rows/row';
import { findChromium } from '../journeys/support/chromium';
import { ok } from '../support/client';
import { newScene, ROWS } from '../support/route-table';
import { medianMs } from './timing';

// Read as text, since the router can be loaded only in a browser.
const routes = await readFile(new URL('../../apps/admin/src/routes.tsx', import.meta.url), 'utf8');
const PATHS = [...routes.matchAll(/\bpage\('(.*?)'/g)].map(([, path]) => `/${path}`);
check(PATHS.length, "the console's pages", { routes });

export const PAGES = PATHS.map((path) => ({ path, name: `page ${path}` }));

/** The record for each `:id`, by the word before it. */
async function recordsFor(world, { city, restaurant, festival, event, diner, admin }) {
  const upload = ROWS.find(({ name }) => name === 'get /admin/imports/:id').params;
  const firstOf = async (client, path) => (await ok(client.get(path))).items[0];
  return {
    cities: city,
    restaurants: restaurant,
    festivals: festival,
    events: event,
    people: diner,
    team: admin,
    offers: await firstOf(world.admin, '/admin/offers'),
    payments: await firstOf(diner, '/payments'),
    import: await newScene(world)(upload),
  };
}

/** Runs in the browser. */
function showsContent() {
  const { document } = globalThis;
  return document.querySelector('main h1') && !document.querySelector('[role=progressbar]');
}

export async function* timePages({ world, heavy, isWanted }) {
  const wanted = PAGES.filter(({ name }) => isWanted(name));
  if (!wanted.length) return;
  const records = await recordsFor(world, heavy);
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu'],
  });
  atEnd(() => browser.close());
  const page = await browser.newPage({ baseURL: world.server.url });
  const failures = [];
  page.on('response', (answer) => {
    // The generated restaurants name photos that were never uploaded.
    if (answer.status() >= 400 && !answer.url().includes('/photos/')) failures.push(answer.url());
  });
  page.on('pageerror', ({ message }) => failures.push(message));
  await page.addInitScript(
    ({ session, filter }) => {
      localStorage.setItem('aaiye.console', JSON.stringify({ state: { session }, version: 0 }));
      // The list hands its choice to the bulk editor in the router's state.
      const { history, location } = globalThis;
      if (location.pathname.endsWith('/schedules')) history.replaceState({ usr: { filter } }, '');
    },
    {
      session: { accessToken: world.admin.token, user: world.admin.user },
      filter: { cityId: heavy.city.id },
    },
  );

  for (const { name, path } of wanted) {
    const address = path.replace(/(\w+)\/:id/, (_, kind) => `${kind}/${records[kind].id}`);
    const query = path === '/settlements' ? `?restaurantId=${heavy.restaurant.id}` : '';
    const open = async () => {
      await page.goto(`/admin${address}${query}`, { waitUntil: 'commit' });
      await page.waitForFunction(showsContent);
    };
    yield [name, await medianMs(3, open)];
    check(!failures.length && page.url().includes(address), `${name} to open`, failures);
  }
  await browser.close();
}
