export * from './NotifyAdminsButton';
export * from './SubscriptionNotice';
export * from './SubscriptionRequired';
export * from './useRenewalWarning';
