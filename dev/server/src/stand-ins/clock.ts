import { type Clock } from '@aaiye/backend/core/clock';

export interface SettableClock extends Clock {
  /** The clock runs on from there. */
  set(now: Date): void;
}

export function settableClock(): SettableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(now) {
      offsetMs = now.getTime() - Date.now();
    },
  };
}
