import { MINUTE_MS } from '@aaiye/rules/time';
import { useEffect, useState } from 'react';
import { create } from 'zustand';

// Rules run on the server's clock, so the app follows it and not the phone's, which may be wrong.
let offsetMs = 0;

export function serverNow(): Date {
  return new Date(Date.now() + offsetMs);
}

const useClockStore = create<{ now: Date }>(() => ({ now: serverNow() }));
const minuteOf = (instant: Date): number => Math.floor(instant.getTime() / MINUTE_MS);

export function tickClock(): void {
  const now = serverNow();
  if (minuteOf(now) !== minuteOf(useClockStore.getState().now)) useClockStore.setState({ now });
}

export function followServerClock(serverTime: string): void {
  offsetMs = Date.parse(serverTime) - Date.now();
  tickClock();
}

/** The server's time. It renders again when the minute changes. */
export function useNow(): Date {
  return useClockStore(({ now }) => now);
}

/** The server's time, for what counts seconds. */
export function useNowToTheSecond(): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), 1000);
    return () => clearInterval(timer);
  }, []);
  return now;
}
