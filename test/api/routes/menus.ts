import { ok } from '../../support/client';
import { SECTIONS, setMenu } from '../../support/menus';
import { restaurant } from '../../support/route-table/records';
import { ADMIN, ANYONE } from '../../support/route-table/rules';

const menu = async (get, world) => ok(setMenu(world, await get(restaurant)));

export const rows = {
  'get /restaurants/:id/menu': { rule: ANYONE, params: menu },
  'get /admin/restaurants/:id/menu': { rule: ADMIN, params: menu },
  'patch /admin/restaurants/:id/menu': {
    rule: ADMIN,
    params: restaurant,
    body: { sections: SECTIONS },
  },
};
