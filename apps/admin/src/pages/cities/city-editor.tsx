import { type AdminCity, adminCityApi, type NewCity, newCity } from '@aaiye/schemas/admin/city';
import { type ReactNode } from 'react';

import { call } from '@/api/client';
import { Fields } from '@/components/form/field';
import { TextField } from '@/components/form/inputs';
import { type RecordKind } from '@/components/form/record-form';
import { RecordPage } from '@/components/form/record-page';
import { PositionField } from '@/components/form/typed-fields';
import { Panel } from '@/components/ui/page';

const CITY: RecordKind<AdminCity, NewCity> = {
  noun: 'city',
  list: { to: '/cities', label: 'Cities' },
  shape: newCity,
  blank: () => ({ name: '', lat: null, lng: null }),
  titleOf: ({ name }) => name,
  load: (id) => call(adminCityApi.get, { params: { id } }),
  create: (body) => call(adminCityApi.create, { body }),
  update: (id, body) => call(adminCityApi.update, { params: { id }, body }),
  archiving: {
    isArchived: ({ active }) => !active,
    changeTo: (archived) => ({ active: !archived }),
    effect: "Diners can't pick it. Its restaurants and their bookings are kept.",
  },
};

export default function CityEditor(): ReactNode {
  return (
    <RecordPage kind={CITY}>
      {() => (
        <Panel title="Details">
          <Fields>
            <TextField name="name" label="Name" />
            <PositionField
              label="Centre"
              hint="Paste it from a maps app. Diners with location off search from here."
            />
          </Fields>
        </Panel>
      )}
    </RecordPage>
  );
}
