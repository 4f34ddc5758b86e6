import { dayOf } from '@aaiye/rules/time';
import { type Overview, type OverviewQuery } from '@aaiye/schemas/admin/overview';

import { type Context } from '../../core/context';
import { findFirstSteps, getBusiness, getOutstandingCredit } from '../../queries/reports/overview';

export async function getOverview(ctx: Context, query: OverviewQuery): Promise<Overview> {
  const [business, outstandingCredit, firstSteps = null] = await Promise.all([
    getBusiness(ctx.db, query),
    getOutstandingCredit(ctx.db, dayOf(ctx.clock.now())),
    findFirstSteps(ctx.db),
  ]);
  return { ...business, outstandingCredit, firstSteps };
}
