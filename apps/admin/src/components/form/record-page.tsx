import { useQuery } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { type FieldValues } from 'react-hook-form';
import { useNavigate, useParams } from 'react-router';
import { toast } from 'sonner';

import { asLastSeen } from '@/components/table/use-list';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/states';

import { ArchiveButton } from './archive-button';
import { RecordForm, type RecordKind, type Versioned } from './record-form';

interface Props<Saved extends Versioned, Values extends FieldValues> {
  kind: RecordKind<Saved, Values>;
  /** Controls beside the title of a saved record. */
  actions?: (record: Saved) => ReactNode;
  /** The form's panels. A record that is being added is undefined. */
  children: (record: Saved | undefined) => ReactNode;
}

/** The page at `/<list>/:id` that adds, edits, archives and restores one record. */
export function RecordPage<Saved extends Versioned, Values extends FieldValues>({
  kind,
  actions,
  children,
}: Props<Saved, Values>): ReactNode {
  const { id = 'new' } = useParams();
  const navigate = useNavigate();
  const isNew = id === 'new';
  // A form must start from the record as it is now, so no earlier copy is kept.
  const query = useQuery({
    queryKey: [kind.noun, id],
    queryFn: () => kind.load(id),
    enabled: !isNew,
    gcTime: 0,
  });
  const back = { ...kind.list, to: asLastSeen(kind.list.to) };
  const formOf = (saved?: Saved): ReactNode => (
    <RecordForm key={id} kind={kind} record={saved}>
      {children(saved)}
    </RecordForm>
  );

  const record = query.data;
  if (isNew)
    return (
      <Page title={`New ${kind.noun}`} back={back}>
        {formOf()}
      </Page>
    );
  if (!record)
    return (
      <Page title={kind.list.label} back={back}>
        <QueryView query={query}>{formOf}</QueryView>
      </Page>
    );

  const title = kind.titleOf(record);
  const { archiving } = kind;
  const isArchived = archiving?.isArchived(record) ?? false;
  const archiveButton = archiving && (
    <ArchiveButton
      title={title}
      isArchived={isArchived}
      effect={archiving.effect}
      onToggle={async () => {
        await kind.update(id, archiving.changeTo(!isArchived));
        toast.success(`${isArchived ? 'Restored' : 'Archived'} ${title}`);
        await navigate(back.to);
      }}
    />
  );

  return (
    <Page
      title={title}
      back={back}
      actions={
        <div className="flex flex-wrap gap-3">
          {actions?.(record)}
          {archiveButton}
        </div>
      }
    >
      {isArchived && (
        <Notice tone="caution" title={`This ${kind.noun} is archived`}>
          {archiving?.effect}
        </Notice>
      )}
      {formOf(record)}
    </Page>
  );
}
