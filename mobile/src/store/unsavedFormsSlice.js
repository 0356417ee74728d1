import { createSlice } from '@reduxjs/toolkit';

/** The number of open forms that have unsaved input. */
export const unsavedFormsSlice = createSlice({
  name: 'unsavedFormCount',
  initialState: 0,
  reducers: {
    unsavedFormAdded: (count) => count + 1,
    unsavedFormRemoved: (count) => count - 1,
  },
});

export const { unsavedFormAdded, unsavedFormRemoved } = unsavedFormsSlice.actions;

export const selectHasUnsavedForm = (state) => state.unsavedFormCount > 0;
