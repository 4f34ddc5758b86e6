import { type FestivalDeal } from '@aaiye/schemas/festival';

import { seenHighlights } from './home';
import { itemsUnder } from './paging';
import { SAVED_CARDS } from './saved-restaurants';
import { SLOTS } from './slots';

type Card = FestivalDeal['restaurant'];

/** A restaurant's card, from Home, the saved list, a festival or any search that has shown it. */
export function findListedCard(id: string): Card | undefined {
  return [
    ...itemsUnder<Card>(['home'], ['restaurants'], [SLOTS], SAVED_CARDS),
    ...seenHighlights().flatMap(({ offers, luxury }) => [...offers, ...luxury]),
    ...itemsUnder<FestivalDeal>(['festival']).map(({ restaurant }) => restaurant),
  ].find((card) => card.id === id);
}
