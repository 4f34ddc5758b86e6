import { type ReactNode } from 'react';
import { type FieldValues } from 'react-hook-form';

import { Notice } from '@/components/ui/notice';

export function changesBetween<Values extends FieldValues>(
  before: FieldValues,
  after: Values,
): Partial<Values> {
  const changed = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

// Ids, choices, dates and pictures, whose stored values mean nothing to a reader.
const CODED = /(Id|At|Date|From|To|Image|^picture|^type|^category)$/;

function describe([name, value]: [string, unknown]): string {
  const words = name.replace(/Id$/, '').replace(/[A-Z]/g, ' $&').toLowerCase();
  if (typeof value === 'boolean') return `${words} (now ${value ? 'on' : 'off'})`;
  return typeof value === 'object' || CODED.test(name) ? words : `${words} (now “${value}”)`;
}

export interface Conflict {
  /** What the other person changed. */
  changes: FieldValues;
  /** Whether both of them changed one field. A list, such as a menu, is one field. */
  overlaps: boolean;
}

export function ConflictNotice({ changes, overlaps }: Conflict): ReactNode {
  const theirs = Object.entries(changes).map(describe).join(', ');
  return (
    <Notice tone="caution" title="Not saved yet: someone else changed this while you were editing">
      {theirs && `They changed: ${theirs}. `}
      The form now has their changes with yours on top. Check it, and save again.
      {overlaps && ' Where you both changed the same field or list, saving replaces theirs.'}
    </Notice>
  );
}
