import { formatPaise } from '@aaiye/rules/format';
import { type AdminPayment } from '@aaiye/schemas/admin/support';
import { type ReactNode } from 'react';

import { formatMoment } from '@/lib/dates';

const FAILURES = {
  declined: 'Declined at the gateway',
  cancelled: 'Cancelled before it was paid',
  abandoned: 'Not paid in time',
};

function stepsOf(payment: AdminPayment): { title: string; at?: string; note?: string | null }[] {
  const { createdAt, paidAt, failure, refundedAt, refundReason, payable, promoUsed } = payment;
  return [
    { title: 'Started', at: createdAt },
    paidAt && { title: payable ? `Paid ${formatPaise(payable)}` : 'Issued free', at: paidAt },
    failure && {
      title: FAILURES[failure],
      note: promoUsed ? `${formatPaise(promoUsed)} of promo credit was released.` : null,
    },
    refundedAt && {
      title: 'Refunded',
      at: refundedAt,
      note: failure ? 'The money came after the payment had closed.' : refundReason,
    },
  ].flatMap((step) => step || []);
}

export function PaymentStory({ payment }: { payment: AdminPayment }): ReactNode {
  return (
    <ol>
      {stepsOf(payment).map(({ title, at, note }) => (
        <li key={title} className="group relative pb-4 pl-7 last:pb-0">
          <span className="bg-line absolute top-3 left-[5px] h-full w-0.5 group-last:hidden" />
          <span className="bg-outline group-last:bg-action absolute top-1.5 left-0 size-3 rounded-full" />
          <p className="font-semibold">{title}</p>
          {at && <p className="text-ink-soft text-sm">{formatMoment(at)}</p>}
          {note && <p className="wrap-anywhere">{note}</p>}
        </li>
      ))}
    </ol>
  );
}
