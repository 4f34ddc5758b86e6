import { adminOverviewApi, type OverviewQuery } from '@aaiye/schemas/admin/overview';
import { id } from '@aaiye/schemas/fields';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode } from 'react';

import { useAnswer } from '@/api/queries';
import { NoPeriod, PeriodFilter } from '@/components/report/period-filter';
import { formatPeriod, periodChoice, readPeriod } from '@/components/report/periods';
import { CityFilter } from '@/components/table/city-filter';
import { useList } from '@/components/table/use-list';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/states';

import { Business } from './business';
import { Checklist } from './checklist';

const choices = periodChoice.extend({ cityId: id.optional() });

export default function Overview(): ReactNode {
  const list = useList(choices);
  const period = readPeriod(list.query).data;
  const overview = useAnswer(
    adminOverviewApi.get,
    { query: { ...period, cityId: list.query.cityId } as OverviewQuery },
    { enabled: period !== undefined, placeholderData: keepPreviousData },
  );

  if (overview.data?.firstSteps) {
    return (
      <Page title="Overview">
        <Checklist done={overview.data.firstSteps} />
      </Page>
    );
  }
  const dates = period && (overview.isPlaceholderData ? 'Adding up…' : formatPeriod(period));
  return (
    <Page title="Overview" hint={dates ?? 'No period yet'}>
      <div className="flex flex-wrap gap-3">
        <CityFilter list={list} />
        <PeriodFilter list={list} />
      </div>
      {period ? (
        <QueryView query={overview}>{(data) => <Business {...data} />}</QueryView>
      ) : (
        <NoPeriod />
      )}
    </Page>
  );
}
