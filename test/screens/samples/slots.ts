import { slotApi } from '@aaiye/schemas/slot';

import { page, server } from '../support/server';
import { at, TODAY } from './time';

export const TIMES = ['19:00', '19:30', '20:00', '20:30', '21:30', '22:30'];

const slotsOn = (date, seatsLeft) =>
  TIMES.map((slot) => ({ date, slot, startsAt: at(slot, date), seatsLeft: seatsLeft[slot] ?? 10 }));

/** Each slot has ten seats, but for those given, as in `{'20:00': 1}`, which are not "next free". */
export function serveSlots(scarce = {}) {
  server.on(slotApi.onDate, ({ query }) => page(slotsOn(query.date, scarce)));
  server.on(slotApi.nextFree, page(slotsOn(TODAY, scarce).filter(({ slot }) => !(slot in scarce))));
}
