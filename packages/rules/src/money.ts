/** A whole percent of an amount in paise, rounded down. */
export function percentOf(paise: number, percent: number): number {
  return Math.floor((paise * percent) / 100);
}

export type RupeesProblem =
  'empty' | 'negative' | 'fractional_paise' | 'ambiguous_comma' | 'not_a_number';

const CURRENCY_MARKS = /^(?:₹|rs\.?|inr)|(?:\/-|₹|rs\.?|inr)$/gi;
/** Plain digits, or digits grouped the Indian or the Western way. */
const WHOLE_RUPEES = /^(?:\d*|\d{1,3}(?:,\d{2,3})*,\d{3})$/;

/** Paise from rupees as people type them: `1,024.10`, `₹ 19.99`, `Rs. 500/-`. */
export function parseRupees(typed: string): number | RupeesProblem {
  // A space between digits groups them as a comma does, so 12 50 is never read as 1,250.
  const grouped = typed.replace(/(\d)\s+(?=\d)/g, '$1,');
  const text = grouped.replace(/\s/g, '').replace(CURRENCY_MARKS, '');
  if (text === '' || text === '.') return 'empty';
  if (/^[-−]/.test(text)) return 'negative';

  const [, rupees, paise = ''] = /^([\d,]*)(?:\.(\d*))?$/.exec(text) ?? [];
  if (rupees === undefined) return 'not_a_number';
  // 12,50 could be twelve and a half, or a slip for 1,250.
  if (!WHOLE_RUPEES.test(rupees)) return 'ambiguous_comma';
  if (paise.length > 2) return 'fractional_paise';
  // Joined as digits, because 19.99 × 100 is not 1999 in floating point.
  return Number(rupees.replace(/,/g, '') + paise.padEnd(2, '0'));
}
