import { paymentApi } from '@aaiye/schemas/payment';
import { walletApi } from '@aaiye/schemas/wallet';

import { page, server } from '../support/server';

export function serveWallet(lines = []) {
  const balance = lines.reduce((sum, { amount }) => sum + amount, 0);
  server.on(walletApi.get, { ...page(lines), balance, held: 0, nextExpiry: null });
  server.on(paymentApi.list, page([]));
}
