import {
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { api } from './api';
import { type DeviceServices } from './services';
import { type AppState, rootReducer } from './state';

export type AppDispatch = ThunkDispatch<AppState, DeviceServices, UnknownAction>;
export type AppStore = Omit<EnhancedStore<AppState>, 'dispatch'> & { dispatch: AppDispatch };

export function createAppStore(services: DeviceServices): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // Both checks walk every cached record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    devTools: false,
  });
}
