import { type Context } from '@aaiye/backend/core/context';
import { sha256 } from '@aaiye/backend/core/hash';
import { addCity } from '@aaiye/backend/services/catalogue/cities';
import { addRestaurant, getRestaurant } from '@aaiye/backend/services/catalogue/restaurants';
import { newRestaurant, type RestaurantPatch } from '@aaiye/schemas/admin/restaurant';
import { type Restaurant } from '@aaiye/schemas/restaurant';
import sql from 'sql-template-tag';

import { CITY_GUIDES } from './cities';
import { type CityGuide, type Listing } from './cities/guide';
import { type Dice, diceFor, inTurn } from './dice';
import { FLAGSHIP_NAME, SISTER_NAME } from './flagship';
import { type Kitchen, KITCHENS } from './kitchens';
import { dietsOf } from './menus';
import { TIMETABLES } from './timetables';

export interface DemoRestaurant extends Restaurant {
  kitchen: Kitchen;
}

const NOT_LEFT_TO_CHANCE: Record<string, RestaurantPatch> = {
  'The Verandah at Samudra Vilas': TIMETABLES.roundTheClock,
  // Between them, the test staff's restaurants show every way to pay.
  [FLAGSHIP_NAME]: {
    ...TIMETABLES.noonTillLate,
    costForTwo: 1800,
    jain: true,
    halal: true,
    capacityPerSlot: 30,
    paysInApp: true,
    supersaver: false,
    memberPartner: true,
    cashbackPercent: 20,
  },
  [SISTER_NAME]: {
    ...TIMETABLES.lunchAndDinner,
    capacityPerSlot: 20,
    paysInApp: true,
    supersaver: true,
    memberPartner: false,
    cashbackPercent: 10,
  },
};

function tradeOf([, kitchen, cuisines]: Listing, dice: Dice): RestaurantPatch {
  const traits = KITCHENS[kitchen];
  const [least, most] = traits.cost;
  const priceStep = most > 1000 ? 100 : 50;
  const isHotel = kitchen === 'hotel';
  const paysInApp = isHotel || dice.chance(80);
  return {
    ...TIMETABLES[dice.pick(traits.timetables)],
    cuisines: cuisines ?? [...traits.cuisines, dice.pick(traits.sidelines)],
    costForTwo: dice.between(least / priceStep, most / priceStep) * priceStep,
    capacityPerSlot: dice.pick(isHotel ? [60, 80] : [12, 16, 20, 24, 30, 40]),
    paysInApp,
    supersaver: paysInApp && !isHotel && dice.chance(30),
    memberPartner: isHotel || (paysInApp && dice.chance(50)),
    fiveStarBuffet: isHotel,
    cashbackPercent: paysInApp ? dice.pick([0, 5, 5, 10, 10, 15, 20]) : 0,
  };
}

function whereaboutsOf({ city, localities }: CityGuide, rank: number, dice: Dice): RestaurantPatch {
  const [locality, lat, lng, street, pinCode] = inTurn(localities, rank);
  // Each later restaurant of a locality stands about 130 m farther from its middle.
  const degreesOut = 0.0012 * Math.ceil((rank + 1) / localities.length);
  const bearing = (dice.between(0, 359) * Math.PI) / 180;
  return {
    locality,
    address: `${dice.between(2, 140)}, ${street}, ${locality}, ${city.name} ${pinCode}`,
    lat: Number((lat + degreesOut * Math.cos(bearing)).toFixed(5)),
    lng: Number((lng + degreesOut * Math.sin(bearing)).toFixed(5)),
  };
}

/** Equal ratings sort by id, highest first, so ids that fall with rank keep a guide's order. */
function idOf(name: string, rank: number): string {
  const digits = sha256(name).toString('hex');
  return `${(0xff - rank).toString(16)}${digits.slice(0, 6)}-0000-4000-8000-${digits.slice(-12)}`;
}

export async function addRestaurants(ctx: Context): Promise<DemoRestaurant[]> {
  const restaurants: DemoRestaurant[] = [];
  for (const guide of CITY_GUIDES) {
    const city = await addCity(ctx, guide.city);
    for (const [rank, listing] of guide.listings.entries()) {
      const [name, kitchen, cuisines] = listing;
      const dice = diceFor(name);
      const fields = newRestaurant.parse({
        cityId: city.id,
        name,
        ...tradeOf(listing, dice),
        ...dietsOf(name, kitchen, cuisines),
        ...whereaboutsOf(guide, rank, dice),
        ...NOT_LEFT_TO_CHANCE[name],
      });
      const added = await addRestaurant(ctx, fields);
      const id = idOf(name, rank);
      await ctx.db.run(sql`update restaurants set id = ${id} where id = ${added.id}`);
      restaurants.push({ ...(await getRestaurant(ctx, id)), kitchen });
    }
  }
  return restaurants;
}

export function restaurantNamed(restaurants: DemoRestaurant[], name: string): DemoRestaurant {
  const restaurant = restaurants.find((each) => each.name === name);
  if (!restaurant) throw new Error(`No demo restaurant is named ${name}`);
  return restaurant;
}
