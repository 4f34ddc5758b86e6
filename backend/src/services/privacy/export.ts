import { BRAND } from '@aaiye/rules/brand';
import { dayOf } from '@aaiye/rules/time';
import { type DataExport } from '@aaiye/schemas/privacy';

import { type Context } from '../../core/context';
import { readHoldings } from '../../queries/privacy';
import { spend } from '../rate-limits';

export async function exportData(ctx: Context, userId: string): Promise<DataExport> {
  await spend(ctx, 'exportsPerAccount', userId);
  return {
    about: `Everything that ${BRAND.name} holds about you. Amounts are in rupees, and times are India's.`,
    madeOn: dayOf(ctx.clock.now()),
    ...(await readHoldings(ctx.db, userId)),
  };
}
