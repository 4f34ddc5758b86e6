import { createStandIns } from '@aaiye/dev-server/stand-ins/index';
import { DAY_MS, later } from '@aaiye/rules/time';
import { describe } from 'vitest';

import { paymentGatewayContract } from './payment-gateway';
import { subscriptionStoreContract } from './subscription-store';

const { clock, gateway, store } = createStandIns();

describe('the stand-in gateway', () => {
  paymentGatewayContract({
    gateway,
    pay: (orderId) => gateway.decide(orderId, 'paid'),
    decline: (orderId) => gateway.decide(orderId, 'failed'),
    callbackFor: (orderId) => ({ orderId }),
  });
});

describe('the stand-in store', () => {
  subscriptionStoreContract({
    store,
    buy: () => store.put({}),
    cancelRenewal: (id) => store.put({ id, status: 'cancelledPendingEnd' }),
    passPeriod: () => clock.set(later(clock.now(), 31 * DAY_MS)),
    notificationFor: (subscriptionId) => ({ subscriptionId }),
  });
});
