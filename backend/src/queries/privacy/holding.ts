import sql, { join, raw, type Sql } from 'sql-template-tag';

export interface Identity {
  id: string;
  name: string;
  phone: string;
  email: string | null;
}

/** Regular expressions that find a person in typed text, each wider than the one before. */
export interface Mentions {
  /** Their number and e-mail address. */
  contacts: string;
  /** Those, and their name where all of it is written. */
  fullName: string;
  /** Those, and any one word of their name. */
  anyName: string;
  /** Not a pattern, but what `fullName` looks for, for an index to look up. */
  details: string[];
}

/** What one table holds of a person. Words in place of a statement say why none is needed. */
export interface Holding {
  export: { as: string; rows: (userId: string) => Sql } | string;
  /** Runs when they ask, and again in the job, for a write that was under way. */
  erase: ((person: Identity) => Sql) | string;
  /** Runs only in the job, so that support can still read the text during the week. */
  redact?: (person: Identity & Mentions) => Sql;
}

export const REDACTED = '[removed]';

/** `among` picks, through indexes, the rows that could match. */
export function redactColumn(
  table: string,
  column: string,
  pattern: Sql | string,
  among: Sql,
): Sql {
  const text = raw(column);
  return sql`
    update ${raw(table)} set ${text} = regexp_replace(${text}, ${pattern}, ${REDACTED}, 'gi')
    where (${among}) and ${text} ~* ${pattern}`;
}

/** A sieve that an index serves. It keeps all text in which `fullName` would find something. */
export function mayMention(text: string, details: string[]): Sql {
  const holds = (detail: string): Sql =>
    sql`squashed(${raw(text)}) like '%' || squashed(${detail}) || '%'`;
  return sql`(${join(details.map(holds), ' or ')})`;
}

/** One pattern for the person's own rows, and another for everyone else's. */
export function ownOrOthers(userId: string, own: string, others: string): Sql {
  return sql`case when user_id = ${userId} then ${own} else ${others} end`;
}

export const rupees = (column: string): Sql => raw(`(${column} / 100.0)::double precision`);

export const indiaTime = (column: string): Sql =>
  raw(`to_char(${column} at time zone 'Asia/Kolkata', 'YYYY-MM-DD HH24:MI')`);

export const restaurantName = sql`(select name from restaurants where id = restaurant_id)`;
export const eventTitle = sql`(select title from events where id = event_id)`;
