import { createSlice } from '@reduxjs/toolkit';

const SIGNED_OUT = { isRestored: true, user: null, memberships: [], companyId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT, isRestored: false },
  reducers: {
    /** The payload is `{ session, cache, entries, uploads, unreadableValues }`, so that the slices change together. */
    sessionOpened: (state, { payload }) => ({ ...payload.session, isRestored: true }),
    accountReceived(state, { payload: { user, memberships } }) {
      Object.assign(state, { user, memberships });
    },
    /** After a forced sign-out, the payload is `{ email, unsyncedCount, isAccountDeleted }`. */
    sessionClosed: (state, { payload: expiredSession }) => ({ ...SIGNED_OUT, expiredSession }),
  },
});

export const { sessionOpened, accountReceived, sessionClosed } = sessionSlice.actions;
