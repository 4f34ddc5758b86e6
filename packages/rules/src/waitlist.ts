import { HOUR_MS, later } from './time';

/** Any later, and a diner could be given a table that they can't reach in time. */
export const WAITLIST_CLOSES_MS = HOUR_MS;

export function isWaitlistOpen(startsAt: Date | string, now: Date): boolean {
  return now < later(startsAt, -WAITLIST_CLOSES_MS);
}

/** Who gets the free seats. A party that is too large keeps its place and holds nobody up. */
export function partiesThatFit<Party extends { partySize: number }>(
  inTurn: readonly Party[],
  freeSeats: number,
): Party[] {
  const fitting: Party[] = [];
  let left = freeSeats;
  for (const party of inTurn) {
    if (party.partySize > left) continue;
    fitting.push(party);
    left -= party.partySize;
  }
  return fitting;
}
