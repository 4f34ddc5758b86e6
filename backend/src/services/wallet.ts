import { dayOf } from '@aaiye/rules/time';
import { type PageQuery } from '@aaiye/schemas/page';
import { type Wallet } from '@aaiye/schemas/wallet';
import { z } from 'zod';

import { type Context } from '../core/context';
import { paginate } from '../core/paging';
import { expireCredits, listOwnersOfLapsedCredit, lockWallets } from '../queries/promo-credits';
import { getWalletSummary, listLedger } from '../queries/promo-ledger';

export async function getWallet(ctx: Context, userId: string, query: PageQuery): Promise<Wallet> {
  const ledger = await paginate(query, z.tuple([z.int()]), {
    fetch: (window) => listLedger(ctx.db, userId, window),
    keyOf: (line) => [Number(line.id)],
  });
  return { ...(await getWalletSummary(ctx.db, userId)), ...ledger };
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
