import { booking, payment, restaurant, ticket } from '../../support/route-table/records';
import { ADMIN } from '../../support/route-table/rules';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const statement = { rule: ADMIN, given: payment, params: restaurant, query: MARCH };

export const rows = {
  'get /admin/overview': { rule: ADMIN, given: [booking, payment, ticket], query: MARCH },
  'get /admin/restaurants/:id/statement': statement,
  'get /admin/restaurants/:id/statement/lines': statement,
  'get /admin/restaurants/:id/statement/csv': statement,
};
