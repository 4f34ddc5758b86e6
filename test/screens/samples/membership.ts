import { randomUUID } from 'node:crypto';

import { membershipApi } from '@aaiye/schemas/membership';

import { server } from '../support/server';
import { meera } from './accounts';

export const aMembership = (fields = {}) => ({
  id: randomUUID(),
  userId: meera.id,
  planId: 'quarterly',
  status: 'active',
  currentPeriodEnd: '2027-03-30',
  benefitsUntil: '2027-03-31',
  externalSubscriptionId: 'subscription',
  ...fields,
});

export function serveMembership(fields = {}) {
  server.on(membershipApi.overview, {
    membership: null,
    cities: [],
    partnerCount: 1240,
    buffetCount: 1,
    saved: 0,
    missed: { amount: 0, bills: 0 },
    ...fields,
  });
}
