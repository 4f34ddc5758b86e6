import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Field } from '@/components/form/field';

function cuisinesIn(typed: string): string[] {
  const names = typed.split(/[,;]/).map((name) => name.trim().replace(/\s+/g, ' '));
  const keys = names.map((name) => name.toLowerCase());
  return names.filter((name, index) => name && keys.indexOf(name.toLowerCase()) === index);
}

export function CuisinesField(): ReactNode {
  const { field, fieldState } = useController<{ cuisines: string[] }, 'cuisines'>({
    name: 'cuisines',
  });
  const [typed, setTyped] = useState('');
  const listed = field.value.join(', ');
  // The error is the list's own, or one cuisine's.
  const error = [fieldState.error].flat().find(Boolean);
  return (
    <Field
      label="Cuisines"
      hint="With commas between them, the main one first."
      error={error?.message}
    >
      {(control) => (
        <input
          {...control}
          {...field}
          value={cuisinesIn(typed).join(', ') === listed ? typed : listed}
          placeholder="North Indian, Mughlai"
          onChange={({ target }) => {
            setTyped(target.value);
            field.onChange(cuisinesIn(target.value));
          }}
          className="control"
        />
      )}
    </Field>
  );
}
