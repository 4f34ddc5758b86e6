import { type Membership, membershipApi } from '@aaiye/schemas/membership';
import { create } from 'zustand';

import { call } from '@/api/client';
import { type Purchase, type SubscriptionService } from '@/services/subscriptions';

import { serverUrl } from '../server-url';

export type Status = Membership['status'];

interface Question {
  kind: 'buy' | 'manage';
  answer(status?: Status): void;
}

/** What the StoreSheet is asking. */
export const useStoreQuestion = create<{ question?: Question }>(() => ({}));

async function ask(kind: Question['kind']): Promise<Status | undefined> {
  const status = await new Promise<Status | undefined>((answer) =>
    useStoreQuestion.setState({ question: { kind, answer } }),
  );
  useStoreQuestion.setState({ question: undefined });
  return status;
}

async function tellStore(path: string, change: object): Promise<Purchase> {
  const response = await fetch(`${serverUrl}/dev/store${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(change),
  });
  if (!response.ok) throw new Error('The test store refused that');
  return response.json();
}

let lastBought: Purchase | null = null;

/** The phone's store account is taken to be that of whichever member is signed in. */
async function ownPurchase(): Promise<Purchase | null> {
  const { membership } = await call(membershipApi.overview, {});
  const isRunning = membership && membership.status !== 'expired';
  return isRunning ? { proof: membership.externalSubscriptionId } : lastBought;
}

export const standInSubscriptions: SubscriptionService = {
  offer: async () => ({ planId: 'khaas-monthly', price: 299_00, months: 1 }),
  async subscribe() {
    const status = await ask('buy');
    if (!status) return null;
    lastBought = await tellStore('', { status });
    return lastBought;
  },
  async cancelRenewal() {
    const purchase = await ownPurchase();
    const status = await ask('manage');
    if (purchase && status) await tellStore(`/${purchase.proof}`, { status });
  },
  status: ownPurchase,
};
