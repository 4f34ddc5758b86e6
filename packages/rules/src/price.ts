import { type Bill, type BillOffer, type BillTerms, workOutBill } from './bill';

/** A bill with nothing chosen and no promo credit, so only what comes off the whole of it counts. */
function plainBill(
  billAmount: number,
  deals: Pick<BillTerms, 'offers' | 'hasMemberDeal'>,
): Bill | undefined {
  const bill = workOutBill(
    { ...deals, bookedOffer: null, supersaver: false, cashbackPercent: 0, promoBalance: 0 },
    { billAmount, usePromo: false },
  );
  return typeof bill === 'string' ? undefined : bill;
}

interface Visit {
  /** Rupees. */
  costForTwo: number;
  offers: readonly (BillOffer & { requiresInAppPay: boolean })[];
  /** A member at a partner restaurant. */
  hasMemberDeal: boolean;
  canPayInApp: boolean;
}

export interface OwnPrice {
  /** Rounded up, so the bill is never more. */
  rupees: number;
  /** The offer that gives it, or null for the membership. */
  offerId: string | null;
}

/** What this diner would pay for two, if that is less than the usual cost. */
export function ownPriceOf(visit: Visit): OwnPrice | undefined {
  const { costForTwo, offers, hasMemberDeal, canPayInApp } = visit;
  const bill = plainBill(costForTwo * 100, {
    offers: offers.filter(({ requiresInAppPay }) => canPayInApp || !requiresInAppPay),
    hasMemberDeal: hasMemberDeal && canPayInApp,
  });
  const best = bill?.discounts[0];
  if (!best) return undefined;
  const rupees = Math.ceil(bill.payable / 100);
  return rupees < costForTwo ? { rupees, offerId: best.offerId } : undefined;
}

/** The paise more that a member would have had off a bill paid at a partner. */
export function missedOn({ billAmount, discount }: Pick<Bill, 'billAmount' | 'discount'>): number {
  const asMember = plainBill(billAmount, { offers: [], hasMemberDeal: true });
  return Math.max(0, (asMember?.discount ?? 0) - discount);
}
