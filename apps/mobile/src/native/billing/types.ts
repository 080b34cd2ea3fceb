import type { BillingPeriod, BillingStatus, PurchaseResult, RestoreResult } from '@baton/domain';

export type PurchaseOutcome = PurchaseResult['outcome'] | 'cancelled';
export type RestoreOutcome = RestoreResult['outcome'];

/** One company's way to a store. A call that cannot reach the store rejects. */
export interface BillingService {
  /** False for the local store, so that the screen can say so. */
  readonly takesPayment: boolean;
  /** The subscription, its history and the store's prices. */
  getStatus(): Promise<BillingStatus>;
  /** Buys the smallest pack with that many seats, once the buyer confirms in the store's sheet. */
  subscribe(seats: number, period?: BillingPeriod): Promise<PurchaseOutcome>;
  /** Never charges, extends, or moves a purchase to another company. */
  restore(): Promise<RestoreOutcome>;
  /** Cancels or resumes. The paid time stays either way. */
  setRenewal(renews: boolean): Promise<void>;
}
