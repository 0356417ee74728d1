import { createSlice } from '@reduxjs/toolkit';

import { sessionOpened } from './sessionSlice';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isOffline: false,
    /** The server refuses this version of the app. */
    isUpdateRequired: false,
    /** The last sync failed for a reason other than the connection. */
    hasSyncFailed: false,
    /** The cache in memory is ahead of the stored one, usually because the disk is full. */
    hasCacheSaveFailed: false,
    /** The server's clock minus the phone's. */
    clockOffsetMs: 0,
  },
  reducers: {
    /** The payload has the fields that changed. */
    connectionChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionOpened, (state) => {
      state.hasSyncFailed = false;
    }),
});

export const { connectionChanged } = connectionSlice.actions;
