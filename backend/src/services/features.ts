import { type Features } from '@aaiye/schemas/features';

import { type Context } from '../core/context';
import { conflict } from '../core/errors';
import { type PaymentGateway } from '../gateways/payment';
import { type SubscriptionStore } from '../gateways/store';
import { withTimeLimit } from '../gateways/time-limit';

export async function listFeatures({ gateways }: Context): Promise<Features> {
  return { payments: Boolean(gateways.payments), membership: Boolean(gateways.store) };
}

export function requireGateway({ gateways }: Context): PaymentGateway {
  if (!gateways.payments) throw conflict('payments_off', 'Payments in the app are switched off');
  return withTimeLimit(gateways.payments);
}

export function requireStore({ gateways }: Context): SubscriptionStore {
  if (!gateways.store) throw conflict('membership_off', 'The membership is not on sale');
  return withTimeLimit(gateways.store);
}
