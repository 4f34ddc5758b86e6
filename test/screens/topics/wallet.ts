import { randomUUID } from 'node:crypto';

import { meera } from '../samples/accounts';
import { serveWallet } from '../samples/wallet';
import { launch } from '../support/launch';
import { expectShown, tap } from '../support/steps';

const aLine = (kind, amount) => ({
  id: randomUUID(),
  userId: meera.id,
  kind,
  amount,
  refId: randomUUID(),
  place: null,
  expiresAt: null,
  createdAt: '2026-12-31T15:00:00.000Z',
});

describe('Wallet', () => {
  test('tells credit returned by a refund from cashback taken back and credit that expired', async () => {
    serveWallet([aLine('refund', -40_00), aLine('refund', 120_00), aLine('expiry', -19_99)]);
    await launch('/wallet', { user: meera });
    expectShown('₹60.01', 'Cashback taken back after a refund', '−₹40');
    expectShown('Returned after a refund', '+₹120', 'Expired unused', '−₹19.99');
  });

  test('with nothing in it, leads to paying a bill', async () => {
    serveWallet([]);
    await launch('/wallet', { user: meera });
    await tap('Pay bill');
    expectShown('Places where you can pay');
  });
});
