import { type Context } from '@aaiye/backend/core/context';
import { storePhoto } from '@aaiye/backend/services/catalogue/photos';
import { addEvent } from '@aaiye/backend/services/events/editing';
import { addDays, DAY_MS, dayOf, HOUR_MS, instantAt, later, minutesOf } from '@aaiye/rules/time';
import { type EventPatch, type NewEvent } from '@aaiye/schemas/admin/event';

import { CITY_GUIDES } from '../cities';
import { type CityGuide } from '../cities/guide';
import { MUMBAI } from '../cities/mumbai';
import { type Dice, diceFor, inTurn } from '../dice';
import { type People } from '../people';
import { renderPoster } from '../pictures/posters';
import { type DemoRestaurant, restaurantNamed } from '../restaurants';
import { ON_STAGE, TONIGHTS_SHOW } from './on-stage';
import { PASTIMES } from './pastimes';
import { type Show } from './show';
import { openDoor, sellTickets } from './tickets';

function placeOf({ hall }: Show, { localities }: CityGuide, dice: Dice): EventPatch {
  if (!hall)
    return { onlineOnly: true, joinUrl: `https://example.com/live/${dice.between(1000, 9999)}` };
  const [locality, lat, lng] = dice.pick(localities);
  return { venue: `${hall}, ${locality}`, lat, lng };
}

function billingOf(show: Show, cityRank: number, now: Date): Omit<NewEvent, 'cityId'> {
  const { category, description, hosted, trending, memberOnly } = show;
  const [daysAhead, time] = show.starts;
  const start = instantAt(addDays(dayOf(now), daysAhead), minutesOf(time));
  return {
    category,
    description,
    hosted,
    trending,
    memberOnly,
    title: inTurn(show.titles, cityRank),
    startsAt: (start > later(now, HOUR_MS) ? start : later(start, DAY_MS)).toISOString(),
    tiers: show.tiers.map(([name, rupees, seats]) => ({ name, price: rupees * 100, seats })),
  };
}

export async function addEvents(
  ctx: Context,
  restaurants: DemoRestaurant[],
  people: People,
): Promise<void> {
  const drawn = await Promise.all(
    [...ON_STAGE, ...PASTIMES].map(async (show) => ({
      show,
      image: await renderPoster(show.poster),
    })),
  );
  for (const { show, image } of drawn) {
    const picture = await storePhoto(ctx, image);
    const dice = diceFor(show.titles.join());
    for (const [rank, guide] of CITY_GUIDES.entries()) {
      const [firstRestaurant] = inTurn(guide.listings, 0);
      const { id: eventId } = await addEvent(ctx, {
        ...placeOf(show, guide, dice),
        ...billingOf(show, rank, ctx.clock.now()),
        cityId: restaurantNamed(restaurants, firstRestaurant).cityId,
        picture,
      });
      for (const [tier, , , qty] of show.tiers)
        if (qty) await sellTickets(ctx, dice.pick(people.regulars), { eventId, tier, qty });
      if (show === TONIGHTS_SHOW && guide === MUMBAI) await openDoor(ctx, eventId, people);
    }
  }
}
