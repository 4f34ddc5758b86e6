import { formatPaise } from '@aaiye/rules/format';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Beside } from '@/components/ui/beside';
import { Card, Divider } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

interface Line {
  label: string;
  amount: number;
}

interface Props {
  price: Line;
  discount?: Line & { reason?: string };
  promoUsed: number;
  payable: number;
  isPaid?: boolean;
  children?: ReactNode;
}

function TotalsLine({ label, amount }: Line): ReactNode {
  return (
    <Beside
      gap="xs"
      accessible
      aside={
        <Text type="strong" color={amount < 0 ? 'good' : 'ink'}>
          {formatPaise(amount)}
        </Text>
      }
    >
      <Text color="inkSoft">{label}</Text>
    </Beside>
  );
}

/** A price, what comes off it, and what is left to pay. */
export function Totals({
  price,
  discount,
  promoUsed,
  payable,
  isPaid,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Column role="group" aria-label={t('payment.totals.label')} gap="md">
        <TotalsLine {...price} />
        {discount && (
          <Column gap="xxs">
            <TotalsLine label={discount.label} amount={-discount.amount} />
            {discount.reason && (
              <Text type="small" color="inkSoft">
                {discount.reason}
              </Text>
            )}
          </Column>
        )}
        {promoUsed > 0 && <TotalsLine label={t('payment.totals.promo')} amount={-promoUsed} />}
        <Divider />
        <Beside accessible gap="xs" aside={<Text type="heading">{formatPaise(payable)}</Text>}>
          <Text type="lead">{t(isPaid ? 'payment.totals.paid' : 'payment.totals.payable')}</Text>
        </Beside>
      </Column>
      {children}
    </Card>
  );
}
