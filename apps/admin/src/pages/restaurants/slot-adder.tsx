import { type Time } from '@aaiye/rules/time';
import { Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { Field } from '@/components/form/field';
import { Button } from '@/components/ui/button';

import { parseTime } from './parse-time';

/** For a time that no chip offers. Leaving the field adds it too, so that saving keeps it. */
export function SlotAdder({ onAdd }: { onAdd: (time: Time) => void }): ReactNode {
  const [{ typed, problem }, setEntry] = useState<{ typed: string; problem?: string }>({
    typed: '',
  });
  const add = (): void => {
    if (!typed.trim()) return;
    const time = parseTime(typed.trim());
    if (typeof time !== 'string') return setEntry({ typed, ...time });
    onAdd(time);
    setEntry({ typed: '' });
  };

  return (
    <Field label="Another time" error={problem}>
      {(control) => (
        <div className="flex gap-2">
          <input
            {...control}
            value={typed}
            placeholder="e.g. 7:45 pm"
            autoComplete="off"
            onChange={({ target }) => setEntry({ typed: target.value })}
            onBlur={add}
            onKeyDown={(event) => {
              if (event.key !== 'Enter') return;
              // Otherwise Enter would save the restaurant, without this time.
              event.preventDefault();
              add();
            }}
            className="control w-40"
          />
          <Button icon={Plus} onClick={add}>
            Add slot
          </Button>
        </div>
      )}
    </Field>
  );
}
