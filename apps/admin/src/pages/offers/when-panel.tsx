import { type AdminFestival, adminFestivalApi } from '@aaiye/schemas/admin/festival';
import { type NewOffer } from '@aaiye/schemas/admin/offer';
import { MAX_PAGE_SIZE } from '@aaiye/schemas/page';
import { type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useAnswer } from '@/api/queries';
import { DayField } from '@/components/form/date-fields';
import { Fields } from '@/components/form/field';
import { SelectField } from '@/components/form/inputs';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/page';
import { formatDate } from '@/lib/dates';

import { WeekdaysField } from './weekdays-field';

const LATEST = { query: { sort: 'startDate', descending: true, limit: MAX_PAGE_SIZE } } as const;

function obstacleIn(
  festival: AdminFestival,
  { validFrom, validTo }: Partial<NewOffer>,
): string | undefined {
  if (festival.archived) return `${festival.name} is archived.`;
  const misses =
    (validFrom && validFrom > festival.endDate) || (validTo && validTo < festival.startDate);
  return misses ? `Its dates are outside those of ${festival.name}.` : undefined;
}

export function WhenPanel(): ReactNode {
  const { setValue } = useFormContext<NewOffer>();
  const offer = useWatch<NewOffer>();
  const id = offer.festivalId ?? '';
  const latest = useAnswer(adminFestivalApi.list, LATEST);
  const { data: festival } = useAnswer(
    adminFestivalApi.get,
    { params: { id } },
    { enabled: Boolean(id) },
  );
  // The offer's own festival stays a choice, even once it is archived.
  const names = new Map(latest.data?.items.map((each) => [each.id, each.name]));
  if (festival) names.set(festival.id, festival.name);
  const obstacle = festival && obstacleIn(festival, offer);

  const copyDates = ({ startDate, endDate }: AdminFestival): void => {
    const asTyped = { shouldDirty: true, shouldValidate: true };
    setValue('validFrom', startDate, asTyped);
    setValue('validTo', endDate, asTyped);
  };

  return (
    <Panel title="When it runs">
      <Fields>
        <SelectField
          name="festivalId"
          label="Festival"
          placeholder="Not part of a festival"
          options={[...names].map(([value, label]) => ({ value, label }))}
          hint={
            festival &&
            `Its offers count only from ${formatDate(festival.startDate)} to ${formatDate(festival.endDate)}.`
          }
        />
        <div className="sm:pt-6">
          {festival && (
            <Button look="tinted" onClick={() => copyDates(festival)}>
              Use the festival’s dates
            </Button>
          )}
        </div>
        <DayField name="validFrom" label="First day" />
        <DayField name="validTo" label="Last day" />
        <WeekdaysField name="days" label="Only on these days" />
      </Fields>
      <ErrorNotice error={latest.error} />
      {obstacle && (
        <Notice tone="caution" title="This offer won’t run">
          {obstacle}
        </Notice>
      )}
    </Panel>
  );
}
