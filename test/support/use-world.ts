import { afterAll, beforeEach } from 'vitest';

import { ist, startWorld, TODAY } from './world';

/** One world for a test file, with its clock put back before each test. */
export async function useWorld(options = {}) {
  const world = await startWorld(options);
  beforeEach(() => world.standIns.clock.set(ist(`${TODAY} 12:00`)));
  afterAll(() => world.stop());
  return world;
}
