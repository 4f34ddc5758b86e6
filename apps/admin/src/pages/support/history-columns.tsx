import { formatPaise } from '@aaiye/rules/format';
import { formatShortCode } from '@aaiye/rules/short-code';
import { type Booking } from '@aaiye/schemas/booking';
import { type Payment } from '@aaiye/schemas/payment';
import { type Ticket } from '@aaiye/schemas/ticket';
import { type LedgerLine } from '@aaiye/schemas/wallet';
import { type ReactNode } from 'react';
import { Link } from 'react-router';

import { type Column } from '@/components/table/data-table';
import { formatDate, formatMoment } from '@/lib/dates';

import { type Status, StatusBadge } from './status';

const STATUS: Column<{ status: Status }> = {
  heading: 'Status',
  cell: ({ status }) => <StatusBadge status={status} />,
};

const link = (to: string, words: ReactNode): ReactNode => (
  <Link to={to} className="link">
    {words}
  </Link>
);

export const PAYMENT_COLUMNS: Column<Payment>[] = [
  {
    heading: 'For',
    cell: ({ id, restaurant, tickets }) =>
      link(`/support/payments/${id}`, restaurant?.name ?? tickets?.title),
  },
  { heading: 'When', cell: ({ paidAt, createdAt }) => formatMoment(paidAt ?? createdAt) },
  {
    heading: 'Receipt',
    minor: true,
    cell: ({ receiptCode }) => receiptCode && formatShortCode(receiptCode),
  },
  STATUS,
  { heading: 'Amount', numeric: true, cell: ({ payable }) => formatPaise(payable) },
];

export const BOOKING_COLUMNS: Column<Booking>[] = [
  {
    heading: 'Restaurant',
    cell: ({ restaurantId, restaurant }) => link(`/restaurants/${restaurantId}`, restaurant.name),
  },
  { heading: 'When', cell: ({ startsAt }) => formatMoment(startsAt) },
  { heading: 'Offer', minor: true, cell: ({ offer }) => offer?.description },
  STATUS,
  { heading: 'Guests', numeric: true, cell: ({ partySize }) => partySize },
];

export const TICKET_COLUMNS: Column<Ticket>[] = [
  {
    heading: 'Event',
    cell: ({ paymentId, event }) => link(`/support/payments/${paymentId}`, event.title),
  },
  { heading: 'Starts', cell: ({ event }) => formatMoment(event.startsAt) },
  { heading: 'Tier', minor: true, cell: ({ tier }) => tier },
  STATUS,
  { heading: 'Let in', numeric: true, cell: ({ admitted, qty }) => `${admitted} of ${qty}` },
];

const LEDGER_WORDS: Record<LedgerLine['kind'], string> = {
  cashback: 'Cashback',
  billRedeem: 'Spent on a bill',
  ticketRedeem: 'Spent on tickets',
  expiry: 'Expired',
  refund: 'Restored by a refund',
};

export const LEDGER_COLUMNS: Column<LedgerLine>[] = [
  {
    heading: 'What',
    cell: ({ kind, amount }) =>
      kind === 'refund' && amount < 0 ? 'Cashback taken back' : LEDGER_WORDS[kind],
  },
  {
    heading: 'For',
    cell: ({ place, refId }) => place && link(`/support/payments/${refId}`, place),
  },
  { heading: 'When', cell: ({ createdAt }) => formatMoment(createdAt) },
  { heading: 'Use by', minor: true, cell: ({ expiresAt }) => expiresAt && formatDate(expiresAt) },
  {
    heading: 'Amount',
    numeric: true,
    cell: ({ amount }) => `${amount > 0 ? '+' : '−'}${formatPaise(Math.abs(amount))}`,
  },
];
