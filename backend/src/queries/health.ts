import sql from 'sql-template-tag';

import { type Db } from '../core/database';

export async function ping(db: Db): Promise<void> {
  await db.run(sql`select 1`);
}
