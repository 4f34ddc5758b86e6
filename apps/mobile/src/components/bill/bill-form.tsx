import { promoPercentAt } from '@aaiye/rules/bill';
import { formatPaise } from '@aaiye/rules/format';
import { type DinerBillTerms } from '@aaiye/schemas/bill';
import { type Payment } from '@aaiye/schemas/payment';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useCollectPayment, useOpenBill } from '@/api/payments';
import { PromoToggle } from '@/components/payment/promo-toggle';
import { UnfinishedPayments } from '@/components/payment/unfinished-payments';
import { Button } from '@/components/ui/button';
import { Deferred } from '@/components/ui/deferred';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { ActionBar, Body } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';

import { BillBreakdown } from './bill-breakdown';
import { PartOffers, TableOffers } from './bill-offers';
import { type Draft, previewOf } from './preview';

interface Props {
  restaurant: { id: string; name: string };
  terms: DinerBillTerms;
  preset: Draft;
}

export function BillForm({ restaurant, terms, preset }: Props): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(preset);
  const open = useOpenBill();
  const { reset: forgetRefusal } = open;
  const collect = useCollectPayment();
  const { ready, errors } = previewOf(terms, draft);
  const isPaying = open.isPending || !collect.isIdle;

  const change = (changed: Partial<Draft>): void => {
    if (isPaying) return;
    forgetRefusal();
    setDraft((before) => ({ ...before, ...changed }));
  };
  // The choices ride along, so that trying again after a failure keeps them.
  const show = ({ id }: Payment): void =>
    router.replace({
      pathname: '/payment/[id]',
      params: { id, offerId: draft.offerId ?? '', covered: draft.covered },
    });
  const pay = (): void => {
    if (!ready) return;
    Keyboard.dismiss();
    open.mutate(
      { restaurantId: restaurant.id, ...ready.choices, expectedPayable: ready.bill.payable },
      {
        onSuccess: (payment) =>
          collect.mutate(
            { payment, description: restaurant.name },
            { onSettled: () => show(payment) },
          ),
      },
    );
  };

  return (
    <>
      <Body>
        {!isPaying && <UnfinishedPayments restaurantId={restaurant.id} />}
        <TextField
          large
          label={t('bill.amount')}
          hint={t('bill.amountHint')}
          prefix="₹"
          placeholder="0"
          inputMode="decimal"
          autoFocus={!preset.amount}
          value={draft.amount}
          error={draft.amount ? errors?.amount : undefined}
          onChangeText={(amount) => change({ amount })}
        />
        <PartOffers terms={terms} draft={draft} error={errors?.covered} onChange={change} />
        <PromoToggle
          balance={terms.promoBalance}
          percent={promoPercentAt(terms)}
          value={draft.usePromo}
          onChange={(isOn) => change({ usePromo: isOn })}
        />
        <Deferred>{ready && <BillBreakdown bill={ready.bill} />}</Deferred>
        <TableOffers terms={terms} />
      </Body>
      <ActionBar>
        {open.error?.code === 'amount_changed' ? (
          <Notice isNews tone="action" title={open.error.message} message={t('bill.changedHint')} />
        ) : (
          <ErrorNotice error={open.error} />
        )}
        <Button
          needsNetwork
          label={
            ready
              ? t('payment.payAmount', { amount: formatPaise(ready.bill.payable) })
              : t('payment.pay')
          }
          disabled={!ready}
          busy={isPaying}
          onPress={pay}
        />
      </ActionBar>
    </>
  );
}
