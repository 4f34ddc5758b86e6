import { groupBy } from '../../core/lists';
import { fold } from './cells';
import { type Row } from './row';

const INDIA = /\b(india|bharat)\b|^(in|ind|भारत)$/i;
const INDIAN_RUPEES = /₹|\b(inr|indian)\b/i;
// Pakistan, Nepal and Sri Lanka have rupees too.
const ANY_RUPEES = /^(rs\.?|rupees?)$/i;

/** True for abroad, false for India, and undefined when this evidence doesn't say. */
type Verdict = boolean | undefined;

function byCountryName({ text: { country } }: Row): Verdict {
  return /\p{L}/u.test(country) ? !INDIA.test(country) : undefined;
}

function byCurrency({ text: { currency } }: Row): Verdict {
  const isTelling = /[\p{L}\p{Sc}]/u.test(currency) && !ANY_RUPEES.test(currency);
  return isTelling ? !INDIAN_RUPEES.test(currency) : undefined;
}

/** Judges a row by where most rows with the same city, or the same country code, point. */
function byRowsSharing(field: 'city' | 'country', rows: Row[]): (row: Row) => Verdict {
  const keyOf = (row: Row): string => fold(row.text[field]);
  const placed = rows.filter((row) => keyOf(row) && (row.pointsAbroad || row.position.value));
  const verdicts = new Map<string, boolean>();
  for (const [key, group] of groupBy(placed, keyOf)) {
    verdicts.set(key, group.filter((row) => row.pointsAbroad).length > group.length / 2);
  }
  return (row) => verdicts.get(keyOf(row));
}

/** The rows outside India. One position can be wrong or missing, so the whole file has a say. */
export function rowsAbroad(rows: Row[], isKnownCity: (name: string) => boolean): Set<Row> {
  const byCity = byRowsSharing('city', rows);
  // Each source numbers countries its own way, so a code means what its rows show.
  const byCountryCode = byRowsSharing('country', rows);

  function isAbroad(row: Row): boolean {
    const stated = byCountryName(row) ?? byCurrency(row);
    if (stated !== undefined) return stated;
    if (!row.position.value && byCountryCode(row)) return true;
    return !isKnownCity(row.text.city) && (byCity(row) ?? row.pointsAbroad);
  }
  return new Set(rows.filter(isAbroad));
}
