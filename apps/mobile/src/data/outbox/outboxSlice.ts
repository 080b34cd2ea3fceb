import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from '../session/sessionSlice';
import { type OutboxEntry } from './writes';

interface OutboxState {
  /** A copy of what is on disk for the signed-in person, in sending order. */
  entries: OutboxEntry[];
  updatedElsewhereTitle: string | null;
}

const initialState: OutboxState = { entries: [], updatedElsewhereTitle: null };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxRead(state, { payload }: PayloadAction<OutboxEntry[]>) {
      state.entries = payload;
    },
    updatedElsewhere(state, { payload }: PayloadAction<string | null>) {
      state.updatedElsewhereTitle = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, () => initialState).addCase(sessionEnded, () => initialState),
});

export const { outboxRead, updatedElsewhere } = outboxSlice.actions;
