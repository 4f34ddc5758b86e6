/** A `failed` order may still become `paid`, as when a bank answers late. */
export type OrderStatus = 'open' | 'paid' | 'failed' | 'refunded';

/** The only authority on whether money has moved. Each call throws if it can't get an answer. */
export interface PaymentGateway {
  /** Makes an order that can be paid only in full, and gives its id. `amount` is paise. */
  createOrder(order: { paymentId: string; amount: number }): Promise<string>;
  statusOf(orderId: string): Promise<OrderStatus>;
  /** Returns all of a paid order's money. Repeating it returns nothing more. */
  refund(orderId: string): Promise<void>;
  /** The order that a callback is about. Nothing else in a callback is believed. */
  orderIdIn(callback: Record<string, unknown>): unknown;
}
