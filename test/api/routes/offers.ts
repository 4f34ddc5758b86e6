import { offerAt, SPRING_FEAST } from '../../support/offers';
import { cityId, festival, offer, restaurant } from '../../support/route-table/records';
import { ADMIN, ANYONE } from '../../support/route-table/rules';

const weekendOffer = async (get) => offerAt(await get(restaurant), { days: [0, 6] });

export const rows = {
  'get /restaurants/:id/offers': { rule: ANYONE, given: offer, params: restaurant },
  'get /festivals/:id': { rule: ANYONE, params: festival },
  'get /festivals/:id/deals': { rule: ANYONE, given: offer, params: festival, query: { cityId } },
  'get /admin/offers': { rule: ADMIN, given: offer },
  'get /admin/offers/:id': { rule: ADMIN, params: offer },
  'post /admin/offers': { rule: ADMIN, body: weekendOffer },
  'patch /admin/offers/:id': { rule: ADMIN, params: offer, body: { percent: 30, days: [5] } },
  'get /admin/festivals': { rule: ADMIN, given: festival },
  'get /admin/festivals/:id': { rule: ADMIN, params: festival },
  'post /admin/festivals': { rule: ADMIN, body: SPRING_FEAST },
  'patch /admin/festivals/:id': { rule: ADMIN, params: festival, body: { name: 'Holi Feast' } },
};
