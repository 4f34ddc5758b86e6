import { type AuditedRecord } from '@aaiye/schemas/admin/audit';

type Kind = AuditedRecord['kind'];

const NOUNS: Record<Kind, string> = {
  city: 'a city',
  restaurant: 'a restaurant',
  offer: 'an offer',
  festival: 'a festival',
  event: 'an event',
  tier: 'a ticket tier',
  import: 'an import',
  person: "a person's roles",
  booking: 'a booking',
  payment: 'a payment',
  ticket: 'a ticket',
  review: 'a review',
};

function deedOn({ kind, changes }: AuditedRecord): string {
  const now = Object.fromEntries(changes.map(({ field, to }) => [field, to]));
  const was = Object.fromEntries(changes.map(({ field, from }) => [field, from]));
  const noun = NOUNS[kind];
  const deeds: [applies: unknown, words: string][] = [
    [[was.name, was.title, was.description].includes(null), `Added ${noun}`],
    [now.cancelledAt, `Cancelled ${noun}`],
    [now.archived || was.active, `Archived ${noun}`],
    [was.archived || now.active, `Restored ${noun}`],
    [now.status === 'refunded', `Refunded ${noun}`],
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
