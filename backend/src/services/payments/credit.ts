import { CASHBACK_LIFE_DAYS, RESTORED_CREDIT_LIFE_DAYS } from '@aaiye/rules/payment';
import { addDays, type Day, dayOf } from '@aaiye/rules/time';
import { type RefundPreview } from '@aaiye/schemas/admin/refund';
import { type Payment } from '@aaiye/schemas/payment';

import { type Db } from '../../core/database';
import {
  drawCredit,
  getLapsedCashback,
  getSpendableCredit,
  insertCredit,
  lockWallets,
  returnDraws,
  takeBackCredit,
} from '../../queries/payments/promo-credits';
import { enterInLedger } from '../../queries/payments/promo-ledger';

// What each turn in a payment's life does to its diner's promo credit.

/** Says whether the credit was still there. If not, the transaction must be given up. */
export async function holdCredit(tx: Db, payment: Payment, now: Date): Promise<boolean> {
  if (!payment.promoUsed) return true;
  await lockWallets(tx, [payment.userId]);
  return (await drawCredit(tx, payment, payment.promoUsed, dayOf(now))) === payment.promoUsed;
}

export async function releaseCredit(tx: Db, payment: Payment): Promise<void> {
  if (!payment.promoUsed) return;
  await lockWallets(tx, [payment.userId]);
  await returnDraws(tx, payment.id);
}

/** Spends what was held, and gives the cashback. */
export async function settleCredit(tx: Db, payment: Payment, now: Date): Promise<void> {
  const { id, userId, promoUsed, cashback } = payment;
  const expiresAt = addDays(dayOf(now), CASHBACK_LIFE_DAYS);
  // Under the wallet's lock, which a new credit takes too, its lines are numbered in order.
  if (promoUsed) await lockWallets(tx, [userId]);
  if (cashback) await insertCredit(tx, { userId, amount: cashback, expiresAt, earnedBy: id });
  await enterInLedger(
    tx,
    payment,
    [
      { kind: payment.tickets ? 'ticketRedeem' : 'billRedeem', amount: -promoUsed },
      { kind: 'cashback', amount: cashback, expiresAt },
    ],
    now,
  );
}

export async function planRefund(db: Db, payment: Payment, today: Day): Promise<RefundPreview> {
  const { id, userId, payable, promoUsed, cashback } = payment;
  // Cashback that lapsed unspent did the diner no good, so other credit doesn't pay for it.
  const owed = Math.max(0, cashback - (await getLapsedCashback(db, id)));
  const available = (await getSpendableCredit(db, userId, today)) + promoUsed;
  const cashbackTakenBack = Math.min(owed, available);
  return {
    money: payable,
    promoRestored: promoUsed,
    cashbackTakenBack,
    cashbackShortfall: owed - cashbackTakenBack,
  };
}

/** Restores the credit that was used, then takes back the cashback as far as the balance allows. */
export async function refundCredit(tx: Db, payment: Payment, now: Date): Promise<void> {
  const { id, userId, promoUsed } = payment;
  const today = dayOf(now);
  await lockWallets(tx, [userId]);
  const { cashbackTakenBack } = await planRefund(tx, payment, today);

  const restored = await returnDraws(tx, id, today);
  const lapsed = restored.reduce((left, { amount }) => left - amount, promoUsed);
  if (lapsed) {
    const renewed = { amount: lapsed, expiresAt: addDays(today, RESTORED_CREDIT_LIFE_DAYS) };
    await insertCredit(tx, { userId, ...renewed });
    restored.push(renewed);
  }
  await takeBackCredit(tx, payment, cashbackTakenBack, today);

  const [soonest] = restored.map(({ expiresAt }) => expiresAt).sort();
  await enterInLedger(
    tx,
    payment,
    [
      { kind: 'refund', amount: promoUsed, expiresAt: soonest },
      { kind: 'refund', amount: -cashbackTakenBack },
    ],
    now,
  );
}
