import { ok } from './client';

/** A purchase at the stand-in store: active for thirty days, unless told otherwise. */
export const purchase = (world, terms = {}) => ok(world.dev.post('/store', terms));

export async function newMember(world, terms = {}) {
  const diner = await world.signIn();
  return {
    ...diner,
    membership: await ok(diner.post('/membership', await purchase(world, terms))),
  };
}

export const atStore = (world, { membership }, change) =>
  ok(world.dev.post(`/store/${membership.externalSubscriptionId}`, change));
