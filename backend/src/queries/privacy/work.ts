import sql, { raw, type Sql } from 'sql-template-tag';

import {
  eventTitle,
  type Holding,
  indiaTime,
  mayMention,
  redactColumn,
  REDACTED,
  restaurantName,
} from './holding';

const ROLES_END = 'Roles are ended by the code that keeps the last admin';

/** Only the strings in it, so that no name can break the JSON or rename a key. */
function redactedJson(column: string, pattern: string): Sql {
  return sql`(
    select jsonb_object_agg(key, case jsonb_typeof(value)
      when 'string' then to_jsonb(regexp_replace(value #>> '{}', ${pattern}, ${REDACTED}, 'gi'))
      else value end)
    from jsonb_each(${raw(column)}))`;
}

export const WORK_HOLDINGS: Record<string, Holding> = {
  restaurant_staff: {
    export: {
      as: 'staffAt',
      rows: (id) => sql`
        select ${restaurantName} as restaurant from restaurant_staff where user_id = ${id}`,
    },
    erase: ROLES_END,
  },
  door_staff: {
    export: {
      as: 'doorStaffAt',
      rows: (id) => sql`select ${eventTitle} as event from door_staff where user_id = ${id}`,
    },
    erase: ROLES_END,
  },
  events: {
    export: 'A listing belongs to no account',
    erase: 'A listing belongs to no account',
    redact: ({ fullName, details }) =>
      redactColumn('events', 'cancel_reason', fullName, mayMention('cancel_reason', details)),
  },
  audit_entries: {
    export: {
      as: 'actionsAsAdmin',
      rows: (id) => sql`
        select ${indiaTime('created_at')} as "when", action
        from audit_entries where admin_id = ${id} order by serial`,
    },
    erase: "An entry has only the account's id",
  },
  audit_changes: {
    export: {
      as: 'changesToRoles',
      rows: (id) => sql`
        select ${indiaTime('created_at')} as "when", action from audit_entries
        where id in (select entry_id from audit_changes where kind = 'person' and record_id = ${id})
        order by serial`,
    },
    erase: "A change has only the account's id, and what an admin typed",
    redact: ({ fullName, details }) => sql`
      update audit_changes
      set before = ${redactedJson('before', fullName)}, after = ${redactedJson('after', fullName)}
      where ${mayMention('typed_in(before, after)', details)}
        and typed_in(before, after) ~* ${fullName}`,
  },
};
