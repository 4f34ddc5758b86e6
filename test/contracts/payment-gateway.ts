import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

/** What the server relies on in any PaymentGateway. See docs/gateways.md. */
export function paymentGatewayContract({ gateway, pay, decline, callbackFor }) {
  const newOrder = () => gateway.createOrder({ paymentId: randomUUID(), amount: 750_00 });

  test('an order stays open until it is itself paid or declined', async () => {
    const orders = [await newOrder(), await newOrder(), await newOrder()];
    await pay(orders[1]);
    await decline(orders[2]);
    expect(await Promise.all(orders.map((id) => gateway.statusOf(id)))).toEqual([
      'open',
      'paid',
      'failed',
    ]);
  });

  test('a refund can be repeated', async () => {
    const orderId = await newOrder();
    await pay(orderId);
    await gateway.refund(orderId);
    await gateway.refund(orderId);
    expect(await gateway.statusOf(orderId)).toBe('refunded');
  });

  test('a callback names its order, and an empty one names none', async () => {
    const orderId = await newOrder();
    expect(gateway.orderIdIn(await callbackFor(orderId))).toBe(orderId);
    expect(gateway.orderIdIn({})).toBeFalsy();
  });
}
