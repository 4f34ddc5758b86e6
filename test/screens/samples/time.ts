import { instantAt, minutesOf } from '@aaiye/rules/time';

/** A Friday. */
export const TODAY = '2027-03-12';

export const at = (time, day = TODAY) => instantAt(day, minutesOf(time)).toISOString();

/** The server's clock. In the phone's own zone it is still Thursday. */
export const NOW = at('09:00');
