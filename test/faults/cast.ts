import sql from 'sql-template-tag';

import { addEvent, FREE, FRONT_ROW, GENERAL } from '../support/events';
import { everyDay, ist } from '../support/world';

export const SLOT_MINUTES = 15;

const several = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(at)));

const SLOTS = Array.from({ length: (24 * 60) / SLOT_MINUTES }, (_, at) =>
  new Date(at * SLOT_MINUTES * 60_000).toISOString().slice(11, 16),
);

/** Few enough tables and seats that they run out. */
export async function castIn(world, eventCount) {
  const restaurants = await several(2, (at) =>
    world.addRestaurant({
      hours: everyDay('00:00', '00:00'),
      slots: SLOTS,
      capacityPerSlot: 16,
      paysInApp: true,
      cashbackPercent: 15,
      supersaver: at === 0,
    }),
  );
  return {
    restaurants,
    admin: world.admin,
    staff: await world.staffOf(...restaurants),
    events: await several(eventCount, () =>
      addEvent(world, {
        startsAt: ist('2027-12-31 20:00'),
        tiers: [{ ...GENERAL, seats: 80 }, FRONT_ROW, FREE],
      }),
    ),
    diners: await several(24, async (at) => {
      const diner = await world.signIn();
      const email = `diner${at}@example.com`;
      await world.db.run(sql`update users set email = ${email} where id = ${diner.user.id}`);
      return { ...diner, email };
    }),
  };
}
