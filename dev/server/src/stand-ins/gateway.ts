import { randomUUID } from 'node:crypto';

import { type OrderStatus, type PaymentGateway } from '@aaiye/backend/gateways/payment';

interface Order {
  amount: number;
  status: OrderStatus;
}

export interface StandInGateway extends PaymentGateway {
  orders: Map<string, Order>;
  /** Plays the diner and their bank. Says whether the order exists. */
  decide(orderId: string, outcome: 'paid' | 'failed'): boolean;
}

export function standInGateway(): StandInGateway {
  const orders = new Map<string, Order>();
  return {
    orders,
    decide(orderId, outcome) {
      const order = orders.get(orderId);
      // Money that has been taken can only be refunded.
      if (order?.status === 'open' || order?.status === 'failed') order.status = outcome;
      return order !== undefined;
    },
    async createOrder({ amount }) {
      const orderId = `order_${randomUUID()}`;
      orders.set(orderId, { amount, status: 'open' });
      return orderId;
    },
    statusOf: async (orderId) => orders.get(orderId)?.status ?? 'failed',
    async refund(orderId) {
      const order = orders.get(orderId);
      if (order?.status === 'paid') order.status = 'refunded';
    },
    orderIdIn: (callback) => callback.orderId,
  };
}
