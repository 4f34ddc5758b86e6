import {
  type ColumnMatch,
  type Field,
  FIELDS,
  type ImportChoice,
  MAX_IMPORT_COLUMNS,
} from '@aaiye/schemas/admin/import';
import { distance } from 'fastest-levenshtein';

/** The headers that people use for each field, best first, as `plainHeader` leaves them. */
const HEADERS: Record<Field, string[]> = {
  name: [
    'name',
    'namerestaurant',
    'restaurant',
    'outletname',
    'outlet',
    'businessname',
    'placename',
    'title',
  ],
  city: ['city', 'cityname', 'town', 'citytown', 'towncity'],
  address: ['address', 'fulladdress', 'streetaddress', 'addressline1', 'addr', 'street'],
  locality: ['locality', 'area', 'neighbourhood', 'suburb', 'localityname', 'areaname'],
  lat: ['latitude', 'lat'],
  lng: ['longitude', 'lng', 'lon', 'long'],
  position: ['coordinates', 'latlng', 'latlong', 'latlon', 'latitudelongitude', 'gps'],
  cuisines: ['cuisines', 'cuisine', 'cuisinetype', 'typecuisine', 'foodtype'],
  costForTwo: ['costfortwo', 'costfor2', 'pricefortwo', 'pricefor2', 'cost', 'price'],
  hours: [
    'hours',
    'openinghours',
    'openhours',
    'timings',
    'timing',
    'openingtimes',
    'businesshours',
    'workinghours',
    'operatinghours',
    'hoursoperation',
  ],
  country: ['country', 'countryname', 'countrycode'],
  currency: ['currency', 'currencycode'],
};

const MAX_HEADER_LENGTH = 80;
const FILLER = /^(the|of|in|approx|approximate|average|avg|people|persons|inr|rs|rupees|ist|deg)$/;
// One letter away from a known header, and no slip of the hand.
const LOOKALIKE = /^(county|tours|prize)|\d$/;

function isSlipFor(typed: string, word: string): boolean {
  return word.length >= 5 && !LOOKALIKE.test(typed) && distance(typed, word) <= 1;
}

/** "Restaurant_Name" is "name", and "Avg. cost for two (₹)" is "costfortwo". */
function plainHeader(header: string): string {
  const spaced = header.slice(0, MAX_HEADER_LENGTH).replace(/([a-z])([A-Z])/g, '$1 $2');
  const words = spaced.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
  const [first = '', ...rest] = words.filter((word) => !FILLER.test(word));
  return (rest.length && isSlipFor(first, 'restaurant') ? rest : [first, ...rest]).join('');
}

/** Whole headers are compared, so "Price range" is not the price, nor "Restaurant ID" the name. */
export function matchColumns(headers: string[]): ColumnMatch {
  const free = headers.slice(0, MAX_IMPORT_COLUMNS).map(plainHeader);
  const match: ColumnMatch = {};
  for (const fits of [Object.is, isSlipFor]) {
    for (const field of FIELDS.filter((each) => !(each in match))) {
      const column = HEADERS[field]
        .map((known) => free.findIndex((header) => fits(header, known)))
        .find((index) => index >= 0);
      if (column === undefined) continue;
      match[field] = column;
      free[column] = '';
    }
  }
  return match;
}

/** What must still be chosen before the rows can be read, by the name of its input. */
export function gapsIn({ columns, city }: ImportChoice): Record<string, string> | undefined {
  if (columns.name === undefined) return { columns: 'Choose the column of names' };
  if (columns.city === undefined && !city) return { city: 'Name the city, or choose its column' };
}

/** How much a row looks like the header: the fields that it names count first, then its width. */
export function headerScore(cells: string[]): number {
  const width = Math.min(cells.filter(Boolean).length, MAX_IMPORT_COLUMNS - 1);
  return Object.keys(matchColumns(cells)).length * MAX_IMPORT_COLUMNS + width;
}
