import { MINUTE_MS } from '@aaiye/rules/time';

export interface Rate {
  count: number;
  /** What is counted, as the refusal names it. */
  of: string;
  perMs: number;
}

export const LIMITS = {
  codesPerNumber: { count: 5, of: 'codes asked for', perMs: 15 * MINUTE_MS },
  // Generous, because a whole mobile network can sit behind one address.
  signInCallsPerAddress: { count: 600, of: 'sign-ins from this network', perMs: 15 * MINUTE_MS },
} satisfies Record<string, Rate>;
export type Limits = typeof LIMITS;

export const MAX_BODY_BYTES = 100 * 1024;
