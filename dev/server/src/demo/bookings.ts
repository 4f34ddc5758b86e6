import { type Context } from '@aaiye/backend/core/context';
import { listOffers } from '@aaiye/backend/services/catalogue/offers';
import {
  addDays,
  type Day,
  dayOf,
  HOUR_MS,
  instantAt,
  later,
  minutesOf,
  type Time,
} from '@aaiye/rules/time';

import { diceFor, inTurn } from './dice';
import { FLAGSHIP_NAME, SISTER_NAME } from './flagship';
import { type People } from './people';
import { type DemoRestaurant, restaurantNamed } from './restaurants';
import { playVisit, type Visit } from './visit';

/** From today on. The book thins out the farther ahead one looks. */
const SLOTS_TAKEN: Time[][] = [
  ['12:30', '13:00', '13:30', '19:30', '20:00', '20:00', '20:30', '21:00', '21:30', '22:30'],
  ['13:00', '13:30', '19:30', '20:00', '20:30', '21:00'],
  ['13:00', '20:00', '20:30', '21:30'],
  ['14:00', '20:00', '21:00'],
  ['19:30', '20:30'],
  ['20:00'],
];

const NOTES = [
  "It's our anniversary. A quiet corner, please.",
  'One high chair, please.',
  'Two of us eat Jain food.',
  "We're bringing a birthday cake.",
  'My father uses a wheelchair, so a table near the door would help.',
  'One guest has a peanut allergy.',
  'By the window, if you can.',
];

type Outing = [
  restaurant: string,
  daysAhead: number,
  slot: Time,
  partySize: number,
  twist?: Visit['twist'],
];

const OUTINGS: Record<'diner' | 'member', Outing[]> = {
  diner: [
    ['Amba Bai Tiffin Room', -26, '09:30', 2],
    ['Deg & Dastaan', -17, '20:30', 5, 'cancelled'],
    [SISTER_NAME, -11, '13:00', 2],
    [FLAGSHIP_NAME, -4, '20:00', 2],
    ["Madam Lin's Steam Room", 3, '20:00', 2],
  ],
  member: [
    ['Monsoon Almanac', -20, '21:30', 4],
    [FLAGSHIP_NAME, -9, '20:30', 4],
    ['Koyla Kissa', -2, '21:00', 2],
    ['The Verandah at Samudra Vilas', 2, '13:00', 4],
  ],
};

function outingsOf(
  login: keyof typeof OUTINGS,
  restaurants: DemoRestaurant[],
  people: People,
  today: Day,
): Visit[] {
  return OUTINGS[login].map(([name, daysAhead, slot, partySize, twist]) => ({
    diner: people[login],
    restaurantId: restaurantNamed(restaurants, name).id,
    date: addDays(today, daysAhead),
    slot,
    partySize,
    twist,
  }));
}

function bookOf(restaurant: DemoRestaurant, { regulars }: People, now: Date): Visit[] {
  const dice = diceFor(`bookings at ${restaurant.name}`);
  const firstRegular = dice.between(0, regulars.length);
  const visits = SLOTS_TAKEN.flatMap((slots, daysAhead) =>
    slots.map((slot) => ({ date: addDays(dayOf(now), daysAhead), slot })),
  ).map((sitting, index): Visit => ({
    ...sitting,
    restaurantId: restaurant.id,
    diner: inTurn(regulars, firstRegular + index),
    partySize: dice.pick([2, 2, 2, 3, 4, 4, 5, 6]),
    note: index % 3 === 0 ? inTurn(NOTES, firstRegular + index) : undefined,
    twist: dice.chance(12) ? dice.pick(['cancelled', 'noShow'] as const) : undefined,
  }));

  // Whatever the hour, staff find two requests waiting for an answer.
  const coming = visits.filter(
    ({ date, slot }) => instantAt(date, minutesOf(slot)) > later(now, HOUR_MS),
  );
  for (const visit of coming.slice(0, 2)) visit.twist = 'pending';
  return visits;
}

export async function addBookings(
  ctx: Context,
  restaurants: DemoRestaurant[],
  people: People,
): Promise<void> {
  const now = ctx.clock.now();
  const visits = [
    ...bookOf(restaurantNamed(restaurants, FLAGSHIP_NAME), people, now),
    ...bookOf(restaurantNamed(restaurants, SISTER_NAME), people, now),
    ...outingsOf('diner', restaurants, people, dayOf(now)),
    ...outingsOf('member', restaurants, people, dayOf(now)),
  ];
  for (const [index, visit] of visits.entries()) {
    // The parties take the day's offers in turn, and then two take none.
    const { items: offers } = await listOffers(ctx, visit.restaurantId, visit.date);
    const offerId = offers[index % (offers.length + 2)]?.id;
    await playVisit(ctx, people.admin, { ...visit, offerId });
  }
}
