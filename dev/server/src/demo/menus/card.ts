import { type VegMark } from '@aaiye/schemas/menu';

/** `share` is the dish's price, in percent of the restaurant's cost for two. */
export type Line = [name: string, mark: VegMark, share: number, description?: string];

/** A menu's lines by section. */
export type Card = Record<string, Line[]>;
