import { expect, onTestFinished, test, vi } from 'vitest';

import { CALL_TIME_LIMIT_MS } from '../gateways/time-limit';
import { requireGateway, requireStore } from './features';

const never = () => new Promise(() => {});

class Gateway {
  #status = 'paid';
  refund = never;
  createOrder = () => Promise.reject(new Error('down'));
  orderIdIn = (callback) => callback.orderId;
  async statusOf() {
    return this.#status;
  }
}

const ctx = { gateways: { payments: new Gateway(), store: { lookUp: never } } };

test.each([
  ['gateway', () => requireGateway(ctx).refund('order')],
  ['store', () => requireStore(ctx).lookUp('subscription')],
])('a call that the %s never answers fails at the time limit', async (_, call) => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const onFailure = vi.fn();
  call().catch(onFailure);

  await vi.advanceTimersByTimeAsync(CALL_TIME_LIMIT_MS - 1);
  expect(onFailure).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ name: 'TimeoutError' }));
});

test('answers and failures within the time limit come through as they are', async () => {
  const gateway = requireGateway(ctx);
  expect(gateway.orderIdIn({ orderId: 'order' })).toBe('order');
  expect(await gateway.statusOf('order')).toBe('paid');
  await expect(gateway.createOrder({})).rejects.toThrow('down');
});
