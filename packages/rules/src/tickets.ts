import { MIN_PAYABLE } from './bill';
import { percentOf } from './money';

export const MAX_TICKETS_PER_ORDER = 10;
export const TICKET_PROMO_PERCENT = 10;

export interface TicketPrice {
  billAmount: number;
  promoUsed: number;
  payable: number;
}

/** In paise. The server decides by this, and the app previews with it. */
export function priceTickets(price: number, qty: number, promoOffered: number): TicketPrice {
  const billAmount = price * qty;
  const promoLimit = Math.min(
    percentOf(billAmount, TICKET_PROMO_PERCENT),
    billAmount - MIN_PAYABLE,
  );
  const promoUsed = Math.max(0, Math.min(promoOffered, promoLimit));
  return { billAmount, promoUsed, payable: billAmount - promoUsed };
}
