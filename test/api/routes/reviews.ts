import { ok } from '../../support/client';
import { complete, pastDiner, reply, writeReview } from '../../support/reviews';
import { diner, restaurant, staff } from '../../support/route-table/records';
import {
  ACCOUNT,
  ADMIN,
  ANYONE,
  ITS_STAFF,
  onlyTheDiner,
  OWNER,
} from '../../support/route-table/rules';
import { book } from '../../support/world';

const WORDS = { stars: 5, text: 'A lovely evening.' };

const visit = async (get, world) =>
  complete(world, await ok(book(await get(diner), await get(restaurant), { slot: '13:00' })));

async function review(get) {
  await get(visit);
  return ok(writeReview(await get(diner), await get(restaurant)));
}

const strangersReview = async (get, world) =>
  ok(writeReview(await pastDiner(world, await get(restaurant)), await get(restaurant)));

async function reported(get) {
  const { id } = await get(strangersReview);
  await ok((await get(diner)).post(`/reviews/${id}/reports`, { reason: 'spam' }));
  return { id };
}

const answered = async (get) => ok(reply(await get(staff), await get(review)));

const reviewed = { given: [answered, strangersReview], params: restaurant };

export const rows = {
  'get /restaurants/:id/reviews': { rule: ANYONE, ...reviewed },
  'get /restaurants/:id/reviews/summary': { rule: ANYONE, ...reviewed },
  'get /restaurants/:id/reviews/mine': { rule: ACCOUNT, ...reviewed },
  'post /restaurants/:id/reviews': {
    rule: onlyTheDiner(403),
    given: visit,
    params: restaurant,
    body: WORDS,
  },
  'patch /reviews/:id': { rule: OWNER, params: review, body: WORDS },
  'delete /reviews/:id': { rule: OWNER, params: review },
  'post /reviews/:id/reports': { rule: ACCOUNT, params: strangersReview, body: { reason: 'spam' } },
  'put /partner/reviews/:id/reply': {
    rule: ITS_STAFF,
    params: review,
    body: { text: 'Thank you' },
  },
  'delete /partner/reviews/:id/reply': { rule: ITS_STAFF, params: answered },
  'get /admin/reviews': { rule: ADMIN, given: reported },
  'post /admin/reviews/:id/decision': { rule: ADMIN, params: reported, body: { decision: 'hide' } },
};
