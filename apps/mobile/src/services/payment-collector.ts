export interface Order {
  gatewayOrderId: string;
  /** Paise. */
  amount: number;
  /** What is being paid for, to show on the gateway's sheet. */
  description: string;
}

export type Collected = 'paid' | 'failed' | 'abandoned';

export interface PaymentCollector {
  /** Shows the gateway's sheet. Its answer is only a hint, since the server asks the gateway. */
  collect(order: Order): Promise<Collected>;
}
