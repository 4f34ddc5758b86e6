import { formatCount, formatPaise } from '@aaiye/rules/format';
import { type Figures } from '@aaiye/schemas/admin/overview';

export interface Measure {
  field: keyof Figures;
  label: string;
  hint(totals: Figures): string;
  format(value: number): string;
  /** For an axis: 1.2K, ₹3L. */
  abbreviate(value: number): string;
}

const compact = new Intl.NumberFormat('en-IN', { notation: 'compact', maximumFractionDigits: 2 });
const COUNT = { format: formatCount, abbreviate: compact.format };
const MONEY = {
  format: formatPaise,
  abbreviate: (paise: number) => `₹${compact.format(paise / 100)}`,
};

export const MEASURES: Measure[] = [
  {
    ...COUNT,
    field: 'bookings',
    label: 'Bookings',
    hint: () => 'Less those cancelled or rejected',
  },
  { ...COUNT, field: 'covers', label: 'Covers', hint: () => 'Guests in those bookings' },
  {
    ...MONEY,
    field: 'collected',
    label: 'Payments',
    hint: ({ payments }) => `${formatCount(payments)} paid and not refunded`,
  },
  {
    ...MONEY,
    field: 'discounts',
    label: 'Discounts',
    hint: () => 'From offers and the membership',
  },
  { ...MONEY, field: 'cashback', label: 'Cashback', hint: () => 'Given as promo credit' },
];
