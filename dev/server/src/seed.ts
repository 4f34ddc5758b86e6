import { type Context } from '@aaiye/backend/core/context';
import { ALLOW_LONG_WORK } from '@aaiye/backend/core/timeouts';
import { addAdmin } from '@aaiye/backend/services/accounts/roles';
import sql from 'sql-template-tag';

import { TEST_LOGINS } from './test-logins';

export type Content = (ctx: Context) => Promise<void>;

/** Gives an empty database the test admin and any content, wholly or not at all. */
export function seedOnce(ctx: Context, addContent?: Content): Promise<void> {
  return ctx.db.transaction(async (db) => {
    await db.run(ALLOW_LONG_WORK);
    // Two servers may start on one database together.
    await db.run(sql`select pg_advisory_xact_lock(hashtext('seed'))`);
    if (await db.maybe(sql`select from users limit 1`)) return;
    await addAdmin({ ...ctx, db }, TEST_LOGINS.admin);
    // Invented restaurants are never mixed into an imported list.
    if (!(await db.maybe(sql`select from cities limit 1`))) await addContent?.({ ...ctx, db });
  });
}
