import { MINUTE_MS } from './time';

/** How long a payment stays open, holding its promo credit. */
export const PAYMENT_HOLD_MS = 10 * MINUTE_MS;
export const CASHBACK_LIFE_DAYS = 180;
/** The life of credit that a refund restores after its own date has passed. */
export const RESTORED_CREDIT_LIFE_DAYS = 30;
