import { type BillRefusal, MAX_BILL, MIN_PAYABLE, workOutBill } from '@aaiye/rules/bill';
import { formatPaise } from '@aaiye/rules/format';
import { dayOf, HOUR_MS, later } from '@aaiye/rules/time';
import { type BillRequest, type Breakdown, type DinerBillTerms } from '@aaiye/schemas/bill';
import { type Payment, type PaymentRequest } from '@aaiye/schemas/payment';

import { type Caller } from '../../core/caller';
import { type Context } from '../../core/context';
import { conflict, found, invalid } from '../../core/errors';
import { findBillTerms } from '../../queries/payments/bill-terms';
import { type BillCharge } from '../../queries/payments/payments';
import { requireGateway } from '../features';
import { openPayment } from './open';

const BOOKED_OFFER_REACH_MS = 6 * HOUR_MS;

const BILL_PROBLEMS: Record<BillRefusal, Record<string, string>> = {
  too_small: {
    billAmount: `A bill must come to ${formatPaise(MIN_PAYABLE)} or more after its discount`,
  },
  too_large: { billAmount: `Bills up to ${formatPaise(MAX_BILL)} can be paid in the app` },
  unknown_offer: { offerId: "That offer isn't running here today" },
  covers_too_much: { coveredAmount: "This can't be more than the bill" },
};

export async function getBillTerms(
  ctx: Context,
  caller: Caller,
  restaurantId: string,
): Promise<DinerBillTerms> {
  const now = ctx.clock.now();
  const visit = {
    userId: caller.id,
    restaurantId,
    today: dayOf(now),
    slotFrom: later(now, -BOOKED_OFFER_REACH_MS),
    slotTo: later(now, BOOKED_OFFER_REACH_MS),
  };
  const terms = found(await findBillTerms(ctx.db, visit), 'restaurant');
  return caller.restaurantIds.includes(restaurantId) ? { ...terms, cashbackPercent: 0 } : terms;
}

async function priceBill(ctx: Context, caller: Caller, request: BillRequest): Promise<BillCharge> {
  requireGateway(ctx);
  const terms = await getBillTerms(ctx, caller, request.restaurantId);
  if (!terms.paysInApp)
    throw conflict('pays_at_table', "This restaurant doesn't take payment in the app");

  const bill = workOutBill(terms, request);
  if (typeof bill === 'string') throw invalid(BILL_PROBLEMS[bill]);
  const { discounts, ...amounts } = bill;
  const [best] = discounts;
  return {
    ...amounts,
    restaurantId: request.restaurantId,
    discountSource: best?.source ?? null,
    discountPercent: best?.percent ?? null,
    offerBookingId: best?.isFromBooking ? terms.bookingId : null,
  };
}

export async function quoteBill(
  ctx: Context,
  caller: Caller,
  request: BillRequest,
): Promise<Breakdown> {
  const { billAmount, discount, promoUsed, payable, cashback } = await priceBill(
    ctx,
    caller,
    request,
  );
  return { billAmount, discount, promoUsed, payable, cashback };
}

export function payBill(
  ctx: Context,
  caller: Caller,
  request: PaymentRequest,
  key?: string,
): Promise<Payment> {
  return openPayment(ctx, { userId: caller.id, key, request }, () =>
    priceBill(ctx, caller, request),
  );
}
