import { type Position } from '@aaiye/rules/geo';
import { restaurantFields } from '@aaiye/schemas/restaurant';

import { groupBy } from '../../core/lists';

/** What a cell says, or why that can't be told. */
export type Reading<Value> = { value: Value; problem?: never } | { value?: never; problem: string };

// A single space doesn't match, so a cell that is tidy already isn't copied.
const UNTIDY_SPACE = /\s{2,}|[^\S ]/g;
const NOTHING = /^([-–—]+|#?n\/?a|null|none|nan|nil)$/i;

// The apostrophe that keeps a spreadsheet from running a cell, as in our own downloads.
const FORMULA_GUARD = /^'(?=[-+=@＝＋－＠])/;

/** Text on one line with single spaces. A placeholder such as "N/A" becomes empty. */
export function tidy(cell: string): string {
  const text = cell.normalize().replaceAll('\u200b', '').replace(UNTIDY_SPACE, ' ').trim();
  return NOTHING.test(text) ? '' : text.replace(FORMULA_GUARD, '');
}

/** Short enough to quote in a report. */
export function shorten(text: string): string {
  return text.length > 80 ? `${text.slice(0, 79)}…` : text;
}

/** The form in which names are compared. Saved import keys depend on it staying the same. */
export function fold(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/[‘’]/g, "'").replace(/[.,]$/, '');
}

export function readCuisines(text: string): string[] {
  const names = text
    .split(/[,;|/]/)
    .map(tidy)
    .filter(Boolean);
  return [...groupBy(names, fold).values()].flatMap((same) => same.slice(0, 1));
}

const AROUND_COST = /₹|rs\.?|inr|rupees|\(?approx\.?\)?|for (two|2)( people)?|\/-/gi;
const AMOUNTS = [
  /^(\d+)(?:[.,](\d{1,2}))?$/,
  /^(\d{1,3}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:[.,](\d{1,2}))?$/,
  // 1.200 can't be a rupee and a bit, but 250.000 could be either amount.
  /^(\d\.\d{3}|\d{2,3}\.\d{3}(?=,))(?:,(\d{1,2}))?$/,
];

/** Whole rupees, and 0 when the cell is empty. */
export function readCost(text: string): number | undefined {
  if (!text) return 0;
  const amount = text.replace(AROUND_COST, '').trim();
  const [, rupees, paise = '0'] = AMOUNTS.map((form) => form.exec(amount)).find(Boolean) ?? [];
  return rupees ? Math.round(Number(`${rupees.replace(/\D/g, '')}.${paise}`)) : undefined;
}

const DEGREES = /^([+-]?\d+(?:\.\d+)?(?:e[+-]?\d+)?) ?°? ?([nsew])?$/;
const position = restaurantFields.pick({ lat: true, lng: true });

function readDegrees(text: string): number {
  const plain = text.toLowerCase().replace(',', '.').replace('−', '-');
  const [, degrees, side] = DEGREES.exec(plain) ?? [];
  return Number(degrees) * (side === 's' || side === 'w' ? -1 : 1);
}

export function readPosition(latText: string, lngText: string): Reading<Position> {
  if (!latText && !lngText) return { problem: 'No position' };
  const value = { lat: readDegrees(latText || '0'), lng: readDegrees(lngText || '0') };
  if (!position.safeParse(value).success) {
    return { problem: "The position isn't a latitude and longitude in decimal degrees" };
  }
  if (!value.lat && !value.lng) return { problem: 'The position is 0, 0' };
  return value.lat && value.lng ? { value } : { problem: 'Half of the position is missing' };
}

/** Both halves in one cell: "18.52, 73.85", or "18,52; 73,85". */
export function readPositionPair(text: string): Reading<Position> {
  const [lat = '', ...rest] = text.split(text.includes('.') ? / ?[,;] ?| (?=[-\d])/ : /; ?|,? /);
  return readPosition(lat, rest.join(' '));
}
