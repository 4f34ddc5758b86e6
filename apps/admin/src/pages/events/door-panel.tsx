import { formatMobile, parseMobile } from '@aaiye/rules/phone';
import { type AdminEvent } from '@aaiye/schemas/admin/event';
import { Plus, Trash2 } from 'lucide-react';
import { type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useFormContext, useWatch } from 'react-hook-form';

import { Fields } from '@/components/form/field';
import { TypedField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/page';

const parse = (typed: string): string | null => parseMobile(typed) ?? (typed || null);
const format = (phone: string): string => (parseMobile(phone) ? formatMobile(phone) : phone);

export function DoorPanel({ staff = [] }: { staff?: AdminEvent['doorStaff'] }): ReactNode {
  const { setValue, setFocus, clearErrors } = useFormContext();
  const phones: (string | null)[] = useWatch({ name: 'doorPhones' });
  const change = (next: typeof phones): void => setValue('doorPhones', next, { shouldDirty: true });
  const add = (): void => {
    flushSync(() => change([...phones, null]));
    setFocus(`doorPhones.${phones.length}`);
  };
  const remove = (at: number): void => {
    clearErrors('doorPhones');
    change(phones.filter((_, each) => each !== at));
  };

  return (
    <Panel
      title="Door staff"
      hint="They sign in to the app with this number, and can check tickets for this event."
    >
      {phones.length > 0 && (
        <Fields>
          {phones.map((phone, at) => (
            <div key={at} className="grid grid-cols-[1fr_auto] items-start gap-2">
              <TypedField
                name={`doorPhones.${at}`}
                label={`Mobile number ${at + 1}`}
                hint={staff.find((person) => person.phone === phone)?.name}
                parse={parse}
                format={format}
              />
              <Button
                icon={Trash2}
                aria-label={`Remove number ${at + 1}`}
                className="mt-6"
                onClick={() => remove(at)}
              />
            </div>
          ))}
        </Fields>
      )}
      <Button look="tinted" icon={Plus} className="self-start" onClick={add}>
        Add a person
      </Button>
    </Panel>
  );
}
