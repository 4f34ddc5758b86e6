import sql, { join, raw, type Sql } from 'sql-template-tag';

import { type Db } from '../../core/database';
import { given, unseen } from './planning';

export interface Word {
  spelling: string;
  sound: string;
}

/** The typed words from `first` to `last`, joined into one. */
export interface Term extends Word {
  first: number;
  last: number;
  /** The city's words that start within a slip of it. */
  lookalikes: (Word & { uses: number })[];
}

/** A tsquery that every result matches, and those that rank a result, best first. */
export interface TextMatch {
  required?: string;
  ranks: string[];
  /** Whether it may match a good part of the city. This changes the work, never the results. */
  isBroad: boolean;
}

/** Each word of the text, each two neighbours and the whole, as `search_terms_of` stores them. */
export function listTerms(db: Db, cityId: string, text: string): Promise<Term[]> {
  return db.rows(sql`
    with typed as materialized (select words_of(${text}) as words),
    terms as materialized (
      select first, last, spelling, sound_of(spelling) as sound
      from typed, unnest(words) with ordinality as each (word, place),
        lateral (select place::integer) as starts (first),
        lateral (
          select first union select first + 1 union select cardinality(words) where first = 1
        ) as ends (last),
        array_to_string(words[first:last], '') as spelling
      where last <= cardinality(words)
    )
    select terms.*, (
      select coalesce(json_agg(known), '[]') from (
        select t.value as spelling, t.sound, sum(t.uses) as uses from city_tallies t
        where t.city_id = ${unseen(cityId, 'uuid')} and t.kind = 'word'
          and (slips_of(t.value) || slips_of(t.sound))
            && (slips_of(terms.spelling) || slips_of(terms.sound))
        group by t.value, t.sound having sum(t.uses) > 0
      ) as known
    ) as lookalikes
    from terms order by first, last`);
}

export function matches(query: string, reusesPlan?: boolean): Sql {
  return sql`r.search_terms @@ ${given(sql`${query}::tsquery`, reusesPlan)}`;
}

/** The place of the first query that a restaurant matches. */
export function rankBy(queries: string[]): Sql {
  const cases = queries.map((query, rank) => sql`when ${matches(query)} then ${raw(`${rank}`)}`);
  return sql`case ${join(cases, ' ')} else ${raw(`${queries.length}`)} end`;
}

/** Inside a `case`, or the planner would guess that hardly any row passes. */
export const hasRank = (queries: string[], rank: number): Sql =>
  sql`case when ${rankBy(queries)} = ${rank}::bigint then true end`;
