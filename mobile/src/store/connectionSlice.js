import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // `clockOffsetMs` is the server's clock minus the phone's.
  initialState: { isOffline: false, clockOffsetMs: 0 },
  reducers: {
    connectionChanged(state, { payload: { isOffline } }) {
      state.isOffline = isOffline;
    },
    clockOffsetChanged(state, { payload: clockOffsetMs }) {
      state.clockOffsetMs = clockOffsetMs;
    },
  },
});

export const { connectionChanged, clockOffsetChanged } = connectionSlice.actions;
