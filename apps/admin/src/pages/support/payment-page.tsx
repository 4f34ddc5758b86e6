import { BRAND } from '@aaiye/rules/brand';
import { formatShortCode } from '@aaiye/rules/short-code';
import { type AdminPayment, supportApi } from '@aaiye/schemas/admin/support';
import { Undo2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link, useParams } from 'react-router';

import { useAnswer } from '@/api/queries';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Page, Panel } from '@/components/ui/page';
import { QueryView } from '@/components/ui/states';

import { Amounts } from './amounts';
import { PaymentStory } from './payment-story';
import { RefundDialog } from './refund-dialog';
import { StatusBadge } from './status';

function Parties({ payment }: { payment: AdminPayment }): ReactNode {
  const { userId, payerName, restaurantId, restaurant, tickets, status } = payment;
  return (
    <div className="flex flex-wrap items-center gap-x-2 gap-y-1">
      <StatusBadge status={status} />
      <Link to={`/support/people/${userId}`} className="link">
        {payerName}
      </Link>
      {tickets ? 'for' : 'at'}
      <Link
        to={tickets ? `/events/${tickets.eventId}` : `/restaurants/${restaurantId}`}
        className="link"
      >
        {tickets?.title ?? restaurant?.name}
      </Link>
    </div>
  );
}

function Breakdown({ payment }: { payment: AdminPayment }): ReactNode {
  const { tickets, discountSource, discountPercent, paidAt } = payment;
  const deal = discountSource === 'membership' ? BRAND.membership : 'Offer';
  return (
    <Amounts
      lines={[
        { label: tickets ? `${tickets.qty} × ${tickets.tier}` : 'Bill', paise: payment.billAmount },
        { label: `${deal}, ${discountPercent}% off`, paise: -payment.discount },
        { label: 'Promo credit', paise: -payment.promoUsed },
        { label: paidAt ? 'Paid' : 'Payable', paise: payment.payable, isTotal: true },
        { label: 'Cashback earned', paise: paidAt ? payment.cashback : 0 },
      ]}
    />
  );
}

export default function PaymentPage(): ReactNode {
  const { id = '' } = useParams();
  const query = useAnswer(supportApi.payment, { params: { id } });
  const { data } = query;
  const [isRefunding, setIsRefunding] = useState(false);
  return (
    <Page
      title={data?.receiptCode ? `Receipt ${formatShortCode(data.receiptCode)}` : 'Payment'}
      hint={data && <Parties payment={data} />}
      back={{ to: '/support', label: 'Support' }}
      actions={
        data?.status === 'paid' && (
          <Button look="danger" icon={Undo2} onClick={() => setIsRefunding(true)}>
            Refund
          </Button>
        )
      }
    >
      <QueryView query={query}>
        {(payment) => (
          <>
            {payment.awaitsGateway && (
              <Notice tone="caution" title="The money hasn't gone back yet">
                We keep asking the payment gateway until it does. You don't need to do anything.
              </Notice>
            )}
            <div className="grid gap-4 lg:grid-cols-2">
              <Panel title="Breakdown">
                <Breakdown payment={payment} />
              </Panel>
              <Panel title="What happened">
                <PaymentStory payment={payment} />
              </Panel>
            </div>
            {isRefunding && (
              <RefundDialog payment={payment} onClose={() => setIsRefunding(false)} />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
