import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { toast } from 'sonner';
import { type z } from 'zod';

import { ApiError } from '@/api/client';
import { UPLOADS } from '@/api/photos';
import { queryClient } from '@/api/queries';
import { asLastSeen } from '@/components/table/use-list';
import { Button, ButtonLink } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';

import { changesBetween, type Conflict, ConflictNotice } from './conflict-notice';
import { Form } from './form';
import { LeaveGuard } from './leave-guard';

export interface Versioned {
  id: string;
  version: number;
}

/** How one kind of record is read and written. */
export interface RecordKind<Saved extends Versioned, Values extends FieldValues> {
  /** "city" */
  noun: string;
  list: { to: string; label: string };
  shape: z.ZodType<Values, FieldValues>;
  /** A new record's form. Its keys are also the fields that are edited in a saved one. */
  blank(): Partial<Record<keyof Values, unknown>>;
  titleOf(record: Saved): string;
  load(id: string): Promise<Saved>;
  create(values: Values): Promise<Saved>;
  update(id: string, changes: Partial<Values> & { version?: number }): Promise<Saved>;
  /** A last question before changes are saved. False leaves the form as it is. */
  confirm?(id: string, changes: Partial<Values>): Promise<boolean>;
  archiving?: {
    isArchived(record: Saved): boolean;
    changeTo(archived: boolean): Partial<Values>;
    /** What archiving does, in a sentence. */
    effect: string;
  };
}

interface Props<Saved extends Versioned, Values extends FieldValues> {
  kind: RecordKind<Saved, Values>;
  record?: Saved;
  children: ReactNode;
}

/** Saves only the changed fields, and only onto the version that they were changed from. */
export function RecordForm<Saved extends Versioned, Values extends FieldValues>({
  kind,
  record,
  children,
}: Props<Saved, Values>): ReactNode {
  const navigate = useNavigate();
  const valuesOf = (saved?: Saved): FieldValues =>
    Object.fromEntries(
      Object.entries(kind.blank()).map(([name, blank]) => [
        name,
        saved ? saved[name as keyof Saved] : blank,
      ]),
    );

  const [base, setBase] = useState(record);
  const [conflict, setConflict] = useState<Conflict>();
  const form = useForm({
    resolver: zodResolver(kind.shape),
    defaultValues: valuesOf(record) as DefaultValues<FieldValues>,
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const isUploading = useIsMutating(UPLOADS) > 0;

  const rebase = async (stale: Saved): Promise<void> => {
    const latest = await kind.load(stale.id);
    const mine = changesBetween(valuesOf(stale), form.getValues());
    setBase(latest);
    const changes = changesBetween(valuesOf(stale), valuesOf(latest));
    setConflict({ changes, overlaps: Object.keys(mine).some((name) => name in changes) });
    form.reset(valuesOf(latest));
    form.reset({ ...valuesOf(latest), ...mine }, { keepDefaultValues: true });
  };

  const save = async (values: Values): Promise<void> => {
    const changes = changesBetween(valuesOf(base), values);
    if (base && (await kind.confirm?.(base.id, changes)) === false) return;
    try {
      const saved = await (base
        ? kind.update(base.id, { ...changes, version: base.version })
        : kind.create(values));
      toast.success(`${base ? 'Saved' : 'Added'} ${kind.titleOf(saved)}`);
      await navigate(asLastSeen(kind.list.to), { state: { saved: true } });
      void queryClient.invalidateQueries();
    } catch (error) {
      if (!base || !(error instanceof ApiError) || error.refusal?.code !== 'edit_conflict')
        throw error;
      await rebase(base);
    }
  };

  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');
  return (
    <Form form={form} onSubmit={save}>
      {children}
      <div className="bg-page sticky bottom-0 -mb-6 flex flex-col gap-3 border-t py-3">
        {conflict && <ConflictNotice {...conflict} />}
        <ErrorNotice error={errors.root} />
        <div className="flex items-center justify-end gap-2">
          {hasFieldErrors && (
            <p className="text-bad mr-auto font-semibold">Check the marked fields.</p>
          )}
          <ButtonLink to={asLastSeen(kind.list.to)}>Cancel</ButtonLink>
          <Button type="submit" look="primary" busy={isSubmitting || isUploading}>
            {base ? 'Save changes' : `Add ${kind.noun}`}
          </Button>
        </div>
      </div>
      <LeaveGuard hasChanges={isDirty || isUploading} />
    </Form>
  );
}
