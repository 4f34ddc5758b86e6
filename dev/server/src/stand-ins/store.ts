import { randomUUID } from 'node:crypto';

import { type Clock } from '@aaiye/backend/core/clock';
import { type StoreSubscription, type SubscriptionStore } from '@aaiye/backend/gateways/store';
import { addDays, dayOf, daysBetween } from '@aaiye/rules/time';

export const PLAN_ID = 'khaas-monthly';
const PERIOD_DAYS = 30;

/** Here a subscription's id is also its proof of purchase. */
export interface StandInStore extends SubscriptionStore {
  /** Makes a subscription, or changes the one with that id, and gives its proof. */
  put(fields: Partial<StoreSubscription>): string;
}

export function standInStore(clock: Clock): StandInStore {
  const subscriptions = new Map<string, StoreSubscription>();

  /** Renewed or run out, as the clock has it. */
  function current(id: string): StoreSubscription | null {
    const kept = subscriptions.get(id);
    if (!kept) return null;
    const daysOver = daysBetween(kept.currentPeriodEnd, dayOf(clock.now()));
    if (daysOver <= 0 || kept.status === 'pastDue') return kept;
    if (kept.status !== 'active') return { ...kept, status: 'expired' };
    const renewedDays = Math.ceil(daysOver / PERIOD_DAYS) * PERIOD_DAYS;
    return { ...kept, currentPeriodEnd: addDays(kept.currentPeriodEnd, renewedDays) };
  }

  return {
    put({ id = `sub_${randomUUID()}`, ...fields }) {
      const currentPeriodEnd = addDays(dayOf(clock.now()), PERIOD_DAYS);
      const fresh = { id, planId: PLAN_ID, status: 'active', currentPeriodEnd } as const;
      subscriptions.set(id, { ...(current(id) ?? fresh), ...fields });
      return id;
    },
    verify: async (proof) => current(proof),
    lookUp: async (id) => current(id),
    subscriptionIdIn: (notification) => notification.subscriptionId,
  };
}
