import { type Context } from '@aaiye/backend/core/context';
import { type RestaurantPatch } from '@aaiye/schemas/admin/restaurant';
import { type MenuSection } from '@aaiye/schemas/menu';
import sql from 'sql-template-tag';

import { diceFor } from '../dice';
import { type Kitchen } from '../kitchens';
import * as abroad from './abroad';
import { type Card } from './card';
import * as casual from './casual';
import * as northern from './northern';
import * as regional from './regional';
import { SPECIALS } from './specials';

const CARDS: Record<Kitchen, Card> = { ...northern, ...regional, ...abroad, ...casual };

/** In percent, for a kitchen that is not pure veg. */
const JAIN_CHANCE: Partial<Record<Kitchen, number>> = {
  curry: 60,
  italian: 50,
  chinese: 30,
  hotel: 100,
};
const HALAL_CHANCE: Partial<Record<Kitchen, number>> = { tandoor: 100, biryani: 80, curry: 30 };

function cardOf(kitchen: Kitchen, [region = '']: string[]): Card {
  const specials = SPECIALS[region];
  return { ...(specials && { [`${region} specials`]: specials }), ...CARDS[kitchen] };
}

export function dietsOf(name: string, kitchen: Kitchen, cuisines: string[] = []): RestaurantPatch {
  const dice = diceFor(`diets of ${name}`);
  const lines = Object.values(cardOf(kitchen, cuisines)).flat();
  const pureVeg = lines.every(([, mark]) => mark === 'veg');
  return {
    pureVeg,
    jain: dice.chance(pureVeg ? 70 : (JAIN_CHANCE[kitchen] ?? 0)),
    halal: dice.chance(HALAL_CHANCE[kitchen] ?? 0),
  };
}

interface Place {
  id: string;
  kitchen: Kitchen;
  cuisines: string[];
  costForTwo: number;
}

const PRICE_STEP = 5_00;

function sectionsOf({ kitchen, cuisines, costForTwo }: Place): MenuSection[] {
  return Object.entries(cardOf(kitchen, cuisines)).map(([section, lines]) => ({
    name: section,
    dishes: lines.map(([name, mark, share, description = '']) => ({
      name,
      description,
      // A percent of rupees is paise.
      price: Math.round((costForTwo * share) / PRICE_STEP) * PRICE_STEP,
      mark,
    })),
  }));
}

export async function addMenus(ctx: Context, places: Place[]): Promise<void> {
  const menus = places.map((place) => ({ restaurant_id: place.id, sections: sectionsOf(place) }));
  // One statement, because a transaction for each restaurant would slow the start.
  await ctx.db.run(sql`
    insert into menus select * from json_populate_recordset(null::menus, ${JSON.stringify(menus)})`);
}
