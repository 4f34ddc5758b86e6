export interface PlanOffer {
  planId: string;
  /** Paise for each period. */
  price: number;
  months: number;
}

/** The store's proof of a purchase. The server verifies it, and says what it is worth. */
export interface Purchase {
  proof: string;
}

/** The app store's own billing. */
export interface SubscriptionService {
  offer(): Promise<PlanOffer>;
  /** Null if the person backed out. */
  subscribe(): Promise<Purchase | null>;
  /** An app can't cancel by itself, so this opens the store's screen and waits for the return. */
  cancelRenewal(): Promise<void>;
  /** The subscription of the phone's store account, if it has one. */
  status(): Promise<Purchase | null>;
}
