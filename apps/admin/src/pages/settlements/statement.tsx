import { formatCount, formatPaise } from '@aaiye/rules/format';
import { type Period } from '@aaiye/schemas/admin/period';
import { adminStatementApi } from '@aaiye/schemas/admin/statement';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { type ReactNode } from 'react';

import { download } from '@/api/download';
import { useAnswer } from '@/api/queries';
import { NoPeriod } from '@/components/report/period-filter';
import { formatPeriod, type PeriodChoice, readPeriod } from '@/components/report/periods';
import { Total, Totals } from '@/components/report/total';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/states';
import { today } from '@/lib/dates';

import { StatementLines } from './statement-lines';

const bills = (count: number): string => `${formatCount(count)} ${count === 1 ? 'bill' : 'bills'}`;

export function Statement({
  restaurantId,
  choice,
}: {
  restaurantId: string;
  choice: PeriodChoice;
}): ReactNode {
  const period = readPeriod(choice).data;
  const input = { params: { id: restaurantId }, query: period as Period };
  const statement = useAnswer(adminStatementApi.get, input, { enabled: period !== undefined });
  const save = useMutation({
    mutationFn: (filename: string) => download(adminStatementApi.csv, input, filename),
  });

  if (!period) return <NoPeriod />;
  return (
    <QueryView query={statement}>
      {({ restaurant: { name, locality, city }, payments, earned, refunds, refunded, owed }) => (
        <>
          <div className="flex flex-wrap items-center gap-3 border-t pt-5">
            <div className="min-w-0 flex-1 basis-64">
              <h2 className="font-rounded text-xl font-bold tracking-tight wrap-anywhere">
                {name}
              </h2>
              <p className="text-ink-soft">{[locality, city].filter(Boolean).join(', ')}</p>
              <p className="text-ink-soft">
                {formatPeriod(period)}
                {period.to >= today() && ', so far'}
              </p>
            </div>
            <Button
              look="primary"
              icon={Download}
              busy={save.isPending}
              onClick={() => save.mutate(`${name} ${period.from} to ${period.to}.csv`)}
            >
              Download CSV
            </Button>
          </div>
          <ErrorNotice error={save.error} />
          <Totals>
            <Total label="Earned" value={formatPaise(earned)} hint={`${bills(payments)} paid`} />
            <Total
              label="Refunded"
              value={formatPaise(refunded)}
              hint={`${bills(refunds)} refunded`}
            />
            <Total
              main
              label="Owed to the restaurant"
              value={formatPaise(owed)}
              hint={
                owed < 0
                  ? 'Refunds came to more than it earned'
                  : 'With the promo credit, which we fund'
              }
            />
          </Totals>
          <StatementLines {...input} />
        </>
      )}
    </QueryView>
  );
}
