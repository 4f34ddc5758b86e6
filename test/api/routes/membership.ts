import { ok } from '../../support/client';
import { atStore, purchase } from '../../support/memberships';
import { diner } from '../../support/route-table/records';
import { ACCOUNT, ANYONE, GUEST_OR_ACCOUNT, OWNER } from '../../support/route-table/rules';

const proof = async (get, world) => (await purchase(world)).proof;
const membership = async (get) => ok((await get(diner)).post('/membership', await get({ proof })));

async function overdueAtStore(get, world) {
  await atStore(world, await get({ membership }), { status: 'pastDue' });
  return get(proof);
}

export const rows = {
  'get /membership/overview': { rule: { ...GUEST_OR_ACCOUNT, caller: diner }, given: membership },
  'get /membership': { rule: OWNER, given: membership },
  'post /membership': { rule: ACCOUNT, body: { proof } },
  'post /membership/notification': { rule: ANYONE, body: { subscriptionId: overdueAtStore } },
};
