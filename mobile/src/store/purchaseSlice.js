// The stored purchase whose verification has failed so far, as `{ userId, purchase }`.

import { createSlice } from '@reduxjs/toolkit';

import { selectUserId } from './sessionSelectors';
import { sessionClosed } from './sessionSlice';

export const purchaseSlice = createSlice({
  name: 'unconfirmedPurchase',
  initialState: null,
  reducers: {
    purchaseDeferred: (state, { payload }) => payload,
    purchaseResolved: () => null,
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => null),
});

export const { purchaseDeferred, purchaseResolved } = purchaseSlice.actions;

/** A verification can fail after its user has signed out. */
export function selectUnconfirmedPurchase(state) {
  const { userId, purchase } = state.unconfirmedPurchase ?? {};
  return userId === selectUserId(state) ? purchase : undefined;
}
