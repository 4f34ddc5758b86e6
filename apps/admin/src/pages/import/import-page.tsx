import { type Upload } from '@aaiye/schemas/admin/import';
import { FileX } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useParams } from 'react-router';

import { ButtonLink } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Page, Panel } from '@/components/ui/page';
import { EmptyState, QueryView } from '@/components/ui/states';
import { counted } from '@/lib/counted';

import { ColumnForm } from './column-form';
import { Preview } from './preview';
import { ProgressBar } from './progress';
import { Report } from './report';
import { type Step, Steps } from './steps';
import { useUpload } from './use-upload';

function stepOf({ status, report }: Upload, isMatched: boolean): Step {
  if (status === 'done') return 'Done';
  if (status === 'importing') return 'Import';
  return isMatched && (report || status === 'checking') ? 'Preview' : 'Columns';
}

function Stages({ upload }: { upload: Upload }): ReactNode {
  const { id, version, status, sheet, choice, report, percent, problem } = upload;
  const [isMatched, setIsMatched] = useState(false);
  const step = stepOf(upload, isMatched);
  if (status === 'failed') {
    return (
      <EmptyState icon={FileX} title="This file can't be imported" hint={problem ?? undefined}>
        <ButtonLink to="/import" look="primary">
          Choose another file
        </ButtonLink>
      </EmptyState>
    );
  }
  return (
    <>
      <Steps current={step} />
      {problem && <Notice tone="bad" title={problem} />}
      {sheet && sheet.others.length > 0 && (
        <Notice title={`Only the sheet “${sheet.name}” was read`}>
          Left out: {sheet.others.join(', ')}. To import another sheet, save it as a file of its
          own.
        </Notice>
      )}
      {status === 'checking' && (
        <Panel title="Checking every row" hint="Nothing is saved yet.">
          <ProgressBar label="Checking" />
        </Panel>
      )}
      {status === 'ready' && step === 'Columns' && sheet && choice && (
        <ColumnForm
          key={version}
          id={id}
          sheet={sheet}
          choice={choice}
          hasPreview={!!report}
          onDone={() => setIsMatched(true)}
        />
      )}
      {step === 'Preview' && report && (
        <Preview upload={upload} report={report} onBack={() => setIsMatched(false)} />
      )}
      {step === 'Import' && (
        <Panel
          title="Importing"
          hint="You can leave this page. The file is saved whole or not at all."
        >
          <ProgressBar label="Importing" percent={percent} />
        </Panel>
      )}
      {step === 'Done' && report && (
        <>
          <Notice
            tone="good"
            title={`Imported ${counted(report.counts.listed + report.counts.drafts, 'restaurant')}`}
          >
            A restaurant takes bookings once it has hours, slots and seats.
          </Notice>
          <Report upload={upload} report={report} />
        </>
      )}
    </>
  );
}

export default function ImportPage(): ReactNode {
  const { id = '' } = useParams();
  const query = useUpload(id);
  const { fileName = 'Import', sheet } = query.data ?? {};
  return (
    <Page
      title={fileName}
      hint={sheet && counted(sheet.rows, 'row')}
      back={{ to: '/import', label: 'Import' }}
    >
      {query.data && <ErrorNotice error={query.error} />}
      <QueryView query={query}>{(upload) => <Stages key={id} upload={upload} />}</QueryView>
    </Page>
  );
}
