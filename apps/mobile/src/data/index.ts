export { api } from './api';
export { recordsFetched } from './cache/cacheReducer';
export { refresh } from './device/device';
export { captureRequested } from './device/deviceSlice';
export * from './hooks';
export { addressOnServer, callServer, type Failure, type FailureCode, failureCodeOf } from './http';
export { newId } from './ids';
export { discardEntry, queueWrite, retryEntries } from './outbox/outbox';
export { updatedElsewhere } from './outbox/outboxSlice';
export * from './outbox/selectors';
export { type OutboxEntry, type Write } from './outbox/writes';
export * from './risk';
export * from './selectors';
export { type DeviceServices } from './services';
export * from './session/formerCompanies';
export {
  eraseAccount,
  holdsDeviceKey,
  linkDevice,
  refreshAccount,
  signIn,
  signOut,
} from './session/session';
export { enterCompany } from './session/sessionSlice';
export { type AppState, type AppThunk } from './state';
export { type AppDispatch, type AppStore, createAppStore } from './store';
export { discardReplacedText, keepReplacedText, selectReplacedTexts } from './sync/replacedTexts';
export { startSync } from './sync/startSync';
export { watch } from './sync/watch';
