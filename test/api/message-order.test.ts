import { claimDueMessages, queueMessages } from '@aaiye/backend/queries/messages/queue';
import { expect, test } from 'vitest';

import { useWorld } from '../support/use-world';

const world = await useWorld();

test('of two servers that claim at once, the second takes nothing that could overtake', async () => {
  await world.server.jobs.stop();
  const [asha, kabir] = [await world.signIn(), await world.signIn()];
  for (const [{ user }, title] of [
    [asha, 'confirmed'],
    [asha, 'cancelled'],
    [kabir, 'seated'],
  ]) {
    await queueMessages(world.db, [{ userId: user.id, topic: 'always', content: { title } }]);
  }

  async function claim(db, limit) {
    const batch = { channel: 'push', limit, retryMs: 30_000 };
    const claimed = await claimDueMessages(db, batch, world.standIns.clock.now());
    return claimed.map(({ content }) => content.title);
  }
  // An open transaction holds the first claim at the moment before it commits.
  await world.db.transaction(async (tx) => {
    expect(await claim(tx, 1)).toEqual(['confirmed']);
    expect(await claim(world.db, 10)).toEqual(['seated']);
  });
});
