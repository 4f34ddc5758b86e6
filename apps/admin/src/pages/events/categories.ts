import { type Event } from '@aaiye/schemas/event';

export const CATEGORIES: Record<Event['category'], string> = {
  comedy: 'Comedy',
  music: 'Music',
  performance: 'Performance',
  workshop: 'Workshop',
  online: 'Online',
  other: 'Other',
};
