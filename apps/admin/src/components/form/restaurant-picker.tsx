import { adminRestaurantApi, type RestaurantRow } from '@aaiye/schemas/admin/restaurant';
import { keepPreviousData } from '@tanstack/react-query';
import clsx from 'clsx';
import { useCombobox } from 'downshift';
import { Search } from 'lucide-react';
import { type ReactNode, type Ref, useState } from 'react';
import { useController } from 'react-hook-form';

import { useAnswer } from '@/api/queries';

import { Field, type FieldProps } from './field';

const SUGGESTIONS = 20;

interface Props extends Omit<FieldProps, 'name'> {
  onPick: (restaurant: RestaurantRow) => void;
  /** What the box shows while nothing is being typed. */
  chosenName?: string;
  onClear?: () => void;
  error?: string;
  ref?: Ref<HTMLInputElement>;
}

/** Finds a restaurant as its name or locality is typed. */
export function RestaurantPicker({
  onPick,
  chosenName = '',
  onClear,
  placeholder = 'Type a name or locality',
  ref,
  ...look
}: Props): ReactNode {
  const [typed, setTyped] = useState<string>();
  const [isOpen, setIsOpen] = useState(false);
  const found = useAnswer(
    adminRestaurantApi.list,
    { query: { q: typed, sort: 'name', limit: SUGGESTIONS } },
    { enabled: isOpen, placeholderData: keepPreviousData },
  );
  const items = found.data?.items ?? [];
  const { getInputProps, getMenuProps, getItemProps, highlightedIndex } =
    useCombobox<RestaurantRow>({
      items,
      inputValue: typed ?? chosenName,
      selectedItem: null,
      itemToString: (item) => item?.name ?? '',
      onSelectedItemChange: ({ selectedItem }) => selectedItem && onPick(selectedItem),
      onIsOpenChange: (menu) => {
        setIsOpen(menu.isOpen);
        if (!menu.isOpen) setTyped(undefined);
      },
    });
  const type = (text: string): void => {
    setTyped(text);
    if (!text) onClear?.();
  };

  return (
    <Field {...look}>
      {(control) => (
        <div className="relative">
          <Search size={18} className="text-ink-soft absolute top-3.5 left-3" />
          <input
            {...getInputProps({
              ...control,
              ref,
              'aria-labelledby': undefined,
              onChange: (event) => type((event.target as HTMLInputElement).value),
            })}
            placeholder={placeholder}
            maxLength={100}
            className="control pl-10"
          />
          <div
            hidden={!isOpen}
            className="rounded-field bg-panel absolute z-20 mt-1 w-full overflow-hidden border shadow-lg in-[dialog]:static"
          >
            <ul {...getMenuProps({ 'aria-label': 'Matches' })} className="max-h-64 overflow-y-auto">
              {isOpen &&
                items.map((item, index) => (
                  <li
                    key={item.id}
                    {...getItemProps({ item, index })}
                    className={clsx(
                      'cursor-pointer px-4 py-2',
                      index === highlightedIndex && 'bg-action-wash',
                    )}
                  >
                    <p className="truncate font-semibold">{item.name}</p>
                    <p className="text-ink-soft truncate text-[13px]">
                      {[item.locality, item.cityName].filter(Boolean).join(', ')}
                    </p>
                  </li>
                ))}
            </ul>
            {items.length === 0 && (
              <p role="status" className="text-ink-soft px-4 py-3">
                {found.error?.message ??
                  (found.isFetching ? 'Searching…' : 'No restaurant matches')}
              </p>
            )}
          </div>
        </div>
      )}
    </Field>
  );
}

/** The form holds the restaurant's id, or null. */
export function RestaurantField({ name, ...look }: FieldProps): ReactNode {
  const {
    field: { value: id, onChange, ref },
    fieldState: { error },
  } = useController({ name });
  const [picked, setPicked] = useState<RestaurantRow>();
  const isPickedHere = picked?.id === id;
  const saved = useAnswer(
    adminRestaurantApi.get,
    { params: { id } },
    { enabled: Boolean(id) && !isPickedHere },
  );
  return (
    <RestaurantPicker
      {...look}
      ref={ref}
      chosenName={(isPickedHere ? picked : saved.data)?.name}
      error={error && (id ? error.message : 'Choose a restaurant')}
      onClear={() => onChange(null)}
      onPick={(restaurant) => {
        setPicked(restaurant);
        onChange(restaurant.id);
      }}
    />
  );
}
