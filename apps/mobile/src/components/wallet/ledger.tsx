import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatures } from '@/api/features';
import { useWallet } from '@/api/wallet';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Section } from '@/components/ui/section';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { sizes } from '@/theme';

import { BalanceCard } from './balance-card';
import { CreditRules } from './credit-rules';
import { LedgerRow } from './ledger-row';

export function Ledger(): ReactNode {
  const { t } = useTranslation();
  const query = useWallet();
  const { payments } = useFeatures();
  const newest = query.data?.pages[0];
  return (
    <PagedList
      query={query}
      renderItem={(line) => <LedgerRow line={line} />}
      header={
        newest && (
          <Column gap="xl">
            <BalanceCard summary={newest} />
            {payments && <CreditRules />}
            {newest.items.length > 0 && <Section title={t('wallet.activity')} />}
          </Column>
        )
      }
      skeleton={<ListSkeleton lead={2 * sizes.thumb} />}
      empty={
        <EmptyState
          icon="wallet-outline"
          title={t('wallet.none')}
          message={t('wallet.noneHint')}
          action={
            payments ? { label: t('bill.title'), onPress: () => router.push('/pay') } : undefined
          }
        />
      }
    />
  );
}
