import { dayOf } from '@aaiye/rules/time';
import { type Event, event, type EventsQuery, eventSummary } from '@aaiye/schemas/event';
import sql, { empty, type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { type Window } from '../../core/paging';
import { selectFields, spelt } from '../fields';
import { tiersOfEvent } from './tiers';

const instants = sql`${spelt(sql`e.starts_at`)} as "startsAt",
  ${spelt(sql`e.cancelled_at`)} as "cancelledAt"`;
const INSTANTS = { startsAt: true, cancelledAt: true } as const;

export const summaryColumns = sql`
  ${selectFields('e', eventSummary.omit(INSTANTS).keyof().options)}, ${instants}`;

/** All of an event but its tiers. */
export const eventColumns = sql`
  ${selectFields('e', event.omit({ ...INSTANTS, tiers: true }).keyof().options)}, ${instants}`;

export interface Viewer {
  /** A guest has none. */
  userId?: string;
  now: Date;
}

/** Whether `e` exists for someone. */
export function shownTo({ userId, now }: Viewer): Sql {
  const orIsMember = userId
    ? sql`or exists (select from memberships_on(${dayOf(now)}) where user_id = ${userId})`
    : empty;
  return sql`not e.archived and (not e.member_only ${orIsMember})`;
}

function inCategory(category: NonNullable<EventsQuery['category']>): Sql {
  if (category === 'trending') return sql`e.trending`;
  if (category === 'online') return sql`(e.category = 'online' or e.online_only)`;
  return sql`e.category = ${category}`;
}

/** Soonest first, and still in need of a limit. */
export function comingEvents(
  viewer: Viewer,
  { cityId, category, hosted, memberOnly }: EventsQuery,
  after?: [string, string],
): Sql {
  return sql`
    select ${eventColumns}, ${tiersOfEvent()} from events e
    where e.listed and e.starts_at > ${viewer.now} and ${shownTo(viewer)}
      ${cityId ? sql`and e.city_id = ${cityId}` : empty}
      ${category ? sql`and ${inCategory(category)}` : empty}
      ${hosted ? sql`and e.hosted` : empty}
      ${memberOnly ? sql`and e.member_only` : empty}
      ${after ? sql`and (e.starts_at, e.id) > (${after[0]}, ${after[1]})` : empty}
    order by e.starts_at, e.id`;
}

export function listComingEvents(
  db: Db,
  viewer: Viewer,
  query: EventsQuery,
  { after, limit }: Window<[string, string]>,
): Promise<Event[]> {
  return db.rows(sql`${comingEvents(viewer, query, after)} limit ${limit}`);
}

export function findEvent(db: Db, viewer: Viewer, id: string): Promise<Event | undefined> {
  return db.maybe(sql`
    select ${eventColumns}, ${tiersOfEvent()} from events e
    where e.id = ${id} and ${shownTo(viewer)}`);
}

export async function getCancelReason(db: Db, id: string): Promise<string | null> {
  const { reason } = await db.one<{ reason: string | null }>(
    sql`select cancel_reason as reason from events where id = ${id}`,
  );
  return reason;
}
