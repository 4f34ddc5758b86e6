import { BRAND } from '@aaiye/rules/brand';
import { type AdminRestaurant } from '@aaiye/schemas/admin/restaurant';
import { BookOpen } from 'lucide-react';
import { type ReactNode } from 'react';

import { useCityOptions } from '@/api/cities';
import { Fields } from '@/components/form/field';
import { CheckField, SelectField, TextField } from '@/components/form/inputs';
import { NumberField, PositionField, RupeesField } from '@/components/form/typed-fields';
import { ButtonLink } from '@/components/ui/button';
import { Panel } from '@/components/ui/page';

import { CuisinesField } from './cuisines-field';

export function DetailsPanel(): ReactNode {
  return (
    <Panel title="Details">
      <Fields>
        <TextField name="name" label="Name" />
        <SelectField
          name="cityId"
          label="City"
          placeholder="Choose a city"
          options={useCityOptions()}
        />
        <CuisinesField />
        <RupeesField
          name="costForTwo"
          label="Cost for two"
          unit="rupees"
          hint="Leave it empty if you don't know."
        />
        <TextField name="address" label="Address" wide />
        <TextField name="locality" label="Locality" hint="The neighbourhood, as diners know it." />
        <PositionField
          label="Position"
          hint="Paste it from a maps app. Without one this is a draft, hidden from diners."
        />
      </Fields>
    </Panel>
  );
}

export function FoodPanel({ saved }: { saved?: AdminRestaurant }): ReactNode {
  const menuHint = saved?.dishCount
    ? `Dishes on the menu: ${saved.dishCount}.`
    : 'It has no menu yet.';
  return (
    <Panel
      title="Menu and diets"
      hint={saved ? menuHint : 'Its menu can be entered once it is added.'}
      actions={
        saved && (
          <ButtonLink look="tinted" icon={BookOpen} to={`/restaurants/${saved.id}/menu`}>
            Edit the menu
          </ButtonLink>
        )
      }
    >
      <Fields>
        <CheckField name="pureVeg" label="Pure veg" hint="Serves no meat, fish or egg." />
        <CheckField
          name="jain"
          label="Jain food"
          hint="Will cook with no onion, garlic or roots."
        />
        <CheckField name="halal" label="Halal" hint="All its meat is halal." />
      </Fields>
    </Panel>
  );
}

export function DealsPanel(): ReactNode {
  return (
    <Panel title="Payments and membership">
      <Fields>
        <CheckField
          name="paysInApp"
          label="Pays in app"
          hint="Diners can pay their bill in the app."
        />
        <CheckField
          name="supersaver"
          label="Supersaver"
          hint="Promo credit covers more of the bill."
        />
        <CheckField
          name="memberPartner"
          label="Member partner"
          hint={`${BRAND.membership} members get their discount.`}
        />
        <CheckField
          name="fiveStarBuffet"
          label="Five-star buffet"
          hint="Members get 1+1 on the buffet."
        />
        <NumberField
          name="cashbackPercent"
          label="Cashback percent"
          placeholder="0"
          hint="Up to 20. Given as promo credit on bills paid in the app."
        />
      </Fields>
    </Panel>
  );
}
