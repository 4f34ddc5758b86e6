import { allItems } from './answers';
import { ok } from './client';

/** Opens a payment for a bill of ₹2,000 without promo credit, unless told otherwise. */
export function openBill(diner, restaurant, fields = {}, headers = {}) {
  const request = { restaurantId: restaurant.id, billAmount: 2000_00, usePromo: false, ...fields };
  return diner.post('/payments', request, headers);
}

/** Tells the stand-in gateway how an order went. With `notify` it calls the server back. */
export function atGateway(world, payment, outcome = 'paid', notify = false) {
  return ok(world.dev.post(`/gateway/${payment.gatewayOrderId}`, { outcome, notify }));
}

/** Pays an open payment as a phone does, and gives it as it then stands. */
export async function collect(world, diner, payment) {
  await atGateway(world, payment);
  return ok(diner.post(`/payments/${payment.id}/outcome`, { outcome: 'paid' }));
}

export async function payBill(world, diner, restaurant, fields = {}) {
  return collect(world, diner, await ok(openBill(diner, restaurant, fields)));
}

/** Earns a diner so many paise of credit, in the only way there is. */
export async function earnCredit(world, diner, paise) {
  const restaurant = await world.addRestaurant({ paysInApp: true, cashbackPercent: 20 });
  for (let left = paise; left > 0; left -= 250_00) {
    await payBill(world, diner, restaurant, { billAmount: Math.min(left, 250_00) * 5 });
  }
}

export const report = (diner, { id }, outcome) =>
  diner.post(`/payments/${id}/outcome`, { outcome });

export const callBack = (client, payment) =>
  client.post('/payments/callback', { orderId: payment.gatewayOrderId });

export const refund = (admin, { id }, reason = 'Charged twice') =>
  admin.post(`/admin/payments/${id}/refund`, { reason });

export const walletOf = (diner) => ok(diner.get('/wallet'));

/** A diner's ledger as `[kind, amount]`, oldest first. */
export const ledgerOf = async (diner) =>
  (await allItems(diner, '/wallet')).map(({ kind, amount }) => [kind, amount]).reverse();

/** A payment as it is recorded. Unlike reading it by its id, this doesn't ask the gateway. */
export const recorded = async (diner, { id }) =>
  (await allItems(diner, '/payments')).find((each) => each.id === id);
