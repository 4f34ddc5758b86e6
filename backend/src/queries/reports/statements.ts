import { type Statement, type StatementLine } from '@aaiye/schemas/admin/statement';
import sql, { empty, type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { type Window } from '../../core/paging';
import { owed, type Period } from '../payments/takings';

/** A bill is a line when it is paid, and another if it is refunded. Late money was never paid. */
function linesIn({ restaurantId, from, to }: Period): Sql {
  return sql`(
    select id as "paymentId", kind, at, receipt_code as "receiptCode", reason as "refundReason",
      sign * bill_amount as "billAmount", sign * discount as discount, sign * payable as payable,
      sign * promo_used as "promoUsed", sign * ${owed} as owed
    from (
      select *, 'payment' as kind, paid_at as at, 1 as sign, null as reason from payments
      union all
      select *, 'refund', refunded_at, -1, refund_reason from payments
    ) p
    where restaurant_id = ${restaurantId} and paid_at is not null and at >= ${from} and at < ${to}
  ) lines`;
}

export function findStatement(db: Db, period: Period): Promise<Statement | undefined> {
  return db.maybe(sql`
    select json_build_object('name', r.name, 'locality', r.locality, 'city', c.name) as restaurant,
      totals.*
    from restaurants r join cities c on c.id = r.city_id, (
      select count(*) filter (where kind = 'payment') as payments,
        coalesce(sum(owed) filter (where kind = 'payment'), 0) as earned,
        count(*) filter (where kind = 'refund') as refunds,
        coalesce(sum(owed) filter (where kind = 'refund'), 0) as refunded,
        coalesce(sum(owed), 0) as owed
      from ${linesIn(period)}
    ) totals
    where r.id = ${period.restaurantId}`);
}

export function listLines(
  db: Db,
  period: Period,
  { after, limit }: Window<[string, string, string]>,
): Promise<StatementLine[]> {
  return db.rows(sql`
    select * from ${linesIn(period)}
    ${after ? sql`where (at, "paymentId", kind) > (${after[0]}, ${after[1]}, ${after[2]})` : empty}
    order by at, "paymentId", kind limit ${limit}`);
}
