import { createSelector } from '@reduxjs/toolkit';

import { isCreate } from './entryLinks';
import { OPERATIONS } from './operations';
import { selectTables } from './recordSelectors';
import { selectCompany } from './sessionSelectors';

const selectOutbox = (state) => state.outbox;

/** The waiting and rejected entries of all of the user's companies. */
export const selectUnsyncedEntries = createSelector([selectOutbox], (entries) =>
  entries.filter((entry) => !entry.isAccepted),
);

export const selectRejectedEntries = createSelector([selectUnsyncedEntries], (entries) =>
  entries.filter((entry) => entry.rejection),
);

/** The number of changes, photos and videos that exist only on this phone. */
export const selectUnsyncedCount = (state) => selectUnsyncedEntries(state).length + state.uploads.length;

export function selectHasUnsyncedCreate(state, recordId) {
  return selectUnsyncedEntries(state).some((entry) => isCreate(entry) && entry.payload.id === recordId);
}

/** Returns the record or order item that an edit or delete applies to, and undefined for any other write. */
export function selectEditedRecord(state, { type, payload }) {
  return OPERATIONS[type].findEditedRecord?.({ ...selectTables(state), company: selectCompany(state) }, payload);
}
