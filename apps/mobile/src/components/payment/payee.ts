import { type Payment } from '@aaiye/schemas/payment';

/** The restaurant or the event that a payment is for. */
export function payeeOf({ restaurant, tickets }: Payment): string {
  return restaurant?.name ?? tickets?.title ?? '';
}
