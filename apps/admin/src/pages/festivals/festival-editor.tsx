import {
  type AdminFestival,
  adminFestivalApi,
  type NewFestival,
  newFestival,
} from '@aaiye/schemas/admin/festival';
import { BadgePercent } from 'lucide-react';
import { type ReactNode } from 'react';

import { call } from '@/api/client';
import { DayField } from '@/components/form/date-fields';
import { Fields } from '@/components/form/field';
import { TextField } from '@/components/form/inputs';
import { PictureField } from '@/components/form/picture-field';
import { type RecordKind } from '@/components/form/record-form';
import { RecordPage } from '@/components/form/record-page';
import { ButtonLink } from '@/components/ui/button';
import { Panel } from '@/components/ui/page';

const FESTIVAL: RecordKind<AdminFestival, NewFestival> = {
  noun: 'festival',
  list: { to: '/festivals', label: 'Festivals' },
  shape: newFestival,
  blank: () => ({ name: '', startDate: '', endDate: '', bannerImage: null }),
  titleOf: ({ name }) => name,
  load: (id) => call(adminFestivalApi.get, { params: { id } }),
  create: (body) => call(adminFestivalApi.create, { body }),
  update: (id, body) => call(adminFestivalApi.update, { params: { id }, body }),
  archiving: {
    isArchived: ({ archived }) => archived,
    changeTo: (archived) => ({ archived }),
    effect: "Diners can't see its banner, and none of its offers runs.",
  },
};

export default function FestivalEditor(): ReactNode {
  return (
    <RecordPage
      kind={FESTIVAL}
      actions={({ id }) => (
        <ButtonLink to={`/offers?festivalId=${id}`} look="tinted" icon={BadgePercent}>
          Its offers
        </ButtonLink>
      )}
    >
      {() => (
        <Panel title="Details" hint="Its offers count only between these two days, both included.">
          <Fields>
            <TextField name="name" label="Name" wide />
            <DayField name="startDate" label="First day" />
            <DayField name="endDate" label="Last day" />
          </Fields>
          <PictureField name="bannerImage" label="Banner" />
        </Panel>
      )}
    </RecordPage>
  );
}
