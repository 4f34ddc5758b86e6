import { featuresApi } from '@aaiye/schemas/features';
import { paymentApi } from '@aaiye/schemas/payment';

import { page, server } from '../support/server';

export function serveBills() {
  server.on(featuresApi.get, () => ({ payments: true, membership: true }));
  server.on(paymentApi.list, () => page([]));
}
