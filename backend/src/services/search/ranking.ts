import { type Window } from '../../core/paging';
import { type Result, type Search, type SortKey } from '../../queries/search/restaurants';
import { hasRank, rankBy, type TextMatch } from '../../queries/search/text';

/** Lists in one sort's order. */
export type Lister = (search: Search, window: Window<SortKey>) => Promise<Result[]>;

/** The best matches first. A cursor's key starts with its rank, negated under a falling sort. */
export async function listRanked(
  list: Lister,
  search: Search,
  { ranks, required, isBroad }: TextMatch,
  { after, limit }: Window<SortKey>,
): Promise<Result[]> {
  const rankAll = (): Promise<Result[]> =>
    list({ ...search, text: required, rank: rankBy(ranks) }, { after, limit });
  if (!isBroad) return rankAll();

  // Ranking all that a common word matches is slow, and one or two of its ranks fill a page.
  const texts = [...ranks, required];
  if (after) {
    const rank = Math.abs(Number(after[0]));
    const conditions = [...search.conditions, hasRank(ranks, rank)];
    const rest = await list(
      { ...search, text: texts[rank], conditions },
      { after: after.slice(1) as SortKey, limit },
    );
    return rest.length < limit ? rankAll() : rest.map((result) => Object.assign(result, { rank }));
  }

  const found = new Map<string, Result>();
  for (const [rank, text] of texts.entries()) {
    for (const result of await list({ ...search, text }, { limit })) {
      if (!found.has(result.id)) found.set(result.id, Object.assign(result, { rank }));
    }
    if (found.size >= limit) break;
  }
  return [...found.values()].slice(0, limit);
}
