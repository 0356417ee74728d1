import {
  buildBaseChildren,
  compareStrings,
  pickEditableFields,
  pickFields,
  pickRestorableValues,
} from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';

import { createOutboxFilter } from './createOutboxFilter';
import { isCreate } from './entryLinks';
import { findOperationType, OPERATIONS } from './operations';
import { selectTables } from './recordSelectors';
import { listRecords } from './recordTable';
import { selectCompany } from './sessionSelectors';

// An edit of these types stores its whole record, so that it can restore one that another phone deleted meanwhile.
const RESTORABLE_RECORD_TYPES = ['line', 'note', 'jobTemplate', 'reminder'];

/** The waiting and rejected entries of all of the user's companies. */
export const selectUnsyncedEntries = createOutboxFilter((entry) => !entry.isAccepted);

export const selectUnreadableValues = (state) => state.unreadableValues;

/** Returns a lost edit in the shape of a rejected entry, whose write restores the lost values. */
function convertLostEdit(lostEdit, tables) {
  const { id, companyId, recordType, recordId, orderId, lostValues, deletedRecord, writtenAt, winnerId } = lostEdit;
  const updateType = findOperationType(recordType, 'update');
  const { tableName, findEditedRecord } = OPERATIONS[updateType];
  const ids = { id: recordId, ...(tableName === 'orders' && orderId && { orderId }) };
  const needsCreate = RESTORABLE_RECORD_TYPES.includes(recordType) && deletedRecord && !findEditedRecord(tables, ids);
  return {
    id,
    companyId,
    type: needsCreate ? findOperationType(recordType, 'create') : updateType,
    payload: { ...ids, ...(needsCreate && deletedRecord), ...lostValues },
    updatedAt: writtenAt,
    rejection: { code: 'conflict', details: { winnerId } },
    isLostEdit: true,
  };
}

const selectLostEdits = createSelector([(state) => selectTables(state).lostEdits], (table) =>
  listRecords(table)
    .filter(({ recordType, lostValues }) => lostValues && findOperationType(recordType, 'update'))
    .sort((left, right) => compareStrings(left.writtenAt, right.writtenAt)),
);

/** The rejected entries of the outbox, and then the open company's edits that another phone replaced unseen. */
export const selectRejectedEntries = createSelector(
  [createOutboxFilter((entry) => entry.rejection), selectLostEdits, selectTables],
  (entries, lostEdits, tables) => [...entries, ...lostEdits.map((lostEdit) => convertLostEdit(lostEdit, tables))],
);

/** The waiting entries of all of the user's companies. */
export const selectUnsentEntries = createOutboxFilter((entry) => !entry.isAccepted && !entry.rejection);

/** The number of changes, photos and videos that exist only on this phone. */
export const selectUnsyncedCount = (state) =>
  selectUnsyncedEntries(state).length + state.uploads.length + state.unreadableValues.length;

export function selectHasUnsyncedCreate(state, recordId) {
  return selectUnsyncedEntries(state).some((entry) => isCreate(entry) && entry.payload.id === recordId);
}

/** Returns the record or order item that an edit or delete applies to, and undefined for any other write. */
export function selectEditedRecord(state, { type, payload }) {
  return OPERATIONS[type].findEditedRecord?.({ ...selectTables(state), company: selectCompany(state) }, payload);
}

/** Returns the `baseValues`, `baseChildren` and `baseRecord` of `write`: what the phone shows of the records it changes. */
export function selectWriteBase(state, write) {
  const { kind, recordType, listChildren } = OPERATIONS[write.type];
  const record = selectEditedRecord(state, write);
  if (!record || kind === 'action') {
    return {};
  }
  if (kind === 'update') {
    return {
      baseValues: pickFields(record, Object.keys(pickEditableFields(recordType, write.payload))),
      baseRecord: RESTORABLE_RECORD_TYPES.includes(recordType) ? pickRestorableValues(recordType, record) : undefined,
    };
  }
  const baseChildren = listChildren && buildBaseChildren(listChildren(selectTables(state), record));
  return { baseValues: pickEditableFields(recordType, record), baseChildren };
}
