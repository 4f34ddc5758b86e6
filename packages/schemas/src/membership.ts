import { z } from 'zod';

import { endpoint } from './endpoint';
import { day, id, nothing, text } from './fields';

export const membership = z.object({
  id,
  userId: id,
  planId: z.string(),
  status: z.enum(['active', 'cancelledPendingEnd', 'expired', 'pastDue']),
  currentPeriodEnd: day,
  externalSubscriptionId: z.string(),
  benefitsUntil: day.nullable().describe('The last day of benefits, unless it is renewed'),
});
export type Membership = z.infer<typeof membership>;

const places = z.object({ partnerCount: z.int(), buffetCount: z.int() });

const overview = z.object({
  membership: membership.nullable(),
  ...places.shape,
  cities: z.array(places.extend({ cityId: id })).describe('The same counts, in each city with any'),
  saved: z.int().describe('Paise that the membership has taken off paid bills'),
  missed: z
    .object({ amount: z.int(), bills: z.int() })
    .describe('Paise more that it would have taken off your bills at partners, and off how many'),
});
export type MembershipOverview = z.infer<typeof overview>;

export const membershipApi = {
  get: endpoint({
    method: 'get',
    path: '/membership',
    summary: 'Your membership, or 404 if you have never had one',
    access: 'user',
    response: membership,
  }),
  claim: endpoint({
    method: 'post',
    path: '/membership',
    summary: "Start, restore or refresh your membership from the store's proof of purchase",
    access: 'user',
    body: z.object({ proof: text(1, 20_000) }),
    response: membership,
    creates: true,
    conflicts: ['proof_in_use', 'membership_off'],
  }),
  overview: endpoint({
    method: 'get',
    path: '/membership/overview',
    summary: 'How many places give member benefits, with your own membership and savings',
    access: 'optional',
    response: overview,
  }),
  notification: endpoint({
    method: 'post',
    path: '/membership/notification',
    summary: "The store's notice of a change. It only prompts the server to ask the store",
    access: 'public',
    body: z.looseObject({}),
    response: nothing,
    conflicts: ['membership_off'],
  }),
};
