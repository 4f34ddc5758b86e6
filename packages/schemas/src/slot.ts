import { z } from 'zod';

import { partySize } from './booking';
import { endpoint } from './endpoint';
import { byId, day, instant, queryNumber, time } from './fields';
import { pageOf } from './page';

export const slot = z
  .object({
    date: day,
    slot: time,
    startsAt: instant.describe('Early on the day after `date`, for a slot past midnight'),
    seatsLeft: z.int(),
  })
  .meta({ id: 'Slot' });
export type Slot = z.infer<typeof slot>;

export const slotApi = {
  onDate: endpoint({
    method: 'get',
    path: '/restaurants/:id/slots',
    summary: "A date's slots that have not started, full ones included",
    access: 'public',
    params: byId,
    query: z.object({ date: day }),
    response: pageOf(slot),
  }),
  nextFree: endpoint({
    method: 'get',
    path: '/restaurants/:id/next-slots',
    summary: 'The next few slots with room for a party',
    access: 'public',
    params: byId,
    query: z.object({ partySize: queryNumber(partySize) }),
    response: pageOf(slot),
  }),
};
