import { dayOf } from '@aaiye/rules/time';
import { id, instant } from '@aaiye/schemas/fields';
import { type Page, type PageQuery } from '@aaiye/schemas/page';
import { type SavedIds, type SavedRestaurant } from '@aaiye/schemas/saved';
import { z } from 'zod';

import { type Context } from '../../core/context';
import { conflict, found } from '../../core/errors';
import { paginate } from '../../core/paging';
import { findListedRestaurant } from '../../queries/catalogue/restaurants';
import {
  deleteSaved,
  insertSaved,
  listSavedCards,
  selectSavedIds,
} from '../../queries/catalogue/saved-restaurants';
import { lockOpenAccount } from '../../queries/privacy/deletions';

export function listSavedRestaurants(
  { db, clock }: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<SavedRestaurant>> {
  return paginate(query, z.tuple([instant, id]), {
    fetch: (window) => listSavedCards(db, userId, dayOf(clock.now()), window),
    keyOf: (card): [string, string] => [card.savedAt, card.id],
  });
}

export function getSavedIds(ctx: Context, userId: string): Promise<SavedIds> {
  return selectSavedIds(ctx.db, userId);
}

export function saveRestaurant(ctx: Context, userId: string, restaurantId: string): Promise<void> {
  const most = ctx.limits.savedRestaurants.count;
  return ctx.db.transaction(async (tx) => {
    found(await findListedRestaurant(tx, restaurantId), 'restaurant');
    // The lock makes saves that arrive together count one another.
    found(await lockOpenAccount(tx, userId), 'account');
    const { restaurantIds } = await selectSavedIds(tx, userId);
    if (restaurantIds.includes(restaurantId.toLowerCase())) return;
    if (restaurantIds.length >= most) {
      throw conflict(
        'too_many_saved',
        `You can save up to ${most} restaurants. Remove one to save another`,
      );
    }
    await insertSaved(tx, userId, restaurantId, ctx.clock.now());
  });
}

export function removeSavedRestaurant(
  ctx: Context,
  userId: string,
  restaurantId: string,
): Promise<void> {
  return deleteSaved(ctx.db, userId, restaurantId);
}
