import { ok } from '../../support/client';
import { diner, restaurant } from '../../support/route-table/records';
import { ACCOUNT } from '../../support/route-table/rules';

const saved = async (get) =>
  ok((await get(diner)).put(`/me/saved-restaurants/${(await get(restaurant)).id}`));

export const rows = {
  'get /me/saved-restaurants': { rule: ACCOUNT, given: saved },
  'get /me/saved-restaurant-ids': { rule: ACCOUNT, given: saved },
  'put /me/saved-restaurants/:id': { rule: ACCOUNT, params: restaurant },
  'delete /me/saved-restaurants/:id': { rule: ACCOUNT, given: saved, params: restaurant },
};
