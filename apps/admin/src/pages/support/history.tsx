import { supportApi } from '@aaiye/schemas/admin/support';
import { Inbox } from 'lucide-react';
import { type ReactNode } from 'react';
import { z } from 'zod';

import { type Rows, useRows } from '@/api/queries';
import { type Column, DataTable } from '@/components/table/data-table';
import { useList } from '@/components/table/use-list';
import { ViewSwitch } from '@/components/table/view-switch';
import { EmptyState } from '@/components/ui/states';

import {
  BOOKING_COLUMNS,
  LEDGER_COLUMNS,
  PAYMENT_COLUMNS,
  TICKET_COLUMNS,
} from './history-columns';

const choice = z.object({
  show: z.enum(['payments', 'bookings', 'tickets', 'wallet']).default('payments'),
});
type View = z.infer<typeof choice>['show'];

const VIEWS = {
  payments: 'Payments',
  bookings: 'Bookings',
  tickets: 'Tickets',
  wallet: 'Promo credit',
};
const COLUMNS: Record<View, Column<never>[]> = {
  payments: PAYMENT_COLUMNS,
  bookings: BOOKING_COLUMNS,
  tickets: TICKET_COLUMNS,
  wallet: LEDGER_COLUMNS,
};

function HistoryTable({ id, view }: { id: string; view: View }): ReactNode {
  const rows = useRows(supportApi[view], { params: { id }, query: {} }) as Rows<never>;
  return (
    <DataTable
      label={VIEWS[view]}
      columns={COLUMNS[view]}
      rows={rows}
      empty={<EmptyState icon={Inbox} title={`No ${VIEWS[view].toLowerCase()} yet`} />}
    />
  );
}

export function History({ personId }: { personId: string }): ReactNode {
  const list = useList(choice);
  const view = list.query.show;
  return (
    <>
      <ViewSwitch
        label="History"
        views={VIEWS}
        current={view}
        onChoose={(show) => list.set({ show })}
      />
      {/* Keyed, so that one list's rows never stand in for another's while it loads. */}
      <HistoryTable key={personId + view} id={personId} view={view} />
    </>
  );
}
