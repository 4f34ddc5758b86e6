import { sha256 } from '@aaiye/backend/core/hash';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Dice {
  /** A whole number, both ends included. */
  between(min: number, max: number): number;
  chance(percent: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** The item at an index, going round the list as often as it takes. */
export function inTurn<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('There is nothing to choose from');
  return item;
}

/** Each subject has dice of its own, so adding content never changes what is already there. */
export function diceFor(subject: string): Dice {
  const generator = mersenne(sha256(subject).readInt32BE());
  const between: Dice['between'] = (min, max) => uniformInt(generator, min, max);
  return {
    between,
    chance: (percent) => between(1, 100) <= percent,
    pick: (items) => inTurn(items, between(0, items.length - 1)),
  };
}
