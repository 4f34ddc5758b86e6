import { adminImportApi, type ImportReport, type Upload } from '@aaiye/schemas/admin/import';
import { type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { counted } from '@/lib/counted';

import { ActionBar } from './action-bar';
import { Report } from './report';
import { useStep } from './use-upload';

interface Props {
  upload: Upload;
  report: ImportReport;
  onBack: () => void;
}

export function Preview({ upload, report, onBack }: Props): ReactNode {
  const { id, version } = upload;
  const start = useStep(adminImportApi.start);
  const gained = report.counts.listed + report.counts.drafts;
  return (
    <>
      <Report upload={upload} report={report} />
      <ActionBar notice={<ErrorNotice error={start.error} />}>
        <Button onClick={onBack}>Change columns</Button>
        <Button
          look="primary"
          disabled={!gained}
          busy={start.isPending}
          onClick={() => start.mutate({ params: { id }, body: { version } })}
        >
          {gained ? `Import ${counted(gained, 'restaurant')}` : 'Nothing to import'}
        </Button>
      </ActionBar>
    </>
  );
}
