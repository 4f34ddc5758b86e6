import { ok } from '../../support/client';
import { newPhone, restaurantId } from '../../support/route-table/records';
import { ADMIN } from '../../support/route-table/rules';

const hire = { phone: newPhone, restaurantIds: [restaurantId] };
const member = async (get, world) => ok(world.admin.put('/admin/staff', await get(hire)));

export const rows = {
  'put /admin/staff': { rule: ADMIN, body: hire },
  'post /admin/team': { rule: ADMIN, body: { ...hire, admin: false } },
  'post /admin/team/search': { rule: ADMIN, given: member, body: {} },
  'get /admin/team/:id': { rule: ADMIN, params: member },
  'patch /admin/team/:id': { rule: ADMIN, params: member, body: { admin: true } },
  'post /admin/team/:id/remove': { rule: ADMIN, params: member, body: {} },
  'get /admin/audit': { rule: ADMIN, given: member },
};
