import {
  type Completion,
  type EarlierImport,
  type ImportedRestaurant,
} from '../../queries/import/restaurants';
import { type CityPlan, positionIn } from './city-plan';
import { readHours } from './hours';
import { type Details, readDetails, type Remark, type Row } from './row';

export type Outcome = 'listed' | 'draft' | 'unchanged' | 'refused';

/** Hours stay as text until they are saved, since a week of spans takes ten times the memory. */
type WithWrittenHours<Change> = Omit<Change, 'hours'> & { hours: string };

export interface RowPlan {
  line: number;
  name: string;
  outcome: Outcome;
  /** Why it is a draft, is refused or repeats another row, or what it adds to an earlier import. */
  remark?: Remark;
  /** Why it comes in without the hours that its row gives. */
  hoursRemark?: Remark;
  /** What to put right before importing the row again. */
  toMend?: string;
  restaurant?: WithWrittenHours<ImportedRestaurant>;
  completion?: WithWrittenHours<Completion>;
}

const sentences = (...problems: (string | undefined)[]): string =>
  problems.filter(Boolean).join('. ');

export function refuse({ line, text }: Row, remark: Remark): RowPlan {
  return { line, name: text.name, outcome: 'refused', remark, toMend: remark.reason };
}

function planNew(row: Row, details: Details, city: CityPlan): RowPlan {
  const { line, text, importKey } = row;
  const { name, address, locality, cuisines, costForTwo } = details;
  const position = positionIn(city, row);
  const hours = readHours(text.hours);
  const written = (): string => [text.lat, text.lng].filter(Boolean).join(', ') || text.position;
  return {
    line,
    name,
    outcome: position.value ? 'listed' : 'draft',
    remark: position.value ? undefined : { reason: position.problem, detail: written() },
    hoursRemark: hours.value ? undefined : { reason: hours.problem, detail: text.hours },
    toMend: sentences(position.problem, hours.problem),
    restaurant: {
      name,
      address,
      locality,
      cuisines,
      costForTwo,
      importKey,
      hours: text.hours,
      ...position.value,
    },
  };
}

/** A restaurant that is here already takes only the position and hours that it still lacks. */
function planAgain(row: Row, earlier: EarlierImport, city: CityPlan): RowPlan {
  const { importKey, isListed, lacksPosition, lacksHours } = earlier;
  const position = lacksPosition && earlier.city === city.name ? positionIn(city, row) : undefined;
  const hours = lacksHours ? readHours(row.text.hours) : undefined;
  const gains = [position?.value && 'position', hours?.value?.length && 'hours'].filter(Boolean);
  const plan: RowPlan = {
    line: row.line,
    name: row.text.name,
    outcome: 'unchanged',
    toMend: sentences(position?.problem, hours?.problem),
  };
  if (!gains.length) {
    return plan.toMend ? { ...plan, remark: { reason: `Still to mend: ${plan.toMend}` } } : plan;
  }
  return {
    ...plan,
    outcome: isListed || position?.value ? 'listed' : 'draft',
    remark: { reason: `Imported before, and gains its ${gains.join(' and ')}` },
    completion: { importKey, hours: row.text.hours, ...position?.value },
  };
}

export function planRowsOfCity(
  rows: Row[],
  city: CityPlan,
  earlierOf: (row: Row) => EarlierImport | undefined,
): RowPlan[] {
  const firstLines = new Map<string | undefined, number>();
  return rows.map((row) => {
    const {
      line,
      text,
      keys: [key],
    } = row;
    const known = earlierOf(row) ?? readDetails(row);
    if ('reason' in known) return refuse(row, known);
    const firstLine = firstLines.get(key);
    if (firstLine) {
      const reason = 'An earlier row has the same city, name and address';
      const remark = { reason, detail: `line ${firstLine}` };
      return { line, name: text.name, outcome: 'unchanged', remark };
    }
    firstLines.set(key, line);
    return 'importKey' in known ? planAgain(row, known, city) : planNew(row, known, city);
  });
}
