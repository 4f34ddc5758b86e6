import { type ReactNode } from 'react';

import { type List } from './use-list';

interface Props<Name extends string> {
  list: List<Partial<Record<NoInfer<Name>, string>>>;
  name: Name;
  label: string;
  /** What the list shows while nothing is chosen. */
  unset: string;
  choices: Record<string, string>;
}

export function ChoiceFilter<Name extends string>({
  list,
  name,
  label,
  unset,
  choices,
}: Props<Name>): ReactNode {
  return (
    <select
      aria-label={label}
      value={list.query[name] ?? ''}
      onChange={(event) => list.set({ [name]: event.target.value })}
      className="control w-auto max-w-48 rounded-full"
    >
      <option value="">{unset}</option>
      {Object.entries(choices).map(([value, words]) => (
        <option key={value} value={value}>
          {words}
        </option>
      ))}
    </select>
  );
}
