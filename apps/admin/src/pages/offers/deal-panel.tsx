import { type NewOffer } from '@aaiye/schemas/admin/offer';
import { adminRestaurantApi } from '@aaiye/schemas/admin/restaurant';
import { type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useAnswer } from '@/api/queries';
import { Fields } from '@/components/form/field';
import { CheckField, SelectField, TextField } from '@/components/form/inputs';
import { RestaurantField } from '@/components/form/restaurant-picker';
import { NumberField } from '@/components/form/typed-fields';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/page';

import { OFFER_TYPES } from './offer-words';

const TYPES = Object.entries(OFFER_TYPES).map(([value, label]) => ({ value, label }));
const CHOSEN = 'The diner chooses it when booking or paying.';
const HOW_GIVEN: Record<NewOffer['type'], string> = {
  percentBill: 'It applies by itself, to the whole bill.',
  percentFood: CHOSEN,
  percentDrinks: CHOSEN,
  buffet: 'Without a percent, it is given at the table.',
  freeDish: 'It is given at the table, and changes no amount.',
};

function PaymentWarning({ restaurantId }: { restaurantId: string }): ReactNode {
  const { data: restaurant } = useAnswer(adminRestaurantApi.get, { params: { id: restaurantId } });
  if (!restaurant || restaurant.paysInApp) return null;
  return (
    <Notice tone="caution" title={`${restaurant.name} takes no payments in the app`}>
      Nobody can use this offer until you turn them on for the restaurant, or untick the box above.
    </Notice>
  );
}

export function DealPanel(): ReactNode {
  const { type = 'percentBill', percent, restaurantId, requiresInAppPay } = useWatch<NewOffer>();
  const isGivenAtTable = type === 'freeDish' || (type === 'buffet' && percent === null);
  return (
    <Panel title="The deal">
      <Fields>
        <div className="col-span-full">
          <RestaurantField name="restaurantId" label="Restaurant" />
        </div>
        <SelectField name="type" label="Type" options={TYPES} hint={HOW_GIVEN[type]} />
        {type !== 'freeDish' && (
          <NumberField
            name="percent"
            label={type === 'buffet' ? 'Percent off (optional)' : 'Percent off'}
            hint="From 1 to 50."
          />
        )}
        <TextField
          name="description"
          label="Description"
          hint="Diners and staff read it. Say what is included, and any conditions."
          wide
        />
      </Fields>
      {!isGivenAtTable && (
        <>
          <CheckField name="requiresInAppPay" label="Only when the bill is paid in the app" />
          {requiresInAppPay && restaurantId && <PaymentWarning restaurantId={restaurantId} />}
        </>
      )}
    </Panel>
  );
}
