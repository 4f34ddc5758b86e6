import { type Db } from '@aaiye/backend/core/database';
import { type StoreSubscription } from '@aaiye/backend/gateways/store';
import sql from 'sql-template-tag';

import { type StandInStore } from './stand-ins/store';

/** The stand-in store lives in memory, so after a restart it is told again what it had sold. */
export async function restockStore(db: Db, store: StandInStore): Promise<void> {
  const sold = await db.rows<StoreSubscription>(sql`
    select external_subscription_id as id, plan_id as "planId", status,
      current_period_end as "currentPeriodEnd"
    from memberships`);
  for (const subscription of sold) {
    if (!(await store.lookUp(subscription.id))) store.put(subscription);
  }
}
