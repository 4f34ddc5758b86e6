import { formatShortCode } from '@aaiye/rules/short-code';
import { dayOf, timeOf } from '@aaiye/rules/time';
import { type Period } from '@aaiye/schemas/admin/period';
import { type Statement, type StatementLine } from '@aaiye/schemas/admin/statement';

import { type CsvRow } from '../../core/csv';
import { batchesOf } from '../../core/lists';

const BATCH_SIZE = 250;

const AMOUNTS = [
  ['billAmount', 'Bill (₹)'],
  ['discount', 'Discount (₹)'],
  ['payable', 'Paid by diner (₹)'],
  ['promoUsed', 'Promo credit (₹)'],
  ['owed', 'Owed (₹)'],
] as const;

const HEADINGS = [
  ...['Restaurant', 'Date', 'Time (IST)', 'Entry', 'Receipt'],
  ...AMOUNTS.map(([, heading]) => heading),
  'Refund reason',
];

function rupeesIn(lines: StatementLine[]): number[] {
  return AMOUNTS.map(([field]) => lines.reduce((paise, line) => paise + line[field], 0) / 100);
}

export function* statementRows(
  { name, locality, city }: Statement['restaurant'],
  { from, to }: Period,
  lines: StatementLine[],
): Generator<CsvRow[]> {
  const restaurant = [name, locality, city].filter(Boolean).join(', ');
  yield [HEADINGS];
  for (const some of batchesOf(lines, BATCH_SIZE)) {
    yield some.map((line) => [
      restaurant,
      dayOf(new Date(line.at)),
      timeOf(new Date(line.at)),
      line.kind === 'payment' ? 'Payment' : 'Refund',
      // Bare, 234E-2345 would be read as a number, and 2MAR-2345 as a date.
      `#${formatShortCode(line.receiptCode)}`,
      ...rupeesIn([line]),
      line.refundReason,
    ]);
  }
  yield [[restaurant, null, null, `Total, ${from} to ${to}`, null, ...rupeesIn(lines), null]];
}
