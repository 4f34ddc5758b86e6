import { teamApi, type TeamMember } from '@aaiye/schemas/admin/team';
import { UserRoundMinus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useNavigate } from 'react-router';
import { toast } from 'sonner';

import { queryClient, useWrite } from '@/api/queries';
import { Button } from '@/components/ui/button';
import { Dialog, DialogActions } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/notice';

import { leaveIfOwnAccount } from './own-access';

function accessOf({ admin, restaurants, doors }: TeamMember): string[] {
  return [
    ...(admin ? ['this console'] : []),
    ...restaurants.map(({ name }) => name),
    ...(doors ? ['the doors of their events'] : []),
  ];
}

export function RemoveButton({ member, title }: { member: TeamMember; title: string }): ReactNode {
  const navigate = useNavigate();
  const [isAsking, setIsAsking] = useState(false);
  const removal = useWrite(teamApi.remove);
  const access = accessOf(member);
  const close = (): void => {
    setIsAsking(false);
    removal.reset();
  };
  const remove = (): void =>
    removal.mutate(
      { params: { id: member.id }, body: { version: member.version } },
      {
        onSuccess: async () => {
          toast.success(`Removed ${title}`);
          await navigate('/team', { state: { saved: true } });
          leaveIfOwnAccount(member.id);
        },
        // After someone else's edit, the question then names what would be lost now.
        onError: () => queryClient.invalidateQueries(),
      },
    );

  if (!access.length) return null;
  return (
    <>
      <Button icon={UserRoundMinus} onClick={() => setIsAsking(true)}>
        Remove from team
      </Button>
      {isAsking && (
        <Dialog title={`Remove ${title}?`} onClose={close}>
          <p>
            They lose access to {new Intl.ListFormat('en-IN').format(access)} at once, and keep
            their account as a diner.
          </p>
          <ErrorNotice error={removal.error} />
          <DialogActions>
            <Button onClick={close}>Cancel</Button>
            <Button look="danger" busy={removal.isPending} onClick={remove}>
              Remove
            </Button>
          </DialogActions>
        </Dialog>
      )}
    </>
  );
}
