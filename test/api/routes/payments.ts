import { ok } from '../../support/client';
import { atGateway, openBill } from '../../support/payments';
import {
  diner,
  offer,
  payment,
  restaurant,
  restaurantId,
  ticket,
} from '../../support/route-table/records';
import { ACCOUNT, ADMIN, ANYONE, ITS_STAFF, OWNER } from '../../support/route-table/rules';

const bill = { restaurantId, billAmount: 2000_00, usePromo: true };

/** The gateway has the money, and the server has yet to hear of it. */
async function collected(get, world) {
  const opened = await ok(openBill(await get(diner), await get(restaurant)));
  await atGateway(world, opened);
  return opened;
}
const orderId = async (get) => (await get(collected)).gatewayOrderId;

export const rows = {
  'get /features': { rule: ANYONE },
  'get /restaurants/:id/bill-terms': { rule: ACCOUNT, given: offer, params: restaurant },
  'post /payments/quote': { rule: ACCOUNT, given: offer, body: bill },
  'post /payments': { rule: ACCOUNT, given: offer, body: bill },
  'get /payments': { rule: ACCOUNT, given: [payment, ticket] },
  'get /payments/:id': { rule: OWNER, params: payment },
  'post /payments/:id/outcome': { rule: OWNER, params: collected, body: { outcome: 'paid' } },
  'post /payments/callback': { rule: ANYONE, body: { orderId } },
  'get /wallet': { rule: ACCOUNT, given: payment },
  'get /partner/payments': { rule: ITS_STAFF, given: payment, query: { restaurantId } },
  'get /admin/payments/:id': { rule: ADMIN, params: payment },
  'get /admin/payments/:id/refund': { rule: ADMIN, params: payment },
  'post /admin/payments/:id/refund': {
    rule: ADMIN,
    params: payment,
    body: { reason: 'Charged twice' },
  },
};
