import { type PartnerPayment, partnerPayment, type Takings } from '@aaiye/schemas/takings';
import sql, { type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { type Window } from '../../core/paging';
import { selectFields } from '../fields';
import { pageBy } from '../keyset';

/** What the restaurant is owed for `p`. Aaiye funds the promo credit. */
export const owed = sql`(p.payable + p.promo_used)`;

const columns = selectFields(
  'p',
  partnerPayment.omit({ guestName: true, owed: true }).keyof().options,
);

export interface Period {
  restaurantId: string;
  from: Date;
  /** Outside the period. */
  to: Date;
}

function paidIn({ restaurantId, from, to }: Period): Sql {
  return sql`restaurant_id = ${restaurantId} and paid_at >= ${from} and paid_at < ${to}`;
}

export function listPaidIn(
  db: Db,
  period: Period,
  window: Window<[string, string]>,
): Promise<PartnerPayment[]> {
  return db.rows(sql`
    select ${columns}, ${owed} as owed, (select name from users where id = p.user_id) as "guestName"
    from payments p
    where ${paidIn(period)}
    ${pageBy([sql`paid_at`, sql`id`], 'desc', window)}`);
}

export function getTakings(db: Db, period: Period): Promise<Takings> {
  return db.one(sql`
    select count(*), coalesce(sum(${owed}), 0) as owed
    from payments p where ${paidIn(period)} and status = 'paid'`);
}
