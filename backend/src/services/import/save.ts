import { type DataContext } from '../../core/context';
import { insertImported, lockImports, refreshStatistics, upsertCity } from '../../queries/import';
import { type ImportPlan, planImport } from './plan';
import { type Row } from './row';

const BATCH_SIZE = 2000;

export interface SavedImport extends ImportPlan {
  cities: (ImportPlan['cities'][number] & { id: string })[];
}

/** Saves everything or nothing. It plans afresh under a lock, as a preview may be out of date. */
export function saveImport(
  ctx: DataContext,
  rows: Row[],
  onProgress: (saved: number, total: number) => void,
): Promise<SavedImport> {
  return ctx.db.transaction(async (db) => {
    await lockImports(db);
    const plan = await planImport({ ...ctx, db }, rows);

    const cities: SavedImport['cities'] = [];
    for (const city of plan.cities) {
      cities.push({ ...city, ...(await upsertCity(db, city.name, city.centre)) });
    }
    const additions = cities.flatMap(({ id, restaurants }) =>
      restaurants.map((restaurant) => ({ ...restaurant, cityId: id })),
    );
    for (let start = 0; start < additions.length; start += BATCH_SIZE) {
      const saved = await insertImported(db, additions.slice(start, start + BATCH_SIZE));
      onProgress(start + saved, additions.length);
    }
    if (additions.length >= BATCH_SIZE) await refreshStatistics(db);
    return { ...plan, cities };
  });
}
