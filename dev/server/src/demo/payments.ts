import { type Caller } from '@aaiye/backend/core/caller';
import { type Context } from '@aaiye/backend/core/context';
import { payBill } from '@aaiye/backend/services/payments/bills';
import { reconcile } from '@aaiye/backend/services/payments/reconcile';
import { refundPayment } from '@aaiye/backend/services/payments/refunds';
import {
  addDays,
  dayOf,
  HOUR_MS,
  instantAt,
  later,
  MINUTE_MS,
  minutesOf,
  type Time,
} from '@aaiye/rules/time';

import { standInGateway } from '../stand-ins/gateway';
import { diceFor } from './dice';
import { FLAGSHIP_NAME, SISTER_NAME } from './flagship';
import { type People } from './people';
import { type DemoRestaurant, restaurantNamed } from './restaurants';
import { backAt } from './visit';

interface Meal {
  diner: Caller;
  restaurant: DemoRestaurant;
  at: Date;
  rupees: number;
  /** Any twist puts the diner's credit towards the bill. */
  twist?: 'credit' | 'failed' | 'refunded';
}

type OwnMeal = [
  login: 'diner' | 'member',
  restaurant: string,
  daysAgo: number,
  time: Time,
  rupees: number,
  twist?: Meal['twist'],
];

const OWN_MEALS: OwnMeal[] = [
  // Long enough ago that what is left of its cashback expires within a month.
  ['diner', FLAGSHIP_NAME, 160, '21:40', 2860],
  ['diner', FLAGSHIP_NAME, 38, '14:10', 840, 'credit'],
  ['diner', SISTER_NAME, 23, '21:15', 2150, 'refunded'],
  ['diner', SISTER_NAME, 11, '14:20', 1180, 'failed'],
  ['diner', SISTER_NAME, 11, '14:23', 1180],
  ['diner', FLAGSHIP_NAME, 4, '21:30', 720],
  ['member', FLAGSHIP_NAME, 33, '22:05', 3400],
  ['member', FLAGSHIP_NAME, 9, '22:10', 5260, 'credit'],
];

const PAST_MEALS = 200;
const MINUTES_AGO_TODAY = [12, 47, 85, 140];

function mealsOfRegulars(restaurants: DemoRestaurant[], { regulars }: People, now: Date): Meal[] {
  const dice = diceFor('payments');
  const today = dayOf(now);
  const takers = restaurants.filter(({ paysInApp }) => paysInApp);
  const workplaces = [FLAGSHIP_NAME, SISTER_NAME].map((name) => restaurantNamed(restaurants, name));
  const mealAt = (restaurant: DemoRestaurant, at: Date): Meal => ({
    diner: dice.pick(regulars),
    restaurant,
    at,
    rupees: dice.between(restaurant.costForTwo, restaurant.costForTwo * 2),
    twist: dice.chance(40) ? 'credit' : undefined,
  });

  const past = Array.from({ length: PAST_MEALS }, () =>
    mealAt(
      dice.pick(dice.chance(20) ? workplaces : takers),
      instantAt(addDays(today, -dice.between(1, 60)), dice.between(13 * 60, 22 * 60)),
    ),
  );
  const moments = MINUTES_AGO_TODAY.map(
    (minutes) =>
      new Date(Math.max(now.getTime() - minutes * MINUTE_MS, instantAt(today).getTime())),
  );
  return [...past, ...workplaces.flatMap((place) => moments.map((at) => mealAt(place, at)))];
}

async function payFor(ctx: Context, { diner, restaurant, at, rupees, twist }: Meal): Promise<void> {
  const gateway = standInGateway();
  const then = backAt({ ...ctx, gateways: { ...ctx.gateways, payments: gateway } }, at);
  const bill = { restaurantId: restaurant.id, billAmount: rupees * 100, usePromo: Boolean(twist) };
  const payment = await payBill(then, diner, bill);
  gateway.decide(String(payment.gatewayOrderId), twist === 'failed' ? 'failed' : 'paid');
  await reconcile(then, payment);
  if (twist === 'refunded')
    await refundPayment(
      backAt(then, later(at, HOUR_MS)),
      payment.id,
      'Also paid by card at the table',
    );
}

export async function addPayments(
  ctx: Context,
  restaurants: DemoRestaurant[],
  people: People,
): Promise<void> {
  const now = ctx.clock.now();
  const own = OWN_MEALS.map(([login, name, daysAgo, time, rupees, twist]): Meal => ({
    diner: people[login],
    restaurant: restaurantNamed(restaurants, name),
    at: instantAt(addDays(dayOf(now), -daysAgo), minutesOf(time)),
    rupees,
    twist,
  }));
  // In order of time, so that credit is earned before it is spent.
  const meals = [...own, ...mealsOfRegulars(restaurants, people, now)];
  for (const meal of meals.sort((a, b) => a.at.getTime() - b.at.getTime())) await payFor(ctx, meal);
}
