import { type Context } from '@aaiye/backend/core/context';
import { listBookings } from '@aaiye/backend/services/bookings/bookings';
import { writeReview } from '@aaiye/backend/services/reviews/reviews';
import { AUTO_COMPLETE_MS } from '@aaiye/rules/booking';
import { MAX_STARS } from '@aaiye/rules/review';
import { type Sitting, sittingsOn } from '@aaiye/rules/slots';
import { addDays, type Day, dayOf, instantAt, later } from '@aaiye/rules/time';
import sql from 'sql-template-tag';

import { type Dice, diceFor, inTurn } from '../dice';
import { FLAGSHIP_NAME, SISTER_NAME } from '../flagship';
import { type People } from '../people';
import { type DemoRestaurant, restaurantNamed } from '../restaurants';
import { backAt } from '../visit';
import { dishesOf } from './dishes';
import { wordsFor } from './words';

/** Starts from full marks, and takes stars off at random until they have this average. */
function starsAveraging(average: number, count: number, dice: Dice): number[] {
  const marks = Array.from({ length: count }, () => ({ stars: MAX_STARS }));
  for (let lost = Math.round((MAX_STARS - average) * count); lost > 0; lost--) {
    dice.pick(marks.filter(({ stars }) => stars > 1)).stars--;
  }
  return marks.map(({ stars }) => stars);
}

function starsFor({ name }: DemoRestaurant, most: number, dice: Dice): number[] {
  if (name === FLAGSHIP_NAME) return starsAveraging(4.85, most, dice);
  if (name !== SISTER_NAME && dice.chance(8)) return [];
  const average = (dice.between(17, 24) + dice.between(17, 22)) / 10;
  return starsAveraging(average, dice.between(6, most - 4), dice);
}

function sittingBy(restaurant: DemoRestaurant, date: Day, dice: Dice): Sitting {
  const oneSlot = { ...restaurant, slots: [dice.pick(restaurant.slots)] };
  return (
    sittingsOn(oneSlot, date, instantAt(date))[0] ?? sittingBy(restaurant, addDays(date, -1), dice)
  );
}

/** Each row holds the columns of a completed booking and of its review. */
function reviewedVisits(restaurant: DemoRestaurant, { regulars }: People, today: Day): object[] {
  const dice = diceFor(`reviews of ${restaurant.name}`);
  const firstTurn = dice.between(0, 999);
  let date = addDays(today, -2);
  return starsFor(restaurant, regulars.length, dice).map((stars, index) => {
    const sitting = sittingBy(restaurant, addDays(date, -dice.between(1, 21)), dice);
    date = sitting.date;
    return {
      user_id: inTurn(regulars, firstTurn + index).id,
      restaurant_id: restaurant.id,
      date,
      slot: sitting.slot,
      starts_at: sitting.startsAt,
      party_size: dice.pick([2, 2, 3, 4, 6]),
      over_at: later(sitting.startsAt, AUTO_COMPLETE_MS),
      stars,
      text: wordsFor(stars, dishesOf(restaurant), firstTurn + index, dice),
    };
  });
}

/** The test diner has reviewed every visit but the one to the flagship. */
async function addDinersReviews(
  ctx: Context,
  restaurants: DemoRestaurant[],
  { diner }: People,
): Promise<void> {
  const { items } = await listBookings(ctx, diner.id, { when: 'past' });
  for (const [turn, { restaurant, restaurantId, status, updatedAt }] of items.entries()) {
    if (status !== 'completed' || restaurant.name === FLAGSHIP_NAME) continue;
    const dishes = dishesOf(restaurantNamed(restaurants, restaurant.name));
    const fields = { stars: 4, text: wordsFor(4, dishes, turn, diceFor(restaurant.name)) };
    await writeReview(backAt(ctx, new Date(updatedAt)), diner, restaurantId, fields);
  }
}

export async function addReviews(
  ctx: Context,
  restaurants: DemoRestaurant[],
  people: People,
): Promise<void> {
  const today = dayOf(ctx.clock.now());
  const visits = restaurants.flatMap((restaurant) => reviewedVisits(restaurant, people, today));
  // One statement, because playing some 2,000 visits through the services would slow the start.
  await ctx.db.run(sql`
    with visits as (
      select * from json_to_recordset(${JSON.stringify(visits)}) as _ (
        user_id uuid, restaurant_id uuid, date date, slot text, starts_at timestamptz,
        party_size integer, over_at timestamptz, stars integer, text text
      )
    ), booked as (
      insert into bookings (user_id, restaurant_id, date, slot, starts_at, party_size,
        status, created_at, status_changed_at, updated_at)
      select user_id, restaurant_id, date, slot, starts_at, party_size,
        'completed', starts_at - interval '1 day', over_at, over_at
      from visits
    )
    insert into reviews (user_id, restaurant_id, stars, text, created_at)
    select user_id, restaurant_id, stars, text, over_at from visits`);
  await addDinersReviews(ctx, restaurants, people);
}
