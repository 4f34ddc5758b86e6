import { type DataContext } from '../../core/context';
import { listAllCities } from '../../queries/cities';
import { type ImportedRestaurant, listImported } from '../../queries/import';
import { rowsAbroad } from './abroad';
import { fold } from './cells';
import { centreOf, type CityPlan, planCity, positionIn } from './city-plan';
import { readHours } from './hours';
import { commonest, groupBy } from './lists';
import { type Details, readDetails, type Remark, type Row } from './row';

export type Outcome = 'listed' | 'draft' | 'unchanged' | 'refused';

export interface RowPlan {
  line: number;
  name: string;
  outcome: Outcome;
  /** Why it is a draft, is refused, or repeats another row. */
  remark?: Remark;
  /** Why it comes in without the hours that its row gives. */
  hoursRemark?: Remark;
  restaurant?: ImportedRestaurant;
}

export interface ImportPlan {
  /** Every row, in the file's order. */
  rows: RowPlan[];
  /** The cities that gain restaurants. */
  cities: (CityPlan & { restaurants: ImportedRestaurant[] })[];
}

function rowPlan({ line, text }: Row, outcome: Outcome, remark?: Remark): RowPlan {
  return { line, name: text.name, outcome, remark };
}

function planRestaurant(row: Row, { city: _, ...details }: Details, city: CityPlan): RowPlan {
  const { text, importKey } = row;
  const position = positionIn(city, row);
  const hours = readHours(text.hours);
  const written = [text.lat, text.lng].filter(Boolean).join(', ') || text.position;
  return {
    ...(position.value
      ? rowPlan(row, 'listed')
      : rowPlan(row, 'draft', { reason: position.problem, detail: written })),
    hoursRemark: hours.value ? undefined : { reason: hours.problem, detail: text.hours },
    restaurant: { ...details, ...position.value, hours: hours.value ?? [], importKey },
  };
}

function planRowsOfCity(rows: Row[], city: CityPlan, imported: Map<string, unknown>): RowPlan[] {
  const firstLines = new Map<string, number>();
  return rows.map((row) => {
    if (imported.has(row.importKey)) return rowPlan(row, 'unchanged');
    const details = readDetails(row);
    if ('reason' in details) return rowPlan(row, 'refused', details);
    const firstLine = firstLines.get(row.importKey);
    if (firstLine) {
      const reason = 'An earlier row has the same city, name and address';
      return rowPlan(row, 'unchanged', { reason, detail: `line ${firstLine}` });
    }
    firstLines.set(row.importKey, row.line);
    return planRestaurant(row, details, city);
  });
}

/** What importing these rows would do now. It saves nothing, so it also serves as a preview. */
export async function planImport({ db }: DataContext, rows: Row[]): Promise<ImportPlan> {
  const known = new Map((await listAllCities(db)).map((city) => [fold(city.name), city]));
  const found = await listImported(
    db,
    rows.map(({ importKey }) => importKey),
  );
  const importedInto = new Map(found.map(({ importKey, city }) => [importKey, fold(city)]));

  const sound = rows.filter(({ fault }) => !fault);
  const abroad = rowsAbroad(sound, (name) => !!centreOf(known.get(fold(name))));
  const inIndia = sound.filter((row) => !abroad.has(row));
  const refused = rows
    .filter((row) => row.fault || abroad.has(row))
    .map((row) =>
      rowPlan(
        row,
        'refused',
        row.fault ? { reason: row.fault } : { reason: 'Outside India', detail: row.text.city },
      ),
    );

  const groups = [...groupBy(inIndia, ({ text }) => fold(text.city))].map(([name, group]) => {
    // A city renamed since an earlier import is found through the restaurants that it got then.
    const nameNow = commonest(group.flatMap(({ importKey }) => importedInto.get(importKey) ?? []));
    const city = planCity(group, known.get(name) ?? known.get(nameNow ?? name));
    return { city, plans: planRowsOfCity(group, city, importedInto) };
  });
  return {
    rows: [...refused, ...groups.flatMap(({ plans }) => plans)].sort((a, b) => a.line - b.line),
    cities: groups
      .map(({ city, plans }) => ({
        ...city,
        restaurants: plans.flatMap((row) => row.restaurant ?? []),
      }))
      .filter(({ restaurants }) => restaurants.length),
  };
}

export type ImportCounts = Record<'rows' | 'listed' | 'drafts' | 'unchanged' | 'refused', number>;

export function countsOf({ rows }: ImportPlan): ImportCounts {
  const count = (outcome: Outcome): number => rows.filter((row) => row.outcome === outcome).length;
  return {
    rows: rows.length,
    listed: count('listed'),
    drafts: count('draft'),
    unchanged: count('unchanged'),
    refused: count('refused'),
  };
}
