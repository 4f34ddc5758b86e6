import { type Day } from '@aaiye/rules/time';
import { type Membership } from '@aaiye/schemas/membership';

export interface StoreSubscription {
  /** Stays the same across renewals. */
  id: string;
  planId: string;
  status: Membership['status'];
  currentPeriodEnd: Day;
}

/** The app stores' billing, as the server sees it. Each call throws if it can't get an answer. */
export interface SubscriptionStore {
  /** The subscription that a phone's proof of purchase is for, or null if the proof is false. */
  verify(proof: string): Promise<StoreSubscription | null>;
  /** Null if the store doesn't know it. */
  lookUp(subscriptionId: string): Promise<StoreSubscription | null>;
  /** The subscription that a notification is about. Nothing else in one is believed. */
  subscriptionIdIn(notification: Record<string, unknown>): unknown;
}
