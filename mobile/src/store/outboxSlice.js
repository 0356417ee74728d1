// The user's queued writes, oldest first, for all of the user's companies. An entry has these fields:
//   id                The request's Idempotency-Key.
//   batchId           Shared by the entries of one save.
//   sequence          The position in the outbox.
//   companyId
//   company           Its `name`, `currency` and `distanceUnit`, for when it is not open. Null in a migrated entry.
//   type, payload     The write. `type` is a key of OPERATIONS.
//   updatedAt         When the user made the write, on the server's clock.
//   baseValues        For an edit or delete: the values that the user saw. A delete also has `baseChildren`.
//   parentWrites      For a create: the writes that add its customer and vehicle again, should they be deleted.
//   subject           The record's name for the Sync screen. The record itself can be deleted by then.
//   serverErrorCount  The number of responses with status 500.
//   rejection         Null while the entry waits, and `{ code, details }` once the server has refused it.
//   isAccepted        The server accepted the entry while another company was open, so its own cache lacks the change.

import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { sessionClosed, sessionOpened } from './sessionSlice';

// Immer does not traverse a frozen array.
const replaceEntries = (state, { payload: entries }) => Object.freeze(entries);

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    outboxChanged: replaceEntries,
    /** The payload is the whole outbox, in which only the last entries are new. */
    outboxExtended: replaceEntries,
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (entries, { payload }) => payload.entries ?? entries)
      .addCase(sessionClosed, () => []),
});

export const { outboxChanged, outboxExtended } = outboxSlice.actions;

/** The revision is an object whose identity changes with every change to the outbox or the open company, except an append. */
export function reduceOutboxRevision(revision = {}, action) {
  return isAnyOf(outboxChanged, sessionOpened, sessionClosed)(action) ? {} : revision;
}
