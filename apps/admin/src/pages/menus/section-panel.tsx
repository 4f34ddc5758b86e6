import { type MenuFields } from '@aaiye/schemas/admin/menu';
import { Plus } from 'lucide-react';
import { type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { SelectField, TextField } from '@/components/form/inputs';
import { RupeesField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';

import { MARKS } from './menu-words';
import { OrderButtons } from './order-buttons';
import { useOrderedList } from './use-ordered-list';

const MARK_OPTIONS = Object.entries(MARKS).map(([value, label]) => ({ value, label }));

interface Props {
  index: number;
  blankDish: object;
  /** The controls that move and remove it. */
  children: ReactNode;
}

export function SectionPanel({ index, blankDish, children }: Props): ReactNode {
  const path = `sections.${index}.dishes` as const;
  const [dishes, addButton] = useOrderedList(path);
  const error = useFormState<MenuFields>({ name: path }).errors.sections?.[index]?.dishes;
  return (
    <section
      aria-label={`Section ${index + 1}`}
      className="rounded-card bg-panel flex flex-col gap-4 border p-5"
    >
      <div className="grid grid-cols-[minmax(0,24rem)_auto] justify-between gap-3 [&_input]:font-semibold">
        <TextField name={`sections.${index}.name`} label="Section name" placeholder="Starters" />
        {children}
      </div>
      {dishes.keys.map((key, at) => (
        <div
          key={key}
          role="group"
          aria-label={`Dish ${at + 1}`}
          className="grid grid-cols-[3fr_2fr_auto] gap-3 border-t pt-4 xl:grid-cols-[3fr_7rem_8rem_4fr_auto]"
        >
          <TextField name={`${path}.${at}.name`} label="Dish" />
          <RupeesField name={`${path}.${at}.price`} label="Price" />
          <SelectField
            name={`${path}.${at}.mark`}
            label="Mark"
            placeholder="Choose"
            options={MARK_OPTIONS}
          />
          <div className="max-xl:col-span-2">
            <TextField
              name={`${path}.${at}.description`}
              label="Description"
              placeholder="Optional"
            />
          </div>
          <OrderButtons list={dishes} at={at} noun="dish" />
        </div>
      ))}
      <ErrorNotice error={error?.root ?? error} />
      <Button
        ref={addButton}
        look="tinted"
        icon={Plus}
        className="scroll-my-24 self-start"
        onClick={() => dishes.add(blankDish)}
      >
        Add a dish
      </Button>
      <p role="status" className="sr-only">
        {dishes.spoken}
      </p>
    </section>
  );
}
