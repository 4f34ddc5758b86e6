import { type Slot } from '@aaiye/schemas/slot';
import { type UseQueryResult } from '@tanstack/react-query';
import { type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';

import { TimesSkeleton } from './skeletons';
import { SlotGrid } from './slot-grid';

interface Props extends ComponentProps<typeof SlotGrid> {
  /** Where `slots` come from. */
  query: UseQueryResult<Slot[]>;
  isDateClosed?: boolean;
}

/** A day's slots in every state: loading, failed, none, or a grid to choose from. */
export function SlotPicker({ query, isDateClosed, ...grid }: Props): ReactNode {
  const { t } = useTranslation();
  const whyNone = isDateClosed ? 'closed.date' : 'booking.form.noSlots';
  return (
    <QueryView isPart query={query} skeleton={<TimesSkeleton count={12} />}>
      {() =>
        grid.slots.length > 0 ? (
          <SlotGrid {...grid} />
        ) : (
          <Notice icon="moon" title={t(whyNone)} message={t(`${whyNone}Hint`)} />
        )
      }
    </QueryView>
  );
}
