import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';

import { bundle } from '@aaiye/backend/bundle';

/** Builds the importer and any other entry points into a new folder, and gives that folder. */
export async function buildBackend(...entryPoints) {
  // Inside the backend, where a bundle finds its libraries.
  const dist = path.join(import.meta.dirname, '../../backend/dist');
  await mkdir(dist, { recursive: true });
  const folder = await mkdtemp(path.join(dist, 'test-'));
  await bundle(entryPoints, folder);
  return folder;
}

/** Each step of an import is a process, which starts much sooner built than from its source. */
export default async function buildImporter() {
  const folder = await buildBackend();
  process.env.TEST_IMPORTER = path.join(folder, 'importer.js');
  return () => rm(folder, { recursive: true });
}
