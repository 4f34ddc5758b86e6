import { type Context } from '@aaiye/backend/core/context';
import { addClosure, previewClosure } from '@aaiye/backend/services/desk/closures';
import { bookByPhone, seatWalkIn } from '@aaiye/backend/services/desk/guest-bookings';
import { plannedSittings } from '@aaiye/rules/slots';
import { addDays, dayOf, instantAt, later, MINUTE_MS } from '@aaiye/rules/time';

import { FLAGSHIP_NAME } from './flagship';
import { type People } from './people';
import { type DemoRestaurant, restaurantNamed } from './restaurants';
import { backAt, playVisit } from './visit';

const CALLS = [
  {
    daysAhead: 0,
    slot: '20:00',
    partySize: 8,
    guestName: 'Dr Shirin Mistry',
    guestPhone: '+919000000801',
    note: 'A retirement dinner. One long table.',
  },
  { daysAhead: 0, slot: '21:00', partySize: 3, guestName: 'Mr Rege' },
  {
    daysAhead: 1,
    slot: '13:30',
    partySize: 12,
    guestName: 'Anjali Sathe',
    guestPhone: '+919000000802',
    note: 'An office lunch, on one bill.',
  },
  {
    daysAhead: 12,
    slot: '20:00',
    partySize: 4,
    guestName: 'Col. Bhandari',
    guestPhone: '+919000000803',
  },
];

const CLOSURES = [
  { daysAhead: 1, slot: '16:00', reason: 'repairs' },
  { daysAhead: 12, reason: 'privateEvent' },
] as const;

/** Regulars with a past, phone bookings, a walk-in, a blocked slot and a closed date. */
export async function addDeskWork(
  ctx: Context,
  restaurants: DemoRestaurant[],
  { admin, regulars }: People,
): Promise<void> {
  const now = ctx.clock.now();
  const today = dayOf(now);
  const restaurant = restaurantNamed(restaurants, FLAGSHIP_NAME);
  const restaurantId = restaurant.id;

  for (const diner of regulars.filter((_, index) => index % 6 === 0)) {
    const table = { restaurantId, date: addDays(today, -15), slot: '21:30', partySize: 2 };
    await playVisit(ctx, admin, { ...table, diner, twist: 'noShow' });
  }

  for (const { daysAhead, ...call } of CALLS) {
    const request = { ...call, restaurantId, date: addDays(today, daysAhead) };
    await bookByPhone(backAt(ctx, instantAt(today)), admin, request);
  }

  const arrival = plannedSittings(restaurant, today)
    .map(({ startsAt }) => later(startsAt, 5 * MINUTE_MS))
    .findLast((moment) => moment <= now);
  await seatWalkIn(backAt(ctx, arrival ?? instantAt(today, -150)), admin, {
    restaurantId,
    partySize: 3,
  });

  for (const { daysAhead, ...closure } of CLOSURES) {
    const request = { ...closure, date: addDays(today, daysAhead) };
    const { fingerprint } = await previewClosure(ctx, admin, restaurantId, request);
    await addClosure(ctx, admin, restaurantId, { ...request, fingerprint });
  }
}
