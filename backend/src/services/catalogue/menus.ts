import { type AdminMenu, type MenuPatch } from '@aaiye/schemas/admin/menu';
import { type Menu, type MenuSection } from '@aaiye/schemas/menu';

import { type Context } from '../../core/context';
import { found, invalid, onBreach, type Refusal } from '../../core/errors';
import { findAdminMenu, findListedMenu, saveMenu } from '../../queries/catalogue/menus';
import { editRecord } from '../edits';

function nonVegRefusal(sections: MenuSection[]): Refusal {
  const fields = sections.flatMap(({ dishes }, section) =>
    dishes.flatMap(({ mark }, dish) =>
      mark === 'veg' ? [] : `sections.${section}.dishes.${dish}.mark`,
    ),
  );
  return invalid(Object.fromEntries(fields.map((field) => [field, 'This restaurant is pure veg'])));
}

export async function getMenu(ctx: Context, restaurantId: string): Promise<Menu> {
  return found(await findListedMenu(ctx.db, restaurantId), 'restaurant');
}

export async function getAdminMenu(ctx: Context, restaurantId: string): Promise<AdminMenu> {
  return found(await findAdminMenu(ctx.db, restaurantId), 'restaurant');
}

export function changeMenu(
  ctx: Context,
  id: string,
  { version, sections }: MenuPatch,
): Promise<AdminMenu> {
  return editRecord(ctx.db, { table: 'restaurants', id, version }, async (tx) => {
    const menu = found(await findAdminMenu(tx, id), 'restaurant');
    if (!sections) return menu;
    await saveMenu(tx, id, sections).catch(
      onBreach({ pure_veg_menu_is_veg: () => nonVegRefusal(sections) }),
    );
    return { ...menu, sections };
  });
}
