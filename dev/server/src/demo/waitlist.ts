import { type Context } from '@aaiye/backend/core/context';
import { listSlots } from '@aaiye/backend/services/bookings/slots';
import { joinWaitlist } from '@aaiye/backend/services/bookings/waitlist';
import { addDays, dayOf } from '@aaiye/rules/time';

import { inTurn } from './dice';
import { FLAGSHIP_NAME } from './flagship';
import { type People } from './people';
import { type DemoRestaurant, restaurantNamed } from './restaurants';
import { playVisit } from './visit';

const FULL_SLOT = '21:30';
const PARTY_SIZES = [6, 4, 8, 5];

/** Fills one of tomorrow's slots at the flagship. The test member is second of three in line. */
export async function addWaitlist(
  ctx: Context,
  restaurants: DemoRestaurant[],
  { admin, member, regulars }: People,
): Promise<void> {
  const restaurantId = restaurantNamed(restaurants, FLAGSHIP_NAME).id;
  const table = { restaurantId, date: addDays(dayOf(ctx.clock.now()), 1), slot: FULL_SLOT };
  const { items: slots } = await listSlots(ctx, restaurantId, table.date);

  let free = slots.find(({ slot }) => slot === FULL_SLOT)?.seatsLeft ?? 0;
  let turn = 0;
  for (; free > 0; turn += 1) {
    const partySize = Math.min(free, inTurn(PARTY_SIZES, turn));
    await playVisit(ctx, admin, { ...table, partySize, diner: inTurn(regulars, turn) });
    free -= partySize;
  }
  await joinWaitlist(ctx, inTurn(regulars, turn), { ...table, partySize: 6 });
  await joinWaitlist(ctx, member, { ...table, partySize: 2 });
  await joinWaitlist(ctx, inTurn(regulars, turn + 1), { ...table, partySize: 4 });
}
