import { formatCount } from '@aaiye/rules/format';
import { type AuditedRecord, type AuditEntry } from '@aaiye/schemas/admin/audit';
import { Fragment, type ReactNode } from 'react';
import { Link } from 'react-router';

import { dishChanges } from '@/pages/menus/menu-words';

import { labelOf, wordsFor } from './change-words';

const CHANGES_SHOWN_OPEN = 6;

const PAGES: Record<AuditedRecord['kind'], string> = {
  city: '/cities',
  restaurant: '/restaurants',
  offer: '/offers',
  festival: '/festivals',
  event: '/events',
  tier: '/events',
  import: '/import',
  person: '/team',
  booking: '/support/people',
  review: '/support/people',
  payment: '/support/payments',
  ticket: '/support/payments',
};

function RecordLink({ record: { kind, name, pageId } }: { record: AuditedRecord }): ReactNode {
  if (!pageId)
    return <p>{name ?? `The ${kind === 'import' ? 'report' : kind} is no longer kept`}</p>;
  const view = kind === 'booking' ? '?show=bookings' : '';
  return (
    <Link to={`${PAGES[kind]}/${pageId}${view}`} className="link block w-fit">
      {name}
    </Link>
  );
}

function changesOf({ changes }: AuditedRecord): AuditedRecord['changes'] {
  const menu = changes.find(({ field }) => field === 'sections');
  return menu ? dishChanges(menu) : changes;
}

function Changes({ record }: { record: AuditedRecord }): ReactNode {
  return (
    <dl className="my-1 grid grid-cols-[7.5rem_1fr] gap-x-3 gap-y-0.5 text-sm">
      {changesOf(record).map(({ field, from, to }, index) => (
        <Fragment key={index}>
          <dt className="text-ink-soft">{labelOf(field)}</dt>
          <dd>
            {from !== null && <span className="text-ink-soft">{wordsFor(field, from)} → </span>}
            {to === null ? 'Removed' : wordsFor(field, to)}
          </dd>
        </Fragment>
      ))}
    </dl>
  );
}

/** The first record by name. A few changes are shown at once, and many on request. */
export function EntryRecords({ entry: { records, unlisted } }: { entry: AuditEntry }): ReactNode {
  const [first] = records;
  if (!first) return null;
  const count = records.flatMap(changesOf).length + unlisted;
  const details = records.map((record) => (
    <Fragment key={record.id}>
      {record !== first && <RecordLink record={record} />}
      <Changes record={record} />
    </Fragment>
  ));
  return (
    <>
      <RecordLink record={first} />
      {count > CHANGES_SHOWN_OPEN ? (
        <details>
          <summary className="text-ink-soft w-fit cursor-pointer py-1 text-sm">
            {formatCount(count)}{' '}
            {records.length > 1 ? 'changes, to this and other records' : 'details'}
          </summary>
          {details}
          {unlisted > 0 && (
            <p className="text-ink-soft text-sm">
              Further changes, not listed: {formatCount(unlisted)}
            </p>
          )}
        </details>
      ) : (
        details
      )}
    </>
  );
}
