import { createSelector } from '@reduxjs/toolkit';

import { OPERATIONS } from '../sync/operations';
import { selectTables } from './recordSelectors';
import { selectCompany } from './sessionSelectors';

export const selectOutbox = (state) => state.outbox;

/** The waiting and rejected entries of all of the user's companies. */
export const selectUnsyncedEntries = createSelector([selectOutbox], (entries) =>
  entries.filter((entry) => !entry.isAccepted),
);

export const selectRejectedEntries = createSelector([selectUnsyncedEntries], (entries) =>
  entries.filter((entry) => entry.rejection),
);

/** Returns the record or order item that an edit or delete applies to, and undefined for any other write. */
export function selectEditedRecord(state, { type, payload }) {
  return OPERATIONS[type].findEditedRecord?.({ ...selectTables(state), company: selectCompany(state) }, payload);
}
