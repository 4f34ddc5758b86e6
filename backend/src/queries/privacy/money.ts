import sql from 'sql-template-tag';

import {
  eventTitle,
  type Holding,
  indiaTime,
  mayMention,
  ownOrOthers,
  redactColumn,
  restaurantName,
  rupees,
} from './holding';

const FOR_THE_BOOKS = 'Amounts stay for the books';

export const MONEY_HOLDINGS: Record<string, Holding> = {
  payments: {
    export: {
      as: 'payments',
      rows: (id) => sql`
        select coalesce(${restaurantName}, ${eventTitle}) as "for", status, failure,
          ${rupees('bill_amount')} as bill, ${rupees('discount')} as discount,
          discount_source as "discountFrom", ${rupees('promo_used')} as "promoCreditUsed",
          ${rupees('payable')} as payable, ${rupees('cashback')} as cashback,
          receipt_code as receipt, gateway_order_id as "paymentServiceReference",
          ${indiaTime('created_at')} as started, ${indiaTime('paid_at')} as paid,
          ${indiaTime('refunded_at')} as refunded, refund_reason as "refundReason"
        from payments where user_id = ${id} order by created_at, id`,
    },
    erase: FOR_THE_BOOKS,
    redact: ({ id, anyName, fullName, details }) =>
      redactColumn(
        'payments',
        'refund_reason',
        ownOrOthers(id, anyName, fullName),
        sql`user_id = ${id} or ${mayMention('refund_reason', details)}`,
      ),
  },
  tickets: {
    export: {
      as: 'tickets',
      // Without their codes, with which anyone who saw the file could get in.
      rows: (id) => sql`
        select ${eventTitle} as event, (select name from event_tiers where id = tier_id) as tier,
          k.qty as seats, admitted, ${indiaTime('last_admitted_at')} as "lastAdmitted",
          p.status as payment, receipt_code as receipt
        from tickets k join payments p using (id) where user_id = ${id} order by created_at, id`,
    },
    erase: FOR_THE_BOOKS,
  },
  promo_credits: {
    export: {
      as: 'promoCredit',
      rows: (id) => sql`
        select ${rupees('remaining')} as remaining, ${rupees('lapsed')} as lapsed,
          expires_at as expires
        from promo_credits where user_id = ${id} order by serial`,
    },
    erase: FOR_THE_BOOKS,
  },
  promo_ledger: {
    export: {
      as: 'wallet',
      rows: (id) => sql`
        select ${indiaTime('created_at')} as "when", kind, ${rupees('amount')} as amount,
          expires_at as expires
        from promo_ledger where user_id = ${id} order by id`,
    },
    erase: FOR_THE_BOOKS,
  },
  memberships: {
    export: {
      as: 'memberships',
      rows: (id) => sql`
        select plan_id as plan, status, current_period_end as "periodEnds",
          external_subscription_id as "storeReference"
        from memberships where user_id = ${id} order by current_period_end`,
    },
    // The store knows whose subscription it is. Once freed, a new account can restore it.
    erase: ({ id }) => sql`delete from memberships where user_id = ${id}`,
  },
};
