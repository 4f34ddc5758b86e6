import { formatPaise } from '@aaiye/rules/format';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNeedsSignIn } from '@/api/account';
import { usePlanOffer, useStoreErrand } from '@/api/membership';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ActionBar } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes } from '@/theme';

function Price(): ReactNode {
  const { t } = useTranslation();
  const { data: plan, isFetching, refetch } = usePlanOffer();
  if (!plan && isFetching) return <RowsSkeleton rows={1} height={sizes.target} />;
  if (!plan)
    return (
      <Notice title={t('membership.noPrice')}>
        <Button
          compact
          needsNetwork
          look="tinted"
          label={t('common.retry')}
          onPress={() => refetch()}
        />
      </Notice>
    );
  return (
    <Column>
      <Text type="heading" centered>
        {t('membership.price', { count: plan.months, price: formatPaise(plan.price) })}
      </Text>
      <Text type="small" color="inkSoft" centered>
        {t('membership.priceHint')}
      </Text>
    </Column>
  );
}

export function SubscribeBar(): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'membership' });
  const needsSignIn = useNeedsSignIn();
  const { data: plan } = usePlanOffer();
  const { mutate, variables: errand, isPending, error, data: hasProof } = useStoreErrand();
  const running = isPending ? errand : undefined;
  return (
    <ActionBar>
      {error && (
        <Notice
          tone="bad"
          icon="alert-circle"
          title={error.message}
          message={error.status ? undefined : t('ifCharged')}
        />
      )}
      {errand === 'restore' && hasProof === false && <Notice title={t('noPurchase')} />}
      <Price />
      {needsSignIn ? (
        <Button look="gold" label={t('signIn')} onPress={() => router.push('/sign-in')} />
      ) : (
        <Column>
          <Button
            needsNetwork
            look="gold"
            label={t('subscribe')}
            busy={running === 'subscribe'}
            disabled={!plan || running === 'restore'}
            onPress={() => mutate('subscribe')}
          />
          <Button
            compact
            needsNetwork
            look="link"
            label={t('restore')}
            busy={running === 'restore'}
            disabled={running === 'subscribe'}
            onPress={() => mutate('restore')}
          />
        </Column>
      )}
    </ActionBar>
  );
}
