import { type Topic } from '@aaiye/schemas/notifications';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';

export interface Muted {
  topics: Topic[];
}

export function getMuted(db: Db, userId: string): Promise<Muted> {
  return db.one(sql`select muted_topics as topics from users where id = ${userId}`);
}

/** One statement, so that switches flipped at the same moment are all kept. */
export function changeMuted(
  db: Db,
  userId: string,
  mute: Topic[],
  unmute: Topic[],
): Promise<Muted> {
  return db.one(sql`
    update users set muted_topics = array(
      select unnest(muted_topics || ${mute}::text[]) except select unnest(${unmute}::text[])
    )
    where id = ${userId} returning muted_topics as topics`);
}
