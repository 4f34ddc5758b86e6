import { type Context } from '@aaiye/backend/core/context';
import { addOffer } from '@aaiye/backend/services/catalogue/offers';
import { addDays, dayOf } from '@aaiye/rules/time';
import { type NewOffer } from '@aaiye/schemas/admin/offer';

import { type Dice, diceFor } from './dice';
import { FLAGSHIP_NAME, SISTER_NAME } from './flagship';
import { type Kitchen } from './kitchens';
import { type DemoRestaurant } from './restaurants';

type Deal = [type: NewOffer['type'], percent: number | null, description: string, days?: number[]];

const WEEKDAYS = [1, 2, 3, 4, 5];
const QUIET_DAYS = [1, 2, 3, 4];
const WEEKEND = [0, 6];

const ON_THE_HOUSE: Record<Kitchen, string> = {
  curry: 'A bowl of dal makhani with any two mains',
  tandoor: 'A plate of seekh kebabs for tables of four or more',
  biryani: 'Double ka meetha with every family handi',
  thali: 'A bowl of shrikhand with every thali',
  tiffin: 'Kesari bath with any two dosas',
  coastal: 'Neer dosas with any fish curry',
  chaat: 'A plate of hot jalebis with any three chaats',
  chinese: 'A basket of dim sum with any two mains',
  japanese: 'Miso soup and edamame with any sushi platter',
  italian: 'Tiramisu to share with any two pizzas',
  cafe: 'A butter croissant with any two coffees',
  desserts: 'A scoop of ice cream with any slice of cake',
  burgers: 'Peri peri fries with any two burgers',
  bar: 'A plate of nachos with your first pitcher',
  hotel: "The pastry chef's dessert platter for the table",
};

// The test staff's restaurants have offers to choose from on every day of the week.
const NOT_LEFT_TO_CHANCE: Record<string, Deal[]> = {
  [FLAGSHIP_NAME]: [
    ['percentBill', 15, 'On everything you order'],
    ['percentDrinks', 30, 'On cocktails, coolers and lassis'],
    ['freeDish', null, 'Gulab jamun with rabri for the table'],
  ],
  [SISTER_NAME]: [
    ['percentFood', 20, 'On the whole menu, the catch of the day included'],
    ['buffet', 25, 'On the coastal weekend brunch', WEEKEND],
  ],
};

function dealsOf({ kitchen, costForTwo }: DemoRestaurant, dice: Dice): Deal[] {
  const bill: Deal = ['percentBill', dice.pick([10, 10, 15, 20, 25]), 'On everything you order'];
  if (kitchen === 'hotel')
    return [
      ['buffet', dice.pick([20, 25, 30]), 'On the lunch and dinner buffets'],
      ['buffet', null, 'Children under ten eat free at brunch', WEEKEND],
    ];
  if (kitchen === 'bar')
    return [
      bill,
      ['percentDrinks', dice.pick([25, 30]), 'On cocktails and beer on tap', QUIET_DAYS],
    ];
  if (!dice.chance(costForTwo >= 1800 ? 70 : 48)) return [];

  const dish: Deal = ['freeDish', null, ON_THE_HOUSE[kitchen]];
  return dice.pick<Deal[]>([
    [bill],
    [bill, dish],
    [dish],
    [['percentFood', dice.pick([15, 20, 25]), 'On every dish on the menu']],
    [['percentFood', dice.pick([20, 25, 30]), 'On the à la carte menu', WEEKDAYS], dish],
  ]);
}

/** Each began before the earliest demo visit, and outlasts the days that can be booked. */
export async function addOffers(ctx: Context, restaurants: DemoRestaurant[]): Promise<void> {
  const today = dayOf(ctx.clock.now());
  for (const restaurant of restaurants) {
    const dice = diceFor(`offers at ${restaurant.name}`);
    const deals = NOT_LEFT_TO_CHANCE[restaurant.name] ?? dealsOf(restaurant, dice);
    for (const [type, percent, description, days] of deals) {
      await addOffer(ctx, {
        restaurantId: restaurant.id,
        type,
        percent,
        description,
        days,
        requiresInAppPay: restaurant.paysInApp && percent !== null,
        validFrom: addDays(today, -dice.between(40, 90)),
        validTo: addDays(today, dice.between(35, 80)),
      });
    }
  }
}
