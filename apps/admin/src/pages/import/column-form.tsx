import {
  adminImportApi,
  type Field as FieldName,
  FIELD_LABELS,
  FIELDS,
  type ImportChoice,
  importChoice,
  type SheetOutline,
} from '@aaiye/schemas/admin/import';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Field } from '@/components/form/field';
import { Form } from '@/components/form/form';
import { TextField } from '@/components/form/inputs';
import { LeaveGuard } from '@/components/form/leave-guard';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/page';

import { ActionBar } from './action-bar';
import { useStep } from './use-upload';

const WHEN_UNMATCHED: Partial<Record<FieldName, string>> = {
  position: 'For latitude and longitude in one column',
  country: 'Only used to tell foreign rows',
  currency: 'Only used to tell foreign rows',
};

function ColumnSelect({ name, sheet }: { name: FieldName; sheet: SheetOutline }): ReactNode {
  const { field, formState } = useController<ImportChoice, 'columns'>({ name: 'columns' });
  const { [name]: column, ...others } = field.value;
  const samples = sheet.columns[column ?? -1]?.samples;
  return (
    <Field
      label={FIELD_LABELS[name]}
      hint={samples ? samples.join(' · ') || 'Its first rows are empty' : WHEN_UNMATCHED[name]}
      error={name === 'name' ? formState.errors.columns?.message : undefined}
    >
      {(control) => (
        <select
          {...control}
          ref={name === 'name' ? field.ref : undefined}
          value={column ?? ''}
          onChange={({ target: { value } }) =>
            field.onChange(value ? { ...others, [name]: Number(value) } : others)
          }
          className="control [&+p:not(:empty)]:line-clamp-2"
        >
          <option value="">Not in the file</option>
          {sheet.columns.map(({ header }, index) => (
            <option key={index} value={index}>
              {header || `Column ${index + 1}`}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

interface Props {
  id: string;
  sheet: SheetOutline;
  choice: ImportChoice;
  hasPreview: boolean;
  onDone: () => void;
}

export function ColumnForm({ id, sheet, choice, hasPreview, onDone }: Props): ReactNode {
  const choose = useStep(adminImportApi.choose);
  const form = useForm({ resolver: zodResolver(importChoice), defaultValues: choice });
  const { isDirty, isSubmitting, errors } = form.formState;
  const preview = async (body: ImportChoice): Promise<void> => {
    if (isDirty || !hasPreview) await choose.mutateAsync({ params: { id }, body });
    onDone();
  };
  return (
    <Form form={form} onSubmit={preview}>
      <Panel
        title="Match the columns"
        hint={`Check each against the values under it. The header is on line ${sheet.headerLine}.`}
      >
        <div className="grid gap-4 sm:grid-cols-2 lg:grid-cols-3">
          {FIELDS.map((name) => (
            <ColumnSelect key={name} name={name} sheet={sheet} />
          ))}
        </div>
        <div className="grid gap-4 border-t pt-4 sm:grid-cols-2 lg:grid-cols-3">
          <TextField
            name="city"
            label="City for rows that name none"
            hint="Needed if the file has no city column"
            nullable
          />
        </div>
      </Panel>
      <ActionBar notice={<ErrorNotice error={errors.root} />}>
        <Button type="submit" look="primary" busy={isSubmitting}>
          Preview
        </Button>
      </ActionBar>
      <LeaveGuard hasChanges={isDirty} />
    </Form>
  );
}
