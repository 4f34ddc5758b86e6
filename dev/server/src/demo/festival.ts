import { type Context } from '@aaiye/backend/core/context';
import { addFestival } from '@aaiye/backend/services/catalogue/festivals';
import { addOffer } from '@aaiye/backend/services/catalogue/offers';
import { storePhoto } from '@aaiye/backend/services/catalogue/photos';
import { addDays, dayOf } from '@aaiye/rules/time';
import { type NewOffer } from '@aaiye/schemas/admin/offer';

import { diceFor } from './dice';
import { FLAGSHIP_NAME, SISTER_NAME } from './flagship';
import { type Kitchen } from './kitchens';
import { renderFestivalBanner } from './pictures/festival-banner';
import { type DemoRestaurant } from './restaurants';

type Deal = Pick<NewOffer, 'type' | 'description'>;

const DEALS: Deal[] = [
  { type: 'percentBill', description: 'Festival prices on the whole menu' },
  { type: 'percentBill', description: 'Our biggest discount of the year' },
  { type: 'percentFood', description: 'On every dish, festival specials too' },
];

const SPECIALITIES: Partial<Record<Kitchen, Deal>> = {
  hotel: { type: 'buffet', description: 'On the grand festival buffet, with live counters' },
  bar: { type: 'percentDrinks', description: 'Happy hour lasts all evening' },
};

/** This year's festival, under way at every fifth restaurant. */
export async function addYearlyFestival(
  ctx: Context,
  restaurants: DemoRestaurant[],
): Promise<void> {
  const today = dayOf(ctx.clock.now());
  const festival = await addFestival(ctx, {
    name: `The Great Dawat ${today.slice(0, 4)}`,
    startDate: addDays(today, -4),
    endDate: addDays(today, 16),
    bannerImage: await storePhoto(ctx, await renderFestivalBanner()),
  });

  const takingPart = restaurants
    .filter(({ name }) => name !== FLAGSHIP_NAME && name !== SISTER_NAME)
    .filter((_, index) => index % 5 === 1);
  for (const { id, name, kitchen, paysInApp } of takingPart) {
    const dice = diceFor(`festival at ${name}`);
    await addOffer(ctx, {
      ...(SPECIALITIES[kitchen] ?? dice.pick(DEALS)),
      restaurantId: id,
      festivalId: festival.id,
      percent: dice.pick([35, 35, 40, 45, 50]),
      requiresInAppPay: paysInApp,
      validFrom: festival.startDate,
      validTo: festival.endDate,
    });
  }
}
