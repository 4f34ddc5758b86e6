import { mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { devModulesIn, devStringsIn, readBundle } from '../support/bundles';
import { expoExport, exportDevApp } from '../support/expo-export';

const holdsMaps = ({ modules }) => modules.some((name) => name.includes('/react-native-maps/'));
const holdsCamera = ({ modules }) => modules.some((name) => name.includes('/expo-camera/'));

function readExport(folder, platform) {
  onTestFinished(() => rm(folder, { recursive: true }));
  return readBundle(path.join(folder, '_expo/static/js', platform));
}

async function exportRelease(platform, EXPO_PUBLIC_SERVER_URL) {
  const args = ['--platform', platform, '--source-maps'];
  // On Linux, Hermes ships its compiler for x86-64 only. Bytecode keeps strings readable.
  if (process.arch !== 'x64') args.push('--no-bytecode');
  // Metro caches the address with the code. A cache of its own keeps this one out of a release.
  const TMPDIR = path.join(tmpdir(), 'aaiye-checks');
  await mkdir(TMPDIR, { recursive: true });
  return expoExport('apps/mobile', args, { TMPDIR, EXPO_PUBLIC_SERVER_URL });
}

test.each(['ios', 'android'])(
  'the %s bundle holds its screens and text, and no stand-in, dev route or test login',
  async (platform) => {
    const folder = await exportRelease(platform, 'https://aaiye.example');
    const bundle = await readExport(folder, platform);
    expect(bundle.modules).toContain('/apps/mobile/src/app/sign-in.tsx');
    expect(bundle.code).toContain('/auth/verify');
    // Tree shaking drops what nothing uses, but not what is imported only for its effect.
    expect(bundle.modules.filter((name) => /\/(MapHeatmap\.tsx|Ionicons\.js)$/.test(name))).toEqual(
      [],
    );
    expect(bundle.modules).toContain('/apps/mobile/src/i18n/index.ts');
    expect(holdsMaps(bundle)).toBe(true);
    expect(holdsCamera(bundle)).toBe(true);
    expect(devModulesIn(bundle)).toEqual([]);
    expect(devStringsIn(bundle)).toEqual([]);
  },
);

test('a release with a plain address is not built', async () => {
  await expect(exportRelease('android', 'http://aaiye.example')).rejects.toThrow(
    "Set EXPO_PUBLIC_SERVER_URL to the server's https:// address",
  );
});

test('the same search finds the stand-ins in the dev bundle, which holds no native map', async () => {
  const bundle = await readExport(await exportDevApp('--source-maps'), 'web');
  expect(devModulesIn(bundle)).toContain('/dev/mobile/src/stand-ins/push.ts');
  expect(devStringsIn(bundle)).toEqual(expect.arrayContaining(['stand-in', '/dev/messages']));
  expect(holdsMaps(bundle)).toBe(false);
  expect(holdsCamera(bundle)).toBe(false);
});
