import {
  type AdminOffer,
  adminOfferApi,
  type NewOffer,
  newOffer,
} from '@aaiye/schemas/admin/offer';
import { type ReactNode } from 'react';
import { type FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { call } from '@/api/client';
import { type RecordKind } from '@/components/form/record-form';
import { RecordPage } from '@/components/form/record-page';
import { today } from '@/lib/dates';

import { DealPanel } from './deal-panel';
import { headlineOf } from './offer-words';
import { WhenPanel } from './when-panel';

/** What was typed for another type stays in the form, in case it is chosen again, but isn't saved. */
function withoutHiddenFields(offer: FieldValues): FieldValues {
  const percent = offer.type === 'freeDish' ? null : offer.percent;
  return { ...offer, percent, requiresInAppPay: percent !== null && offer.requiresInAppPay };
}

const OFFER: RecordKind<AdminOffer, NewOffer> = {
  noun: 'offer',
  list: { to: '/offers', label: 'Offers' },
  shape: z.preprocess(withoutHiddenFields, newOffer),
  blank() {
    const scope = new URLSearchParams(location.search);
    return {
      restaurantId: scope.get('restaurantId'),
      type: 'percentBill',
      percent: null,
      description: '',
      requiresInAppPay: false,
      festivalId: scope.get('festivalId'),
      validFrom: today(),
      validTo: '',
      days: [],
    };
  },
  titleOf: headlineOf,
  load: (id) => call(adminOfferApi.get, { params: { id } }),
  create: (body) => call(adminOfferApi.create, { body }),
  update: (id, body) => call(adminOfferApi.update, { params: { id }, body }),
  archiving: {
    isArchived: ({ archived }) => archived,
    changeTo: (archived) => ({ archived }),
    effect: "Diners can't see or choose it. Bookings that already have it keep it.",
  },
};

export default function OfferEditor(): ReactNode {
  return (
    <RecordPage kind={OFFER}>
      {() => (
        <>
          <DealPanel />
          <WhenPanel />
        </>
      )}
    </RecordPage>
  );
}
