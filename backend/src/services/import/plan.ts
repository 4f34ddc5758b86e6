import { type AdminCity } from '@aaiye/schemas/admin/city';
import { type ImportCounts } from '@aaiye/schemas/admin/import';

import { type DataContext } from '../../core/context';
import { batchesOf, commonest, groupBy } from '../../core/lists';
import { listAllCities } from '../../queries/catalogue/cities';
import { type EarlierImport, listImported } from '../../queries/import/restaurants';
import { rowsAbroad } from './abroad';
import { fold } from './cells';
import { namesOfCity } from './city-names';
import { centreOf, type CityPlan, planCity } from './city-plan';
import { type Row } from './row';
import { type Outcome, planRowsOfCity, refuse, type RowPlan } from './row-plan';

export const BATCH_SIZE = 2000;

export interface ImportPlan {
  /** Every row, in the file's order. */
  rows: RowPlan[];
  /** The cities that gain something, with the rows that give it. Each has its id once saved. */
  cities: (CityPlan & { id?: string; rows: RowPlan[] })[];
}

/** What importing these rows would do now. It saves nothing, so it also serves as a preview. */
export async function planImport({ db }: DataContext, rows: Row[]): Promise<ImportPlan> {
  const known = new Map((await listAllCities(db)).map((city) => [fold(city.name), city]));
  const cityNamed = (name: string): AdminCity | undefined =>
    known.get(fold(name)) ??
    namesOfCity(name)
      .map((each) => known.get(each))
      .find(Boolean);

  const imported = new Map<string, EarlierImport>();
  for (const batch of batchesOf(
    rows.flatMap(({ keys }) => keys),
    BATCH_SIZE,
  )) {
    for (const earlier of await listImported(db, batch)) imported.set(earlier.importKey, earlier);
  }
  const earlierOf = ({ importKey, keys }: Row): EarlierImport | undefined =>
    imported.get(importKey) ?? keys.map((key) => imported.get(key)).find(Boolean);

  const sound = rows.filter(({ fault }) => !fault);
  const abroad = rowsAbroad(sound, (name) => !!centreOf(cityNamed(name)));
  // A file of rows to mend has few good positions to show where its drafts are.
  const isAbroad = (row: Row): boolean => abroad.has(row) && !earlierOf(row);
  const refused = rows.flatMap((row) => {
    if (row.fault) return refuse(row, { reason: row.fault, detail: row.written });
    return isAbroad(row) ? refuse(row, { reason: 'Outside India', detail: row.text.city }) : [];
  });

  const byCity = groupBy(
    sound.filter((row) => !isAbroad(row)),
    ({ text }) => cityNamed(text.city) ?? namesOfCity(text.city)[0],
  );
  const groups = [...byCity].map(([named, group]) => {
    // A city renamed since an earlier import is found through the restaurants that it got then.
    const nameNow = commonest(group.flatMap((row) => earlierOf(row)?.city ?? []));
    const city = planCity(group, typeof named === 'object' ? named : cityNamed(nameNow ?? ''));
    return { city, plans: planRowsOfCity(group, city, earlierOf) };
  });
  return {
    rows: [...refused, ...groups.flatMap(({ plans }) => plans)].sort((a, b) => a.line - b.line),
    cities: groups
      .map(({ city, plans }) => ({
        ...city,
        rows: plans.filter((row) => row.restaurant ?? row.completion),
      }))
      .filter((city) => city.rows.length),
  };
}

export function countsOf({ rows }: { rows: RowPlan[] }): ImportCounts {
  const count = (outcome: Outcome): number => rows.filter((row) => row.outcome === outcome).length;
  return {
    rows: rows.length,
    listed: count('listed'),
    drafts: count('draft'),
    unchanged: count('unchanged'),
    refused: count('refused'),
  };
}
