import { type Features } from '@aaiye/schemas/features';

import { type Context } from '../core/context';
import { conflict } from '../core/errors';
import { type PaymentGateway } from '../gateways/payment';

export async function listFeatures({ gateways }: Context): Promise<Features> {
  return { payments: Boolean(gateways.payments), membership: Boolean(gateways.store) };
}

export function requireGateway({ gateways }: Context): PaymentGateway {
  if (!gateways.payments) throw conflict('payments_off', 'Payments in the app are switched off');
  return gateways.payments;
}
