export * from './billingService';
export * from './NotifyAdminsButton';
export { billingStatusOutdated, useBillingStatusQuery } from './subscriptionApi';
export * from './SubscriptionNotice';
export * from './SubscriptionRequired';
export * from './useRenewalWarning';
