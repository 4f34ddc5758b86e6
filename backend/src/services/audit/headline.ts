import { type AuditedRecord } from '@aaiye/schemas/admin/audit';

type Kind = AuditedRecord['kind'];

const NOUNS: Record<Exclude<Kind, 'import'>, string> = {
  city: 'a city',
  restaurant: 'a restaurant',
  offer: 'an offer',
  festival: 'a festival',
  event: 'an event',
  tier: 'a ticket tier',
  person: "a person's roles",
  booking: 'a booking',
  payment: 'a payment',
  ticket: 'a ticket',
  review: 'a review',
};

function deedOn({ kind, changes }: AuditedRecord): string | undefined {
  const now = Object.fromEntries(changes.map(({ field, to }) => [field, to]));
  const was = Object.fromEntries(changes.map(({ field, from }) => [field, from]));
  // An import, a closure and a new booking are told better by their endpoints.
  if (kind === 'import' || 'date' in now || was.status === null) return undefined;
  const noun = NOUNS[kind];
  const deeds: [applies: unknown, words: string][] = [
    [[was.name, was.title, was.description].includes(null), `Added ${noun}`],
    [now.cancelledAt || now.status === 'cancelled', `Cancelled ${noun}`],
    [now.archived || was.active, `Archived ${noun}`],
    [was.archived || now.active, `Restored ${noun}`],
    [now.status === 'refunded', `Refunded ${noun}`],
    [now.status === 'confirmed', `Confirmed ${noun}`],
    [now.status === 'rejected', `Rejected ${noun}`],
    [now.hidden, `Hid ${noun}`],
    [was.hidden, `Unhid ${noun}`],
    [now.decidedAt, `Dismissed the reports on ${noun}`],
    [now.isAdmin, 'Made someone an admin'],
    [was.isAdmin, 'Removed an admin'],
    [now.admitted, 'Let guests in'],
    ['sections' in now, 'Changed a menu'],
    ['userId' in now, "Changed an event's door staff"],
  ];
  return deeds.find(([applies]) => applies)?.[1] ?? `Changed ${noun}`;
}

/** What was done, told from what changed. Undefined when no one record is the subject. */
export function headlineOf([first, ...others]: AuditedRecord[]): string | undefined {
  if (first?.kind === 'tier') return "Changed an event's tickets";
  return first && others.every(({ kind }) => kind === 'tier' || first.kind === 'person')
    ? deedOn(first)
    : undefined;
}
