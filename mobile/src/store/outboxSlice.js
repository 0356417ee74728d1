// The user's writes that the server has not accepted yet, oldest first, for all of the user's companies.
// An entry is `{ id, sequence, companyId, type, payload, updatedAt, serverErrorCount, rejection }`.
// `rejection` is null while the entry waits, and `{ code, details }` once the server has refused it.

import { createSlice } from '@reduxjs/toolkit';

import { sessionClosed, sessionOpened } from './sessionSlice';

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    entriesSaved(entries, { payload: savedEntries }) {
      const otherEntries = entries.filter((entry) => !savedEntries.some(({ id }) => id === entry.id));
      return [...otherEntries, ...savedEntries].sort((left, right) => left.sequence - right.sequence);
    },
    entriesRemoved: (entries, { payload: entryIds }) => entries.filter((entry) => !entryIds.includes(entry.id)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (entries, { payload }) => payload.entries ?? entries)
      .addCase(sessionClosed, () => []),
});

export const { entriesSaved, entriesRemoved } = outboxSlice.actions;
