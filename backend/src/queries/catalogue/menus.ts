import { type AdminMenu } from '@aaiye/schemas/admin/menu';
import { type Menu, type MenuSection } from '@aaiye/schemas/menu';
import sql from 'sql-template-tag';

import { type Db } from '../../core/database';

const columns = sql`id, name, pure_veg as "pureVeg",
  coalesce((select sections from menus where restaurant_id = id), '[]') as sections`;

export function findListedMenu(db: Db, restaurantId: string): Promise<Menu | undefined> {
  return db.maybe(sql`select ${columns} from restaurants where id = ${restaurantId} and listed`);
}

export function findAdminMenu(db: Db, restaurantId: string): Promise<AdminMenu | undefined> {
  return db.maybe(sql`select ${columns}, version from restaurants where id = ${restaurantId}`);
}

export async function saveMenu(
  db: Db,
  restaurantId: string,
  sections: MenuSection[],
): Promise<void> {
  await db.run(sql`
    insert into menus (restaurant_id, sections) values (${restaurantId}, ${JSON.stringify(sections)})
    on conflict (restaurant_id) do update set sections = excluded.sections`);
}
