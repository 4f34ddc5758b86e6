import { membershipApi } from '@aaiye/schemas/membership';

import {
  claimMembership,
  getMembership,
  getMembershipOverview,
  receiveStoreNotification,
} from '../../services/memberships';
import { type Route, route } from '../route';

export const membershipRoutes: Route[] = [
  route(membershipApi.get, (ctx, { caller }) => getMembership(ctx, caller.id)),
  route(membershipApi.claim, (ctx, { caller, body }) =>
    claimMembership(ctx, caller.id, body.proof),
  ),
  route(membershipApi.overview, (ctx, { caller }) => getMembershipOverview(ctx, caller?.id)),
  route(membershipApi.notification, (ctx, { body }) => receiveStoreNotification(ctx, body)),
];
