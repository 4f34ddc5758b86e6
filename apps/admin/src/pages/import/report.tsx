import { formatCount } from '@aaiye/rules/format';
import { adminImportApi, type ImportReport, type Upload } from '@aaiye/schemas/admin/import';
import { useMutation } from '@tanstack/react-query';
import clsx from 'clsx';
import { Download } from 'lucide-react';
import { type ReactNode } from 'react';

import { download } from '@/api/download';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/page';
import { counted } from '@/lib/counted';

import { FindingRows } from './findings';
import { ReportCities } from './report-cities';

const TOTALS = [
  { key: 'listed', label: 'Listed', hint: 'Shown to diners', colour: 'text-good' },
  { key: 'drafts', label: 'Drafts', hint: 'Hidden, with no position', colour: 'text-caution' },
  { key: 'unchanged', label: 'Unchanged', hint: 'Here already', colour: 'text-ink' },
  { key: 'refused', label: 'Refused', hint: 'Left out', colour: 'text-bad' },
] as const;

/** What an import will do, or has done. */
export function Report({
  upload: { id, fileName, status },
  report,
}: {
  upload: Upload;
  report: ImportReport;
}): ReactNode {
  const name = `${fileName.replace(/( to mend)?\.\w+$/, '')} to mend.csv`;
  const save = useMutation({
    mutationFn: () => download(adminImportApi.toMend, { params: { id } }, name),
  });
  const hasRowsToMend = report.rowsToMend > 0;
  return (
    <>
      <dl className="grid grid-cols-2 gap-3 lg:grid-cols-4">
        {TOTALS.map(({ key, label, hint, colour }) => (
          <div key={key} className="rounded-card bg-panel border px-5 py-4">
            <dt className="text-sm font-semibold">{label}</dt>
            <dd
              className={clsx(
                'font-rounded my-1 text-3xl font-bold',
                report.counts[key] ? colour : 'text-ink-soft',
              )}
            >
              {formatCount(report.counts[key])}
            </dd>
            <dd className="text-ink-soft text-[13px]">{hint}</dd>
          </div>
        ))}
      </dl>
      <Panel
        title="Every row"
        hint={
          hasRowsToMend && 'Mend the download in a spreadsheet, and import it like any other file.'
        }
        actions={
          hasRowsToMend && (
            <Button
              look="tinted"
              icon={Download}
              busy={save.isPending}
              onClick={() => save.mutate()}
            >
              Download {counted(report.rowsToMend, 'row')} to mend
            </Button>
          )
        }
      >
        <ErrorNotice error={save.error} />
        <div>
          {report.findings.map((finding) => (
            <FindingRows key={finding.kind + finding.reason} {...finding} />
          ))}
          {!report.counts.rows && 'There are no rows under the header.'}
        </div>
      </Panel>
      <ReportCities report={report} isDone={status === 'done'} />
    </>
  );
}
