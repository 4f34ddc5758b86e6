import { type Payment } from '@aaiye/schemas/payment';

export type Ending = Pick<Payment, 'status'> & Partial<Pick<Payment, 'failure'>>;

/** The diner closed the gateway's sheet or let the time run out, so nothing went wrong. */
export function wasLeftUnpaid({ status, failure }: Ending): boolean {
  return status === 'failed' && (failure === 'cancelled' || failure === 'abandoned');
}
