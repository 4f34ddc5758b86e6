import { type PhotoSize } from '@aaiye/schemas/photo';
import sql, { bulk } from 'sql-template-tag';

import { type Db } from '../../core/database';

export async function insertPhoto(
  db: Db,
  id: string,
  sizes: { size: string; webp: Buffer }[],
): Promise<void> {
  await db.run(sql`
    insert into photos (id, size, webp)
    values ${bulk(sizes.map(({ size, webp }) => [id, size, webp]))}`);
}

export function findPhoto(
  db: Db,
  id: string,
  size: PhotoSize,
): Promise<{ webp: Buffer } | undefined> {
  return db.maybe(sql`select webp from photos where id = ${id} and size = ${size}`);
}
