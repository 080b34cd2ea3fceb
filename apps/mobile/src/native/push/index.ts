export { createLocalPush } from './localPush';
export { systemAlerts } from './systemAlerts';
export type * from './types';
