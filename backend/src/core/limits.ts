import { MINUTE_MS } from '@aaiye/rules/time';

interface Rate {
  count: number;
  /** What is counted, as the refusal names it. */
  of: string;
  perMs: number;
}

const RATES = {
  codesPerNumber: { count: 5, of: 'codes asked for', perMs: 15 * MINUTE_MS },
  emailCodesPerAccount: { count: 5, of: 'codes asked for', perMs: 60 * MINUTE_MS },
  emailCodesPerMailbox: { count: 5, of: 'codes sent to this address', perMs: 60 * MINUTE_MS },
  // Generous, because a whole mobile network can sit behind one address.
  signInCallsPerAddress: { count: 6000, of: 'sign-ins from this network', perMs: 15 * MINUTE_MS },
  exportsPerAccount: { count: 10, of: 'downloads', perMs: 15 * MINUTE_MS },
  guestCallsPerAddress: { count: 60_000, of: 'requests from this network', perMs: MINUTE_MS },
  readsPerAccount: { count: 12_000, of: 'requests', perMs: MINUTE_MS },
  writesPerDiner: { count: 1000, of: 'changes', perMs: MINUTE_MS },
  writesPerStaff: { count: 3000, of: 'changes', perMs: MINUTE_MS },
  writesPerAdmin: { count: 12_000, of: 'changes', perMs: MINUTE_MS },
} satisfies Record<string, Rate>;
export type RateName = keyof typeof RATES;

/** How much one account may hold at a time. */
const CAPS = {
  comingBookings: { count: 25 },
  ticketsPerEvent: { count: 20 },
  savedRestaurants: { count: 200 },
};

export const LIMITS = { ...RATES, ...CAPS };
export type Limits = typeof LIMITS;

export const MAX_BODY_BYTES = 100 * 1024;
