import { type TeamMember } from '@aaiye/schemas/admin/team';
import clsx from 'clsx';
import { Undo2, X } from 'lucide-react';
import { type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { RestaurantPicker } from '@/components/form/restaurant-picker';
import { Button } from '@/components/ui/button';
import { Badge } from '@/components/ui/notice';

type Workplace = TeamMember['restaurants'][number];

/** A saved restaurant that the form lacks stays in view, so that none is taken away unseen. */
export function WorkplacesField({ saved = [] }: { saved?: Workplace[] }): ReactNode {
  const {
    field: { value: chosen, onChange, ref },
    fieldState: { error },
  } = useController<TeamMember, 'restaurants'>({ name: 'restaurants' });
  const isChosen = ({ id }: Workplace): boolean => chosen.some((each) => each.id === id);
  const without = (id: string): Workplace[] => chosen.filter((each) => each.id !== id);
  const add = ({ id, name, locality }: Workplace): void =>
    onChange([...without(id), { id, name, locality }]);
  const shown = [...chosen, ...saved.filter((each) => !isChosen(each))].sort(
    (a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id),
  );

  return (
    <>
      <RestaurantPicker label="Add a restaurant" ref={ref} error={error?.message} onPick={add} />
      <ul className="divide-y empty:hidden">
        {shown.map((place) => {
          const stays = isChosen(place);
          return (
            <li key={place.id} className="flex items-center gap-3 py-2">
              <div className="min-w-0 flex-1 wrap-anywhere">
                <p className={clsx('font-semibold', !stays && 'line-through')}>{place.name}</p>
                <p className="text-ink-soft text-[13px]">{place.locality}</p>
              </div>
              {!stays && <Badge tone="caution">Will be removed</Badge>}
              <Button
                icon={stays ? X : Undo2}
                aria-label={`${stays ? 'Remove' : 'Keep'} ${place.name}`}
                onClick={() => (stays ? onChange(without(place.id)) : add(place))}
              />
            </li>
          );
        })}
      </ul>
    </>
  );
}
