import { combineReducers, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { api } from './api';
import { cacheReducer } from './cache/cacheReducer';
import { deviceSlice } from './device/deviceSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { type DeviceServices } from './services';
import { sessionSlice } from './session/sessionSlice';

export const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  device: deviceSlice.reducer,
  cache: cacheReducer,
  outbox: outboxSlice.reducer,
  [api.reducerPath]: api.reducer,
});

export type AppState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, DeviceServices, UnknownAction>;
