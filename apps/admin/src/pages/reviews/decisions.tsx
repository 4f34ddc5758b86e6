import { type AdminReview, adminReviewApi, type ReviewDecision } from '@aaiye/schemas/admin/review';
import { Check, Eye, EyeOff } from 'lucide-react';
import { type ReactNode } from 'react';
import { toast } from 'sonner';

import { useWrite } from '@/api/queries';
import { Button } from '@/components/ui/button';

const DECISIONS = {
  hide: { label: 'Hide', icon: EyeOff, look: 'danger', done: 'Hid the review' },
  unhide: { label: 'Unhide', icon: Eye, look: 'tinted', done: 'Brought back the review' },
  dismiss: { label: 'Dismiss', icon: Check, look: 'quiet', done: 'Kept the review' },
} as const;

export function Decisions({
  review: { id, hidden, authorName, reports },
}: {
  review: AdminReview;
}): ReactNode {
  const write = useWrite(adminReviewApi.decide);
  const decide = (decision: ReviewDecision): Promise<unknown> =>
    write.mutateAsync({ params: { id }, body: { decision } }).then(
      () => toast.success(`${DECISIONS[decision].done} by ${authorName}`),
      (error: Error) => toast.error(error.message),
    );
  const whileShown: ReviewDecision[] = reports.length ? ['dismiss', 'hide'] : ['hide'];
  const choices: ReviewDecision[] = hidden ? ['unhide'] : whileShown;
  return (
    <div className="flex justify-end gap-2 max-lg:flex-col">
      {choices.map((decision) => {
        const { label, icon, look } = DECISIONS[decision];
        return (
          <Button
            key={decision}
            icon={icon}
            look={look}
            busy={write.isPending}
            onClick={() => decide(decision)}
          >
            {label}
          </Button>
        );
      })}
    </div>
  );
}
