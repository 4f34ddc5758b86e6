import { type Position } from '@aaiye/rules/geo';
import { type ColumnMatch, type Field, FIELD_LABELS, FIELDS } from '@aaiye/schemas/admin/import';
import { cityFields } from '@aaiye/schemas/city';
import { restaurantFields } from '@aaiye/schemas/restaurant';
import { type z } from 'zod';

import { sha256 } from '../../core/hash';
import {
  fold,
  readCost,
  readCuisines,
  type Reading,
  readPosition,
  readPositionPair,
  tidy,
} from './cells';
import { namesOfCity } from './city-names';
import { gapsIn } from './columns';
import { isInIndia } from './india';
import { type Sheet } from './sheet';
import { type TableRow, unusableFile } from './table';

export interface Row extends Omit<TableRow, 'cells'> {
  text: Record<Field, string>;
  /** The same for the same city, name and address. */
  importKey: string;
  /** Its key under each name that its city goes by. */
  keys: string[];
  /** A position inside India. */
  position: Reading<Position>;
  pointsAbroad: boolean;
}

/** Something to tell about a row. Rows share a reason; the detail is this row's own. */
export interface Remark {
  reason: string;
  detail?: string;
}

function locate({ lat, lng, position: pair }: Row['text']): Pick<Row, 'position' | 'pointsAbroad'> {
  const position = lat || lng ? readPosition(lat, lng) : readPositionPair(pair);
  if (!position.value || isInIndia(position.value)) return { position, pointsAbroad: false };
  // India's mirror image lies in the Arctic, so this is a slip and not a foreign restaurant.
  return isInIndia({ lat: position.value.lng, lng: position.value.lat })
    ? { position: { problem: 'Latitude and longitude look swapped' }, pointsAbroad: false }
    : {
        position: { problem: 'The city is in India, but the position is not' },
        pointsAbroad: true,
      };
}

function readRow(
  { line, cells, fault, written }: TableRow,
  columns: ColumnMatch,
  defaultCity: string,
): Row {
  const entries = FIELDS.map((field) => [field, tidy(cells[columns[field] ?? -1] ?? '')]);
  const text: Row['text'] = Object.fromEntries(entries);
  text.city ||= tidy(defaultCity);
  const cities = namesOfCity(text.city);
  const keys = cities.map((city) =>
    sha256([city, fold(text.name), fold(text.address)].join('\n')).toString('hex'),
  );
  const importKey = keys[cities.indexOf(fold(text.city))] as string;
  return { line, fault, written, text, importKey, keys, ...locate(text) };
}

/** `defaultCity` is the city of the rows that name none. */
export function readRows(sheet: Sheet, columns: ColumnMatch, defaultCity: string = ''): Row[] {
  const gaps = gapsIn({ columns, city: tidy(defaultCity) });
  if (gaps?.columns) {
    throw unusableFile(
      'No column is headed "Name" or "Restaurant name". The file needs a header row.',
    );
  }
  if (gaps?.city) {
    throw unusableFile('No column is headed "City". Add one, or name the city of all the rows.');
  }
  return sheet.rows.map((row) => readRow(row, columns, defaultCity));
}

const details = restaurantFields
  .pick({ name: true, address: true, locality: true, cuisines: true, costForTwo: true })
  .extend({ city: cityFields.shape.name.regex(/\p{L}/u, 'Use the name of a city') });
export type Details = z.infer<typeof details>;

const SAVED: Field[] = [...details.keyof().options, 'hours'];

/** What the row says about its restaurant, or why it has to be refused. */
export function readDetails({ text }: Row): Details | Remark {
  const damaged = SAVED.find((field) => text[field].includes('\ufffd'));
  if (damaged) {
    const reason = `${FIELD_LABELS[damaged]}: Some letters are damaged or not UTF-8; retype them, or save as CSV UTF-8`;
    return { reason, detail: text[damaged] };
  }
  if (!text.address && /^(grand |sub ?)?totals?:?$/i.test(text.name)) {
    return { reason: 'A total, not a restaurant' };
  }
  const parsed = details.safeParse({
    ...text,
    cuisines: readCuisines(text.cuisines),
    costForTwo: readCost(text.costForTwo),
  });
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = issue?.path[0] as Field;
  return { reason: `${FIELD_LABELS[field]}: ${issue?.message}`, detail: text[field] };
}
