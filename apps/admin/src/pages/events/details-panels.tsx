import { BRAND } from '@aaiye/rules/brand';
import { dayOf } from '@aaiye/rules/time';
import { type NewEvent } from '@aaiye/schemas/admin/event';
import { type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useCityOptions } from '@/api/cities';
import { MomentField } from '@/components/form/date-fields';
import { Fields } from '@/components/form/field';
import { CheckField, SelectField, TextField } from '@/components/form/inputs';
import { PictureField } from '@/components/form/picture-field';
import { PositionField } from '@/components/form/typed-fields';
import { Panel } from '@/components/ui/page';
import { today } from '@/lib/dates';

import { CATEGORIES } from './categories';

const CATEGORY_OPTIONS = Object.entries(CATEGORIES).map(([value, label]) => ({ value, label }));

export function DetailsPanel(): ReactNode {
  return (
    <Panel title="Details">
      <Fields>
        <TextField name="title" label="Title" wide />
        <SelectField
          name="category"
          label="Category"
          placeholder="Choose a category"
          options={CATEGORY_OPTIONS}
        />
        <SelectField
          name="cityId"
          label="City"
          placeholder="Choose a city"
          options={useCityOptions()}
        />
        <TextField name="description" label="Description" multiline wide />
      </Fields>
      <PictureField name="picture" label="Picture" />
      <div className="grid gap-x-4 gap-y-1 lg:grid-cols-3">
        <CheckField name="hosted" label={BRAND.ownEvents} hint="One of our own events." />
        <CheckField name="trending" label="Trending" hint="Also listed under Trending." />
        <CheckField
          name="memberOnly"
          label="Members only"
          hint={`Only ${BRAND.membership} members see it.`}
        />
      </div>
    </Panel>
  );
}

export function PlacePanel({ hasHolders }: { hasHolders?: boolean }): ReactNode {
  const startsAt = useWatch<NewEvent, 'startsAt'>({ name: 'startsAt' });
  const hasPassed = startsAt && dayOf(new Date(startsAt)) < today();
  return (
    <Panel
      title="When and where"
      hint={hasHolders && 'Ticket holders are told if you change the time or the venue.'}
    >
      <Fields>
        <MomentField
          name="startsAt"
          label="Starts"
          hint={hasPassed ? 'That day has passed, so no tickets are on sale.' : 'Sales close then.'}
        />
        <div className="sm:pt-5">
          <CheckField name="onlineOnly" label="Online only" hint="People join by a link." />
        </div>
        <TextField name="venue" label="Venue" hint="Its name and address." nullable />
        <PositionField
          label="Position (optional)"
          hint="Without one, Directions searches for the venue."
        />
        <TextField
          name="joinUrl"
          label="Joining link"
          type="url"
          placeholder="https://"
          hint="For an online event. Only ticket holders are given it."
          nullable
          wide
        />
      </Fields>
    </Panel>
  );
}
