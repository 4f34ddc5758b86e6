import { id } from '@aaiye/schemas/fields';
import { z } from 'zod';

import { type Result, type SortKey } from '../../queries/search/restaurants';

/** It starts with its order's name, so that a cursor from another order is refused. */
type Cursor = [order: string, key: SortKey];

interface Order {
  cursor: z.ZodType<Cursor>;
  keyOf(result: Result): Cursor;
}

function order(
  name: string,
  key: z.ZodType<SortKey>,
  valuesOf: (result: Result) => number[],
): Order {
  return {
    cursor: z.tuple([z.literal(name), key]),
    keyOf: (result) => [name, [...valuesOf(result), result.id]],
  };
}

const [real, whole] = [z.number(), z.int32()];
const ratingOf = ({ ratingAvg, ratingCount }: Result): number[] => [ratingAvg, ratingCount];

export const SORTED = {
  distance: order('distance', z.tuple([real, id]), ({ chord = 0 }) => [chord]),
  rating: order('rating', z.tuple([real, whole, id]), ratingOf),
  discount: order('discount', z.tuple([whole, real, whole, id]), (result) => [
    result.offer?.percent ?? 0,
    ...ratingOf(result),
  ]),
};

/** The best matches of the text first, and each rank of them sorted. */
export const RANKED = {
  distance: order('match, distance', z.tuple([whole, real, id]), ({ rank = 0, chord = 0 }) => [
    rank,
    chord,
  ]),
  rating: order('match, rating', z.tuple([whole, real, whole, id]), (result) => [
    -(result.rank ?? 0),
    ...ratingOf(result),
  ]),
};
