import { type ReactNode } from 'react';
import {
  type FieldPath,
  type FieldValues,
  FormProvider,
  type UseFormReturn,
} from 'react-hook-form';

import { ApiError } from '@/api/client';

interface Props<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: (values: Output) => Promise<unknown>;
  children: ReactNode;
}

/** What the server refuses is put beside its field, or else in the form's `root` error. */
export function Form<Values extends FieldValues, Output>({
  form,
  onSubmit,
  children,
}: Props<Values, Output>): ReactNode {
  const showRefusal = (error: unknown): void => {
    if (!(error instanceof ApiError)) throw error;
    const fields = Object.entries(error.refusal?.fields ?? {}) as [FieldPath<Values>, string][];
    const shown = fields.filter(([name]) => form.getValues(name) !== undefined);
    for (const [name, message] of shown) form.setError(name, { message }, { shouldFocus: true });
    if (!shown.length) form.setError('root', { message: error.message });
  };

  return (
    <FormProvider {...form}>
      <form
        noValidate
        className="flex flex-col gap-5"
        onSubmit={form.handleSubmit((values) => onSubmit(values).catch(showRefusal))}
      >
        {children}
      </form>
    </FormProvider>
  );
}
