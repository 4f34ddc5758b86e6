import { dayOf } from '@aaiye/rules/time';
import { type PageQuery } from '@aaiye/schemas/page';
import { type Wallet } from '@aaiye/schemas/wallet';
import { z } from 'zod';

import { type Context } from '../../core/context';
import { paginate } from '../../core/paging';
import {
  expireCredits,
  listOwnersOfLapsedCredit,
  lockWallets,
} from '../../queries/payments/promo-credits';
import { getWalletSummary, listLedger } from '../../queries/payments/promo-ledger';

export async function getWallet(ctx: Context, userId: string, query: PageQuery): Promise<Wallet> {
  const { lastLine, ...summary } = await getWalletSummary(ctx.db, userId);
  // Lines entered since the balance was read are left out, so that the two always agree.
  const ledger = await paginate(query, z.tuple([z.int()]), {
    fetch: ({ after = [lastLine + 1], limit }) => listLedger(ctx.db, userId, after[0], limit),
    keyOf: (line) => [Number(line.id)],
  });
  return { ...summary, ...ledger };
}

export function expireLapsedCredit(ctx: Context): Promise<number> {
  const now = ctx.clock.now();
  return ctx.db.transaction(async (tx) => {
    const owners = await listOwnersOfLapsedCredit(tx, dayOf(now));
    await lockWallets(tx, owners);
    await expireCredits(tx, owners, dayOf(now), now);
    return owners.length;
  });
}
