export { createLocalBilling } from './localBilling';
export type { BillingService, PurchaseOutcome, RestoreOutcome } from './types';
