import { ok } from '../../support/client';
import { booking, payment, ticket } from '../../support/route-table/records';
import { ACCOUNT, ADMIN } from '../../support/route-table/rules';

const deletionRequest = async (get, world) => ok((await world.signIn()).post('/me/deletion'));

export const rows = {
  'get /me/export': { rule: ACCOUNT, given: [booking, payment, ticket] },
  'get /me/deletion': { rule: ACCOUNT, given: [booking, payment, ticket] },
  'post /me/deletion': { rule: ACCOUNT },
  'get /admin/deletions': { rule: ADMIN, given: deletionRequest },
};
