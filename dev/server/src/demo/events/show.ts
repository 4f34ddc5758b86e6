import { type Time } from '@aaiye/rules/time';
import { type NewEvent } from '@aaiye/schemas/admin/event';

import { type Poster } from '../pictures/posters/stagecraft';

/** An invented event that every city has, under each of its titles in turn. */
export interface Show extends Pick<
  NewEvent,
  'category' | 'description' | 'hosted' | 'trending' | 'memberOnly'
> {
  titles: string[];
  poster: Poster;
  /** Without one it is online. */
  hall?: string;
  starts: [daysAhead: number, time: Time];
  tiers: [name: string, rupees: number, seats: number, sold?: number][];
}
