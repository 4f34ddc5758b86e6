import { city, newPhone } from '../../support/route-table/records';
import { ADMIN, ANYONE } from '../../support/route-table/rules';

const name = async (get) => `Town ${(await get(newPhone)).slice(-6)}`;
const town = { name, lat: 18.52, lng: 73.85 };

export const rows = {
  'get /cities': { rule: ANYONE, given: city },
  'get /admin/cities': { rule: ADMIN, given: city },
  'get /admin/cities/:id': { rule: ADMIN, params: city },
  'post /admin/cities': { rule: ADMIN, body: town },
  'patch /admin/cities/:id': { rule: ADMIN, params: city, body: town },
};
