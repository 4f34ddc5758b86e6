import { type Endpoint, isRead } from '@aaiye/schemas/endpoint';
import { type Request } from 'express';

import { type Caller } from '../core/caller';
import { type Context } from '../core/context';
import { networkOf } from '../core/network';
import { localSpender, spend } from '../services/rate-limits';

const WRITES = {
  diner: 'writesPerDiner',
  staff: 'writesPerStaff',
  admin: 'writesPerAdmin',
} as const;

export type Throttle = (
  endpoint: Endpoint,
  caller: Caller | undefined,
  req: Request,
) => Promise<void>;

/** Counts each call against the one limit that covers it. Reads cost the database nothing. */
export function createThrottle(ctx: Context): Throttle {
  const spendLocally = localSpender(ctx);
  return async (endpoint, caller, req) => {
    if (endpoint.neverLimited) return;
    if (!caller) spendLocally('guestCallsPerAddress', networkOf(req.ip));
    else if (isRead(endpoint)) spendLocally('readsPerAccount', caller.id);
    else await spend(ctx, WRITES[caller.role], caller.id);
  };
}
