import { type Notification } from '@baton/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Clock {
  now: number;
  timeZone: string;
}

interface DeviceState extends Clock {
  languageTags: string[];
  isOnline: boolean;
  /** Preferences and half-typed text, as stored. */
  remembered: Record<string, unknown>;
  captureRequests: number;
  /** The latest notification to arrive live. */
  arrived: Notification | null;
  /** Counts the moments at which whatever waits for the network should try again. */
  wakeUps: number;
}

const initialState: DeviceState = {
  now: 0,
  timeZone: 'UTC',
  languageTags: [],
  isOnline: true,
  remembered: {},
  captureRequests: 0,
  arrived: null,
  wakeUps: 0,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    clockRead(state, { payload }: PayloadAction<Clock>) {
      Object.assign(state, payload);
    },
    deviceRead(
      state,
      { payload }: PayloadAction<Pick<DeviceState, 'languageTags' | 'remembered'>>,
    ) {
      Object.assign(state, payload);
    },
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    valueRemembered(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state.remembered[payload.key] = payload.value;
    },
    notificationArrived(state, { payload }: PayloadAction<Notification>) {
      state.arrived = payload;
    },
    wokenUp(state) {
      state.wakeUps += 1;
    },
    captureRequested(state) {
      state.captureRequests += 1;
    },
  },
});

export const {
  clockRead,
  deviceRead,
  connectionChanged,
  valueRemembered,
  notificationArrived,
  wokenUp,
  captureRequested,
} = deviceSlice.actions;
