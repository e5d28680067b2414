export type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed';

/** The app store's one-time premium unlock. Each call rejects when the store is unreachable. */
export interface Billing {
  /** The price as the store formats it. */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseOutcome>;
  /** Whether a past purchase was found. */
  restore(): Promise<boolean>;
}
