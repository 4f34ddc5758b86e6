import { type RefObject, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { useFieldArray } from 'react-hook-form';

export interface OrderedList {
  keys: string[];
  /** What last happened, for a screen reader. */
  spoken: string;
  add(item: object): void;
  move(from: number, to: number): void;
  remove(at: number): void;
}

/** A list in a form whose items have a `name`. The keyboard's focus is never left nowhere. */
export function useOrderedList(
  name: string,
): [OrderedList, addButton: RefObject<HTMLButtonElement | null>] {
  const { fields, append, move, remove } = useFieldArray({ name });
  const addButton = useRef<HTMLButtonElement>(null);
  const [spoken, setSpoken] = useState('');
  const list: OrderedList = {
    keys: fields.map(({ id }) => id),
    spoken,
    add: (item) => append(item, { focusName: `${name}.${fields.length}.name` }),
    move(from, to) {
      if (!fields[to]) return;
      flushSync(() => move(from, to));
      document.activeElement?.scrollIntoView({ block: 'nearest' });
      setSpoken(`Moved to place ${to + 1} of ${fields.length}`);
    },
    remove(at) {
      remove(at);
      setSpoken(`Removed. ${fields.length - 1} left`);
      addButton.current?.focus({ preventScroll: true });
    },
  };
  return [list, addButton];
}
