import { formatPaise } from '@aaiye/rules/format';
import { MAX_TICKETS_PER_ORDER, priceTickets, TICKET_PROMO_PERCENT } from '@aaiye/rules/tickets';
import { type Tier } from '@aaiye/schemas/event';
import { type Payment } from '@aaiye/schemas/payment';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNeedsSignIn } from '@/api/account';
import { useFeatures } from '@/api/features';
import { useOrderTickets } from '@/api/tickets';
import { useWallet } from '@/api/wallet';
import { PromoToggle } from '@/components/payment/promo-toggle';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';

export interface OrderPreset {
  tier?: string;
  qty: number;
  usePromo: boolean;
}

interface Props {
  eventId: string;
  tier: Tier;
  preset: OrderPreset;
}

/** Free tickets are issued at once. Others wait on their payment, with the seats held. */
function showOrder({ id, tickets }: Payment): void {
  router.push(tickets?.ticketId ? `/ticket/${tickets.ticketId}` : `/payment/${id}`);
}

export function OrderForm({ eventId, tier, preset }: Props): ReactNode {
  const { t } = useTranslation();
  const { paymentsOff } = useFeatures();
  const needsSignIn = useNeedsSignIn();
  const balance = useWallet().data?.pages[0]?.balance ?? 0;
  const order = useOrderTickets();
  const [wanted, setWanted] = useState(preset.qty);
  const [isPromoOn, setIsPromoOn] = useState(preset.usePromo);

  const most = Math.min(MAX_TICKETS_PER_ORDER, tier.seatsLeft);
  const qty = Math.min(wanted, most);
  const { payable } = priceTickets(tier.price, qty, isPromoOn ? balance : 0);
  const isFree = tier.price === 0;
  const obstacle =
    (most === 0 && t('event.closed.soldOut')) || (!isFree && paymentsOff && t('event.paymentsOff'));
  const offer = isFree
    ? t('event.getFree', { count: qty })
    : t('event.buy', { amount: formatPaise(payable) });

  const submit = (): void => {
    if (needsSignIn) return router.push('/sign-in');
    order.mutate(
      { eventId, tier: tier.name, qty, usePromo: isPromoOn, expectedPayable: payable },
      { onSuccess: showOrder },
    );
  };

  return (
    <>
      {order.variables?.tier === tier.name && <ErrorNotice error={order.error} />}
      {!obstacle && !isFree && balance > 0 && (
        <PromoToggle
          balance={balance}
          percent={TICKET_PROMO_PERCENT}
          value={isPromoOn}
          onChange={setIsPromoOn}
        />
      )}
      <Text type="smallStrong" centered numberOfLines={1}>
        {t('event.chosenTier', { name: tier.name })}
      </Text>
      <Row gap="sm">
        {!obstacle && (
          <Stepper label={t('event.tickets')} value={qty} max={most} onChange={setWanted} />
        )}
        <Button
          grow
          needsNetwork={!obstacle}
          label={obstacle || (needsSignIn ? t('event.signIn') : offer)}
          disabled={Boolean(obstacle)}
          busy={order.isPending}
          onPress={submit}
        />
      </Row>
    </>
  );
}
