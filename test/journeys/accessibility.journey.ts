import { readdir } from 'node:fs/promises';

import { addPlainDemoContent } from '../support/demo';
import { ROOT } from '../support/expo-export';
import { findingsOn } from './support/access';
import { expect, test } from './support/fixtures';
import { tourOf } from './support/tour';
import { oneWaveLauncher } from './support/waves';

test.use({ serverOptions: { content: addPlainDemoContent } });
test.slow();

async function everyRoute() {
  const files = await readdir(`${ROOT}/apps/mobile/src/app`, { recursive: true });
  return files
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, '')}`);
}

const routeOf = (page) => new URL(page.url()).pathname.replace(/[\da-f-]{36}/, '[id]');

test('every screen loads in one wave, passes axe, and has labelled controls that fit a thumb', async ({
  world,
  openApp,
}) => {
  const visited = new Set();
  const findings = [];

  async function walk({ as, stops }) {
    const phone = await openApp({ as, path: '/health' });
    const launch = await oneWaveLauncher(world, phone, as);
    for (const [path, content] of stops) {
      await launch(path);
      await expect(phone.getByText(content).first(), path).toBeVisible();
      await expect(phone.getByRole('progressbar', { name: 'Loading' }), path).toHaveCount(0);
      const found = await findingsOn(phone);
      findings.push(...found.map((finding) => `${routeOf(phone)} ${finding}`));
      visited.add(routeOf(phone));
    }
  }
  await Promise.all((await tourOf(world)).map(walk));

  expect(findings).toEqual([]);
  expect(visited, 'Each route has a stop in support/tour.ts').toEqual(new Set(await everyRoute()));
});
