import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { FLAGSHIP_NAME } from '@aaiye/dev-server/demo/flagship';
import { TEST_LOGINS } from '@aaiye/dev-server/test-logins';

const DEV_STRINGS = [
  'stand-in',
  '/dev/messages',
  '/dev/clock',
  '/dev/console-code',
  '"/dev"',
  FLAGSHIP_NAME,
  ...Object.values(TEST_LOGINS).map((phone) => phone.slice(-10)),
];

export const devStringsIn = ({ code }) => DEV_STRINGS.filter((each) => code.includes(each));
export const devModulesIn = ({ modules }) =>
  modules.filter((name) => /^\/(dev|test|bench)\/|@aaiye\/dev-/.test(name));

/** The code in a folder, and its source maps' modules as paths from the project's root. */
export async function readBundle(folder, sourceRoot = '/') {
  const names = await readdir(folder);
  const read = (ending) =>
    Promise.all(
      names
        .filter((name) => ending.test(name))
        .map((name) => readFile(path.join(folder, name), 'utf8')),
    );
  const sources = (await read(/\.map$/)).flatMap((map) => JSON.parse(map).sources);
  return {
    code: (await read(/\.(js|hbc|html)$/)).join('\n'),
    modules: sources.map((source) => path.posix.join(sourceRoot, source)),
  };
}
