import {
  type AuditedRecord,
  type AuditEntry,
  type AuditQuery,
  type FieldChange,
} from '@aaiye/schemas/admin/audit';
import { type Page } from '@aaiye/schemas/page';
import { z } from 'zod';

import { type Context } from '../../core/context';
import { paginate } from '../../core/paging';
import { listEntries, nameRecords, type RecordName, type StoredChange } from '../../queries/audit';
import { headlineOf } from './headline';

type Names = Map<unknown, RecordName>;

const REFERENCES = ['city_id', 'restaurant_id', 'festival_id', 'user_id'];

function idsIn({ id, before, after }: StoredChange): string[] {
  const referred = REFERENCES.flatMap((column) => [before?.[column], after?.[column]]);
  return [id, ...referred.filter((value) => typeof value === 'string')];
}

const isBlank = (value: unknown): boolean => (Array.isArray(value) ? !value.length : !value);

function fieldsOf({ before, after }: StoredChange, names: Names): FieldChange[] {
  return Object.keys({ ...before, ...after })
    .map((column) => {
      const shown = (value: unknown): unknown =>
        (REFERENCES.includes(column) ? names.get(value)?.name : value) ?? null;
      return {
        field: column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
        from: shown(before?.[column]),
        to: shown(after?.[column]),
      };
    })
    .filter(({ from, to }) => !isBlank(from) || !isBlank(to));
}

/** A list that is saved by emptying and refilling it hasn't changed in the rows that came back. */
function withoutUndone(changes: StoredChange[]): StoredChange[] {
  const reversals = new Set(
    changes.map(({ id, before, after }) => JSON.stringify([id, after, before])),
  );
  return changes.filter(
    ({ id, before, after }) => !reversals.has(JSON.stringify([id, before, after])),
  );
}

function recordsOf(changes: StoredChange[], names: Names): AuditedRecord[] {
  const records = new Map<string, AuditedRecord>();
  for (const change of withoutUndone(changes)) {
    const { kind, id, after } = change;
    const { name = null, pageId = null, refundReason } = names.get(id) ?? {};
    const record = records.get(id) ?? { kind, id, name, pageId, changes: [] };
    record.changes.push(...fieldsOf(change, names));
    if (after?.status === 'refunded' && refundReason)
      record.changes.push({ field: 'reason', from: null, to: refundReason });
    if (record.changes.length) records.set(id, record);
  }
  return [...records.values()];
}

/** A write to a table that isn't watched is still shown with the record that it was about. */
function subjectAlone(subject: RecordName | undefined): AuditedRecord[] {
  if (!subject) return [];
  const { kind, id, name, pageId } = subject;
  return [{ kind, id, name, pageId, changes: [] }];
}

export async function readAuditLog(ctx: Context, query: AuditQuery): Promise<Page<AuditEntry>> {
  const { items, nextCursor } = await paginate(query, z.tuple([z.int()]), {
    fetch: (window) => listEntries(ctx.db, query.adminId, window),
    keyOf: (entry) => [Number(entry.id)],
  });
  const ids = items.flatMap(({ changes, subjectId }) =>
    changes.flatMap(idsIn).concat(subjectId ?? []),
  );
  const names: Names = new Map((await nameRecords(ctx.db, ids)).map((each) => [each.id, each]));
  return {
    items: items.map(({ action, subjectId, changes, changeCount, ...entry }) => {
      const changed = recordsOf(changes, names);
      const records = changed.length ? changed : subjectAlone(names.get(subjectId));
      const what = headlineOf(changed) ?? action;
      return { ...entry, what, records, unlisted: changeCount - changes.length };
    }),
    nextCursor,
  };
}
