import { type ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

import { Button } from '@/components/ui/button';
import { Dialog, DialogActions } from '@/components/ui/dialog';

/** Asks before unsaved work is lost. A navigation whose state is `{ saved: true }` goes through. */
export function LeaveGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const blocker = useBlocker(
    ({ nextLocation, historyAction }) =>
      hasChanges && !(historyAction !== 'POP' && nextLocation.state?.saved),
  );
  useBeforeUnload((event) => hasChanges && event.preventDefault());
  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog title="Leave without saving?" onClose={blocker.reset}>
      <p>Your changes on this page will be lost.</p>
      <DialogActions>
        <Button onClick={blocker.reset}>Keep editing</Button>
        <Button look="danger" onClick={blocker.proceed}>
          Discard changes
        </Button>
      </DialogActions>
    </Dialog>
  );
}
