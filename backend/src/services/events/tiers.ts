import { randomUUID } from 'node:crypto';

import { type AdminEvent, type GivenTier } from '@aaiye/schemas/admin/event';

import { type Db } from '../../core/database';
import { conflict, found, invalid, onBreach } from '../../core/errors';
import { findAdminEvent } from '../../queries/events/admin-events';
import { deleteTiersExcept, lockTierLoads, saveTier } from '../../queries/events/tiers';

/** A tier is the one whose id it has, or else the unclaimed one of its name, or else new. */
function withIds(given: GivenTier[], existing: AdminEvent['tiers']): Required<GivenTier>[] {
  const unclaimed = existing.filter(({ id }) => !given.some((tier) => tier.id === id));
  return given.map((tier, at) => {
    if (tier.id && !existing.some(({ id }) => id === tier.id))
      throw invalid({ [`tiers.${at}.id`]: 'This event has no such tier' });
    const namesake = unclaimed.find(({ name }) => name.toLowerCase() === tier.name.toLowerCase());
    return { ...tier, id: tier.id ?? namesake?.id ?? randomUUID() };
  });
}

/** Makes the tiers of an event, which the transaction has locked, the given ones. */
export async function replaceTiers(tx: Db, event: AdminEvent, given: GivenTier[]): Promise<void> {
  const tiers = withIds(given, event.tiers);
  const ids = tiers.map(({ id }) => id);
  // Removing a tier waits for orders under way, so it comes before the locks that they need.
  await deleteTiersExcept(tx, event.id, ids).catch(
    onBreach({
      ordered_tier_exists: () =>
        conflict('tier_has_orders', "A tier with orders can't be removed. Cut its seats instead"),
    }),
  );
  await lockTierLoads(tx, ids);

  const locked = found(await findAdminEvent(tx, event.id), 'event').tiers;
  for (const [position, tier] of tiers.entries()) {
    const load = locked.find(({ id }) => id === tier.id);
    const taken = load ? load.sold + load.held : 0;
    if (tier.seats < taken)
      throw conflict('seats_taken', `${tier.name} can't go below the ${taken} sold or held`);
    await saveTier(tx, event.id, position, tier);
  }
}
