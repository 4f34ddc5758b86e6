import { formatPaise } from '@aaiye/rules/format';
import { adminRefundApi, refundRequest } from '@aaiye/schemas/admin/refund';
import { type AdminPayment } from '@aaiye/schemas/admin/support';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { toast } from 'sonner';

import { useAnswer, useWrite } from '@/api/queries';
import { Form } from '@/components/form/form';
import { TextField } from '@/components/form/inputs';
import { Button } from '@/components/ui/button';
import { Dialog, DialogActions } from '@/components/ui/dialog';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/states';

import { Amounts } from './amounts';

interface Props {
  payment: AdminPayment;
  onClose: () => void;
}

export function RefundDialog({ payment: { id, payerName, tickets }, onClose }: Props): ReactNode {
  // The shortfall depends on the balance now, so no earlier preview is kept.
  const preview = useAnswer(adminRefundApi.preview, { params: { id } }, { gcTime: 0 });
  const refund = useWrite(adminRefundApi.refund);
  const form = useForm({ resolver: zodResolver(refundRequest), defaultValues: { reason: '' } });
  const submit = async (body: { reason: string }): Promise<void> => {
    await refund.mutateAsync({ params: { id }, body });
    toast.success(`Refunded ${payerName}`);
    onClose();
  };

  return (
    <Dialog title={`Refund ${payerName}?`} onClose={onClose}>
      <QueryView query={preview}>
        {({ money, promoRestored, cashbackTakenBack, cashbackShortfall }) => (
          <Form form={form} onSubmit={submit}>
            <Amounts
              lines={[
                { label: 'Money returned', paise: money, isTotal: true },
                { label: 'Promo credit restored', paise: promoRestored },
                { label: 'Cashback taken back', paise: -cashbackTakenBack },
              ]}
            />
            {cashbackShortfall > 0 && (
              <Notice
                tone="caution"
                title={`${formatPaise(cashbackShortfall)} of cashback can't be taken back`}
              >
                They have already spent it.
              </Notice>
            )}
            {tickets && <p>Their ticket stops working, and its seats go back on sale.</p>}
            <TextField
              name="reason"
              label="Reason"
              hint="Other admins will see it. A refund can't be undone."
              autoComplete="off"
              autoFocus
            />
            <ErrorNotice error={form.formState.errors.root} />
            <DialogActions>
              <Button onClick={onClose}>Cancel</Button>
              <Button type="submit" look="danger" busy={form.formState.isSubmitting}>
                {money ? `Refund ${formatPaise(money)}` : 'Void the ticket'}
              </Button>
            </DialogActions>
          </Form>
        )}
      </QueryView>
    </Dialog>
  );
}
