import { SLOT_GAPS } from '@aaiye/rules/slot-plan';
import {
  adminScheduleApi,
  type RestaurantChoice,
  restaurantChoice,
  type ScheduleChange,
} from '@aaiye/schemas/admin/schedule';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Navigate, useLocation, useNavigate } from 'react-router';
import { toast } from 'sonner';

import { useCityOptions } from '@/api/cities';
import { call } from '@/api/client';
import { type FieldProps, Fields } from '@/components/form/field';
import { Form } from '@/components/form/form';
import { CheckField, SelectField } from '@/components/form/inputs';
import { LeaveGuard } from '@/components/form/leave-guard';
import { asLastSeen } from '@/components/table/use-list';
import { Button, ButtonLink } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { counted } from '@/lib/counted';

import { BLANK_DRAFT, bulkDraft } from './bulk-draft';
import { HoursEditor } from './hours-editor';
import { useImpactDialog } from './impact-dialog';
import { CapacityField } from './slots-panel';
import { STATUSES } from './statuses';

const GAPS = SLOT_GAPS.map((minutes) => ({ value: String(minutes), label: `${minutes} minutes` }));
/** A whole import's restaurants take longer than any other call. */
const PATIENTLY = { timeout: 300_000 };

function describe(choice: RestaurantChoice, cities: { value: string; label: string }[]): string {
  if ('ids' in choice)
    return `For the ${counted(choice.ids.length, 'restaurant')} that you ticked.`;
  const { q, cityId, status } = choice.filter;
  const city = cities.find(({ value }) => value === cityId)?.label;
  const terms = [cityId ? city : 'All cities', status && STATUSES[status].label, q && `“${q}”`];
  return `For every restaurant that matches: ${terms.filter(Boolean).join(' · ')}.`;
}

function Part({ children, ...tick }: FieldProps & { children: ReactNode }): ReactNode {
  const isTicked = useWatch({ name: tick.name });
  return (
    <div className="rounded-card bg-panel flex flex-col gap-4 border p-5">
      <CheckField {...tick} />
      {isTicked && children}
    </div>
  );
}

export default function BulkSchedules(): ReactNode {
  const navigate = useNavigate();
  const { data: restaurants } = restaurantChoice.safeParse(useLocation().state);
  const cities = useCityOptions();
  const { dialog, ask } = useImpactDialog();
  const form = useForm({ resolver: zodResolver(bulkDraft), defaultValues: BLANK_DRAFT });
  const hasParts = useWatch({
    control: form.control,
    name: ['setsHours', 'setsSlots', 'setsCapacity'],
  }).some(Boolean);
  const back = { to: asLastSeen('/restaurants'), label: 'Restaurants' };
  if (!restaurants) return <Navigate to={back.to} replace />;

  const review = async (change: ScheduleChange): Promise<void> => {
    const body = { ...change, restaurants };
    const impact = await call(adminScheduleApi.preview, { body }, PATIENTLY);
    if (!(await ask(impact))) return;
    await call(
      adminScheduleApi.save,
      { body: { ...body, expectedCount: impact.restaurants } },
      PATIENTLY,
    );
    toast.success(`Changed ${counted(impact.restaurants, 'restaurant')}`);
    await navigate(back.to, { state: { saved: true } });
  };

  return (
    <Page
      title="Set hours and slots"
      hint={`${describe(restaurants, cities)} Only the parts that you tick are changed.`}
      back={back}
    >
      <Form form={form} onSubmit={review}>
        <Part
          name="setsHours"
          label="Opening hours"
          hint="The same week for all, in place of their own."
        >
          <HoursEditor />
        </Part>
        <Part
          name="setsSlots"
          label="Booking slots"
          hint="Made afresh, to fill the hours of each restaurant."
        >
          <Fields>
            <SelectField name="gap" label="A slot every" options={GAPS} />
          </Fields>
        </Part>
        <Part name="setsCapacity" label="Capacity" hint="The same number of guests for all.">
          <CapacityField />
        </Part>
        <ErrorNotice error={form.formState.errors.root} />
        <div className="flex justify-end gap-2">
          <ButtonLink to={back.to}>Cancel</ButtonLink>
          <Button
            type="submit"
            look="primary"
            disabled={!hasParts}
            busy={form.formState.isSubmitting}
          >
            Review changes
          </Button>
        </div>
        <LeaveGuard hasChanges={hasParts} />
      </Form>
      {dialog}
    </Page>
  );
}
