import { formatCount } from '@aaiye/rules/format';
import { type AdminEvent } from '@aaiye/schemas/admin/event';
import { ArrowUp, Plus, Trash2 } from 'lucide-react';
import { type ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';

import { TextField } from '@/components/form/inputs';
import { NumberField, RupeesField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/page';

type Sales = AdminEvent['tiers'];

function describeSales({ sold, held }: Sales[number]): string {
  return `${formatCount(sold)} sold so far${held ? `, ${formatCount(held)} being bought` : ''}`;
}

export function TiersPanel({ sales = [] }: { sales?: Sales }): ReactNode {
  const { getValues } = useFormContext();
  const { fields, append, remove, swap } = useFieldArray({ name: 'tiers' });
  const { errors } = useFormState<{ tiers: Sales }>({ name: 'tiers' });
  return (
    <Panel
      title="Tickets"
      hint="A price of 0 is free. A tier keeps its sales when you rename it, and one with sales can’t be removed."
    >
      {fields.map(({ id: key }, at) => {
        const saved = sales.find(({ id }) => id === getValues(`tiers.${at}.id`));
        return (
          <div
            key={key}
            role="group"
            aria-label={`Tier ${at + 1}`}
            className="grid grid-cols-[3fr_2fr_2fr_auto] gap-3"
          >
            <TextField name={`tiers.${at}.name`} label="Tier name" />
            <RupeesField name={`tiers.${at}.price`} label="Price" />
            <NumberField
              name={`tiers.${at}.seats`}
              label="Seats"
              hint={saved && describeSales(saved)}
            />
            <div className="flex items-start gap-2 pt-6">
              <Button
                icon={ArrowUp}
                aria-label="Move up"
                disabled={at === 0}
                className="disabled:opacity-40"
                onClick={() => swap(at, at - 1)}
              />
              <Button
                icon={Trash2}
                aria-label="Remove tier"
                disabled={fields.length === 1 || (saved && saved.sold + saved.held > 0)}
                className="disabled:opacity-40"
                onClick={() => remove(at)}
              />
            </div>
          </div>
        );
      })}
      <ErrorNotice error={errors.tiers?.root ?? errors.tiers} />
      <Button
        look="tinted"
        icon={Plus}
        className="self-start"
        onClick={() => append({ name: '', price: null, seats: null })}
      >
        Add a tier
      </Button>
    </Panel>
  );
}
