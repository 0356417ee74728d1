// Stored writes and uploads that this version of the app cannot read, each `{ key, text }`. They stay in storage until
// the user discards them, so that a later version can still send them.

import { createSlice } from '@reduxjs/toolkit';

import { sessionClosed, sessionOpened } from './sessionSlice';

export const unreadableValuesSlice = createSlice({
  name: 'unreadableValues',
  initialState: [],
  reducers: {
    unreadableValueRemoved: (values, { payload }) => values.filter(({ key }) => key !== payload.key),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (values, { payload }) => payload.unreadableValues ?? values)
      .addCase(sessionClosed, () => []),
});

export const { unreadableValueRemoved } = unreadableValuesSlice.actions;
