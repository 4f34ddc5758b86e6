import { type AdminReview } from '@aaiye/schemas/admin/review';
import { reviewApi } from '@aaiye/schemas/review';
import { Trash2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { toast } from 'sonner';

import { useWrite } from '@/api/queries';
import { Button } from '@/components/ui/button';
import { Dialog, DialogActions } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/notice';

export function RestaurantReply({
  review: { id, reply, restaurantName },
}: {
  review: AdminReview;
}): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const removal = useWrite(reviewApi.removeReply);
  const close = (): void => {
    setIsAsking(false);
    removal.reset();
  };
  const onSuccess = (): void => {
    toast.success(`Removed the reply from ${restaurantName}`);
    close();
  };

  if (!reply) return null;
  return (
    <div className="rounded-field bg-well flex items-center justify-between gap-2 pl-3">
      <p className="py-2 text-sm whitespace-pre-line">
        <span className="font-semibold">The restaurant replied: </span>
        {reply.text}
      </p>
      <Button icon={Trash2} aria-label="Remove reply" onClick={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog title={`Remove the reply from ${restaurantName}?`} onClose={close}>
          <p>The reply goes for good. The review stays, and the restaurant can answer it again.</p>
          <ErrorNotice error={removal.error} />
          <DialogActions>
            <Button onClick={close}>Cancel</Button>
            <Button
              look="danger"
              busy={removal.isPending}
              onClick={() => removal.mutate({ params: { id } }, { onSuccess })}
            >
              Remove
            </Button>
          </DialogActions>
        </Dialog>
      )}
    </div>
  );
}
