import { dayOf, instantAt, MINUTES_PER_DAY } from '@aaiye/rules/time';
import { id, instant } from '@aaiye/schemas/fields';
import { type Page } from '@aaiye/schemas/page';
import { type RestaurantDayQuery } from '@aaiye/schemas/partner';
import { type PartnerPayment, type Takings } from '@aaiye/schemas/takings';
import { z } from 'zod';

import { type Caller, requireStaffOf } from '../../core/caller';
import { type Context } from '../../core/context';
import { paginate } from '../../core/paging';
import { getTakings, listPaidIn } from '../../queries/payments/takings';

export async function listTakings(
  ctx: Context,
  caller: Caller,
  query: RestaurantDayQuery,
): Promise<Page<PartnerPayment> & { takings: Takings }> {
  const { restaurantId, date = dayOf(ctx.clock.now()) } = query;
  requireStaffOf(caller, restaurantId);
  const period = { restaurantId, from: instantAt(date), to: instantAt(date, MINUTES_PER_DAY) };
  const page = await paginate(query, z.tuple([instant, id]), {
    fetch: (window) => listPaidIn(ctx.db, period, window),
    keyOf: (payment) => [payment.paidAt, payment.id],
  });
  return { ...page, takings: await getTakings(ctx.db, period) };
}
