import { booking, diner, payment, ticket } from '../../support/route-table/records';
import { ADMIN } from '../../support/route-table/rules';

const person = async (get) => (await get(diner)).user;
const phone = async (get) => (await get(person)).phone;
const regular = { rule: ADMIN, given: [booking, payment, ticket], params: person };

export const rows = {
  'post /admin/support/search': { rule: ADMIN, body: { text: phone } },
  'get /admin/people/:id': regular,
  'get /admin/people/:id/bookings': regular,
  'get /admin/people/:id/payments': regular,
  'get /admin/people/:id/tickets': regular,
  'get /admin/people/:id/wallet': regular,
};
