import { useMutation } from '@tanstack/react-query';
import { Archive, ArchiveRestore } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog, DialogActions } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/notice';

interface Props {
  title: string;
  isArchived: boolean;
  effect: string;
  onToggle: () => Promise<void>;
}

export function ArchiveButton({ title, isArchived, effect, onToggle }: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);
  const toggle = useMutation({ mutationFn: onToggle, onSuccess: close });
  const verb = isArchived ? 'Restore' : 'Archive';
  return (
    <>
      <Button icon={isArchived ? ArchiveRestore : Archive} onClick={() => setIsAsking(true)}>
        {verb}
      </Button>
      {isAsking && (
        <Dialog title={`${verb} ${title}?`} onClose={close}>
          <p>
            {isArchived ? 'It comes back as it was.' : `${effect} You can restore it at any time.`}
          </p>
          <ErrorNotice error={toggle.error} />
          <DialogActions>
            <Button onClick={close}>Cancel</Button>
            <Button
              look={isArchived ? 'primary' : 'danger'}
              busy={toggle.isPending}
              onClick={() => toggle.mutate()}
            >
              {verb}
            </Button>
          </DialogActions>
        </Dialog>
      )}
    </>
  );
}
