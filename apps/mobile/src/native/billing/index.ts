export { createLocalBilling, type LocalStorePorts } from './localBilling';
export type { BillingService, PurchaseOutcome, RestoreOutcome } from './types';
