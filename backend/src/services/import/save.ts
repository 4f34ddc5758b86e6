import { type OpeningSpan } from '@aaiye/rules/hours';

import { type DataContext } from '../../core/context';
import { batchesOf } from '../../core/lists';
import {
  completeImported,
  insertImported,
  lockImports,
  refreshStatistics,
  upsertCity,
} from '../../queries/import/restaurants';
import { readHours } from './hours';
import { BATCH_SIZE, type ImportPlan, planImport } from './plan';
import { type Row } from './row';

const hoursOf = ({ hours }: { hours: string }): OpeningSpan[] => readHours(hours).value ?? [];

/** Saves everything or nothing. It plans afresh under a lock, as a preview may be out of date. */
export function saveImport(
  ctx: DataContext,
  rows: Row[],
  onProgress: (saved: number, total: number) => Promise<void> | void,
): Promise<ImportPlan> {
  return ctx.db.transaction(async (db) => {
    await lockImports(db);
    const plan = await planImport({ ...ctx, db }, rows);

    const cities = [];
    for (const city of plan.cities) {
      cities.push({ ...city, ...(await upsertCity(db, city.name, city.centre)) });
    }
    const changes = cities.flatMap((city) => city.rows.map((row) => ({ row, cityId: city.id })));
    let saved = 0;
    for (const batch of batchesOf(changes, BATCH_SIZE)) {
      const additions = batch.flatMap(({ row, cityId }) =>
        row.restaurant ? { cityId, ...row.restaurant, hours: hoursOf(row.restaurant) } : [],
      );
      const completions = batch.flatMap(({ row }) =>
        row.completion ? { ...row.completion, hours: hoursOf(row.completion) } : [],
      );
      if (additions.length) await insertImported(db, additions);
      if (completions.length) await completeImported(db, completions);
      await onProgress((saved += batch.length), changes.length);
    }
    if (changes.length >= BATCH_SIZE) await refreshStatistics(db);
    return { ...plan, cities };
  });
}
