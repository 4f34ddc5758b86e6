import { day } from '@aaiye/schemas/fields';
import { expect, test } from 'vitest';

/** What the server relies on in any SubscriptionStore. See docs/gateways.md. */
export function subscriptionStoreContract({
  store,
  buy,
  cancelRenewal,
  passPeriod,
  notificationFor,
}) {
  const subscribe = async () => store.verify(await buy());

  test('a false proof and an unknown id give null', async () => {
    expect([await store.verify('made-up'), await store.lookUp('made-up')]).toEqual([null, null]);
  });

  test('each purchase is an active subscription of its own', async () => {
    const bought = await subscribe();
    expect(bought.status).toBe('active');
    expect(day.safeParse(bought.currentPeriodEnd).success).toBe(true);
    expect(await store.lookUp(bought.id)).toEqual(bought);
    expect((await subscribe()).id).not.toBe(bought.id);
  });

  test('a renewal keeps the id', async () => {
    const { id } = await subscribe();
    await passPeriod(id);
    expect(await store.lookUp(id)).toMatchObject({ id, status: 'active' });
  });

  test('a cancelled subscription keeps its period, then expires', async () => {
    const bought = await subscribe();
    await cancelRenewal(bought.id);
    expect(await store.lookUp(bought.id)).toEqual({ ...bought, status: 'cancelledPendingEnd' });
    await passPeriod(bought.id);
    expect((await store.lookUp(bought.id)).status).toBe('expired');
  });

  test('a notification names its subscription, and an empty one names none', async () => {
    const { id } = await subscribe();
    expect(store.subscriptionIdIn(await notificationFor(id))).toBe(id);
    expect(store.subscriptionIdIn({})).toBeFalsy();
  });
}
