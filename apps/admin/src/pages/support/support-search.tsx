import { lookUp, supportApi } from '@aaiye/schemas/admin/support';
import { zodResolver } from '@hookform/resolvers/zod';
import { LifeBuoy, Search } from 'lucide-react';
import { type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';

import { call } from '@/api/client';
import { Form } from '@/components/form/form';
import { TextField } from '@/components/form/inputs';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';

export default function SupportSearch(): ReactNode {
  const navigate = useNavigate();
  const form = useForm({ resolver: zodResolver(lookUp), defaultValues: { text: '' } });
  const find = async (body: { text: string }): Promise<void> => {
    const { kind, id } = await call(supportApi.lookUp, { body });
    await navigate(`${kind === 'person' ? 'people' : 'payments'}/${id}`);
  };
  return (
    <Page title="Support">
      <div className="rounded-card bg-panel border">
        <EmptyState
          icon={LifeBuoy}
          title="Who needs help?"
          hint="A number opens a person's bookings, payments and credit. A receipt code opens the payment, where you can refund it."
        >
          <div className="mt-3 w-full max-w-sm text-left">
            <Form form={form} onSubmit={find}>
              <TextField
                name="text"
                label="Mobile number or receipt code"
                placeholder="98765 43210 or K7QM-2XPD"
                autoComplete="off"
                autoFocus
              />
              <ErrorNotice error={form.formState.errors.root} />
              <Button type="submit" look="primary" icon={Search} busy={form.formState.isSubmitting}>
                Find
              </Button>
            </Form>
          </div>
        </EmptyState>
      </div>
    </Page>
  );
}
