import { percentOf } from './money';

// Every amount here is in paise.
export const MIN_PAYABLE = 100;
export const MAX_BILL = 500_000_00;
export const MAX_CASHBACK = 250_00;
const MEMBER_PERCENT = 25;
export const MAX_DISCOUNT_PERCENT = 50;
export const MAX_CASHBACK_PERCENT = 20;

export function promoPercentAt({ supersaver }: { supersaver: boolean }): number {
  return supersaver ? 25 : 10;
}

export const OFFER_TYPES = [
  'percentBill',
  'percentFood',
  'percentDrinks',
  'buffet',
  'freeDish',
] as const;

export interface BillOffer {
  id: string;
  type: (typeof OFFER_TYPES)[number];
  percent: number | null;
}

/** What is true of this diner at this restaurant now, whatever the bill comes to. */
export interface BillTerms {
  /** Today's offers. */
  offers: readonly BillOffer[];
  /** The offer kept with the booking of this visit, as it stood when chosen. */
  bookedOffer: BillOffer | null;
  /** A member at a partner restaurant. */
  hasMemberDeal: boolean;
  supersaver: boolean;
  cashbackPercent: number;
  promoBalance: number;
}

export interface BillChoices {
  billAmount: number;
  usePromo: boolean;
  /** A food, drinks or buffet offer. Without it, the one chosen at booking stands. */
  offerId?: string | null;
  /** How much of the bill that offer covers. All of it by default. */
  coveredAmount?: number | null;
}

export interface Discount {
  source: 'membership' | BillOffer['type'];
  offerId: string | null;
  percent: number;
  amount: number;
  /** Only the booking gives it, so it uses up that booking's offer. */
  isFromBooking: boolean;
}

export interface Bill {
  billAmount: number;
  discount: number;
  promoUsed: number;
  payable: number;
  cashback: number;
  /** Every discount that applied, best first. Only the first is given. */
  discounts: Discount[];
}

export type BillRefusal = 'too_small' | 'too_large' | 'unknown_offer' | 'covers_too_much';

/** Whether an offer is a percent of just part of the bill, and so applies only if chosen. */
export function coversPart({ type, percent }: BillOffer): boolean {
  return percent !== null && type !== 'percentBill';
}

function discountsOn(
  terms: BillTerms,
  { billAmount, offerId, coveredAmount }: BillChoices,
): Discount[] {
  const chosenId = offerId ?? terms.bookedOffer?.id;
  const discounts: Discount[] = [];

  const consider = (offer: BillOffer, isFromBooking: boolean): void => {
    if (offer.percent === null || (coversPart(offer) && offer.id !== chosenId)) return;
    const percent = Math.min(offer.percent, MAX_DISCOUNT_PERCENT);
    const amount = percentOf(
      coversPart(offer) ? (coveredAmount ?? billAmount) : billAmount,
      percent,
    );
    discounts.push({ source: offer.type, offerId: offer.id, percent, amount, isFromBooking });
  };

  // The sort keeps this order in a tie: the membership wins, and a booking's offer is spent last.
  if (terms.hasMemberDeal) {
    const amount = percentOf(billAmount, MEMBER_PERCENT);
    discounts.push({
      source: 'membership',
      offerId: null,
      percent: MEMBER_PERCENT,
      amount,
      isFromBooking: false,
    });
  }
  for (const offer of terms.offers) consider(offer, false);
  if (terms.bookedOffer) consider(terms.bookedOffer, true);
  return discounts.sort((a, b) => b.amount - a.amount);
}

/** The server decides by this, and the app previews with it. */
export function workOutBill(terms: BillTerms, choices: BillChoices): Bill | BillRefusal {
  const { billAmount, usePromo, offerId, coveredAmount } = choices;
  if (billAmount > MAX_BILL) return 'too_large';
  if ((coveredAmount ?? billAmount) > billAmount) return 'covers_too_much';
  if (offerId && ![...terms.offers, terms.bookedOffer].some((offer) => offer?.id === offerId)) {
    return 'unknown_offer';
  }

  const discounts = discountsOn(terms, choices).filter(({ amount }) => amount > 0);
  const discount = discounts[0]?.amount ?? 0;
  const due = billAmount - discount;
  if (due < MIN_PAYABLE) return 'too_small';

  const promoLimit = Math.min(percentOf(due, promoPercentAt(terms)), due - MIN_PAYABLE);
  const promoUsed = usePromo ? Math.min(terms.promoBalance, promoLimit) : 0;
  const payable = due - promoUsed;
  const cashbackPercent = Math.min(terms.cashbackPercent, MAX_CASHBACK_PERCENT);
  const cashback = Math.min(percentOf(payable, cashbackPercent), MAX_CASHBACK);
  return { billAmount, discount, promoUsed, payable, cashback, discounts };
}
