import { formatPaise } from '@aaiye/rules/format';
import { addDays, type Day, dayOf } from '@aaiye/rules/time';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartnerPayments } from '@/api/payment-history';
import { DateRail } from '@/components/booking/date-rail';
import { Divider } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LimitedText } from '@/components/ui/text-growth';
import { useNow } from '@/store/clock';
import { space } from '@/theme';

import { PaidBillCard } from './paid-bill-card';

const DAYS_SHOWN = 45;

interface Props {
  restaurantId: string;
  /** Left out, it is today. */
  date: Day | undefined;
  onDateChange: (date: Day) => void;
}

export function PaymentsView({ restaurantId, date: chosenDate, onDateChange }: Props): ReactNode {
  const { t } = useTranslation();
  const today = dayOf(useNow());
  const date = chosenDate ?? today;
  const query = usePartnerPayments(restaurantId, date);
  const takings = query.data?.pages[0]?.takings;

  return (
    <>
      <LimitedText>
        <Column gap="md" pad="lg" style={{ paddingTop: space.md, paddingBottom: space.sm }}>
          <DateRail
            dates={Array.from({ length: DAYS_SHOWN }, (_, back) => addDays(today, -back))}
            value={date}
            onChange={onDateChange}
          />
          {takings && (
            <Row gap="md" role="group" aria-label={t('partner.payments.dayOwed')}>
              <Column grow>
                <Text type="small" color="inkSoft">
                  {t('partner.payments.count', { count: takings.count })}
                </Text>
                <Text type="strong">{t('partner.payments.dayOwed')}</Text>
              </Column>
              <Text type="title" color="good">
                {formatPaise(takings.owed)}
              </Text>
            </Row>
          )}
        </Column>
      </LimitedText>
      <Divider />
      <PagedList
        key={`${restaurantId} ${date}`}
        query={query}
        // Keeps the first card clear of the line.
        header={<Column />}
        renderItem={(payment) => <PaidBillCard payment={payment} />}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('partner.payments.none')}
            message={t('partner.payments.noneHint')}
          />
        }
      />
    </>
  );
}
