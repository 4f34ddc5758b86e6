import { formatPaise } from '@aaiye/rules/format';
import { adminEventApi, type CancelPreview } from '@aaiye/schemas/admin/event';
import { zodResolver } from '@hookform/resolvers/zod';
import { CalendarX } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { toast } from 'sonner';

import { useAnswer, useWrite } from '@/api/queries';
import { Form } from '@/components/form/form';
import { TextField } from '@/components/form/inputs';
import { asLastSeen } from '@/components/table/use-list';
import { Button } from '@/components/ui/button';
import { Dialog, DialogActions } from '@/components/ui/dialog';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/states';
import { counted } from '@/lib/counted';

interface Props {
  id: string;
  title: string;
}

function Refunds({ people, tickets, money, promoRestored }: CancelPreview): ReactNode {
  if (!tickets) return <Notice title="Nobody holds a ticket, so there is nothing to refund" />;
  return (
    <Notice
      tone="caution"
      title={`${counted(tickets, 'ticket')} held by ${counted(people, 'diner')} will be refunded`}
    >
      {formatPaise(money)} goes back the way it was paid
      {promoRestored > 0 && `, and ${formatPaise(promoRestored)} as promo credit`}.
    </Notice>
  );
}

function CancelDialog({ id, title, onClose }: Props & { onClose: () => void }): ReactNode {
  const params = { id };
  const navigate = useNavigate();
  const preview = useAnswer(adminEventApi.previewCancel, { params }, { gcTime: 0 });
  const cancel = useWrite(adminEventApi.cancel);
  const form = useForm({
    resolver: zodResolver(adminEventApi.cancel.body),
    defaultValues: { reason: '' },
  });
  const { errors, isSubmitting } = form.formState;
  const submit = async (body: { reason: string }): Promise<void> => {
    await cancel.mutateAsync({ params, body });
    toast.success(`Cancelled ${title}`);
    await navigate(asLastSeen('/events'));
  };

  return (
    <Dialog title={`Cancel ${title}?`} onClose={onClose}>
      <QueryView query={preview}>
        {(refunds) => (
          <Form form={form} onSubmit={submit}>
            <Refunds {...refunds} />
            <p>Sales stop and every ticket is void at once. This can’t be undone.</p>
            <TextField
              name="reason"
              label="Reason"
              hint="Ticket holders are sent these words."
              autoFocus
            />
            <ErrorNotice error={errors.root} />
            <DialogActions>
              <Button onClick={onClose}>Keep the event</Button>
              <Button type="submit" look="danger" busy={isSubmitting}>
                {refunds.money
                  ? `Cancel and refund ${formatPaise(refunds.money)}`
                  : 'Cancel the event'}
              </Button>
            </DialogActions>
          </Form>
        )}
      </QueryView>
    </Dialog>
  );
}

export function CancelEvent(event: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button look="danger" icon={CalendarX} onClick={() => setIsAsking(true)}>
        Cancel event
      </Button>
      {isAsking && <CancelDialog {...event} onClose={() => setIsAsking(false)} />}
    </>
  );
}
