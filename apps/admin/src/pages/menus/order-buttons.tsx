import { ArrowDown, ArrowUp, Trash2 } from 'lucide-react';
import { type ReactNode } from 'react';

import { Button } from '@/components/ui/button';

import { type OrderedList } from './use-ordered-list';

const MOVES = [
  { step: -1, way: 'up', icon: ArrowUp },
  { step: 1, way: 'down', icon: ArrowDown },
];

interface Props {
  list: OrderedList;
  at: number;
  noun: 'section' | 'dish';
}

export function OrderButtons({ list, at, noun }: Props): ReactNode {
  return (
    <div className="-col-end-1 row-start-1 flex items-start gap-1 pt-6">
      {MOVES.map(({ step, way, icon }) => (
        <Button
          key={way}
          icon={icon}
          aria-label={`Move ${noun} ${way}`}
          aria-disabled={!list.keys[at + step]}
          className="scroll-my-24 aria-disabled:opacity-40"
          onClick={() => list.move(at, at + step)}
        />
      ))}
      <Button icon={Trash2} aria-label={`Remove ${noun}`} onClick={() => list.remove(at)} />
    </div>
  );
}
