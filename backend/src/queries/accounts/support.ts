import { FORMER_USER } from '@aaiye/rules/privacy';
import { type AdminPayment, type Match } from '@aaiye/schemas/admin/support';
import sql, { type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { paymentColumns } from '../payments/payments';

/** What an admin knows a person by. Someone who has never signed in has only a number. */
export function nameOfPerson(id: Sql): Sql {
  return sql`(
    select case when deletion_requested_at is null
      then coalesce(nullif(name, ''), phone) else ${FORMER_USER} end
    from users where id = ${id})`;
}

export async function personExists(db: Db, id: string): Promise<boolean> {
  return Boolean(await db.maybe(sql`select from users where id = ${id}`));
}

export function matchPhone(db: Db, phone: string): Promise<Match | undefined> {
  return db.maybe(sql`select 'person' as kind, id from users where phone = ${phone}`);
}

export function matchReceipt(db: Db, code: string): Promise<Match | undefined> {
  return db.maybe(sql`select 'payment' as kind, id from payments where receipt_code = ${code}`);
}

export function findAdminPayment(db: Db, id: string): Promise<AdminPayment | undefined> {
  return db.maybe(sql`
    select ${paymentColumns}, ${nameOfPerson(sql`p.user_id`)} as "payerName",
      refund_reason as "refundReason",
      status = 'refunded' and follow_up_at is not null as "awaitsGateway"
    from payments p where id = ${id}`);
}
