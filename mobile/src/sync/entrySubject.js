import { OPERATIONS } from '../store/operations';
import { selectEditedRecord } from '../store/outboxSelectors';
import { selectOrderVehicle, selectTables } from '../store/recordSelectors';
import { getRecord } from '../store/recordTable';
import { formatOrderTitle, formatPlate, joinDetails } from '../utils/textFormat';

/** Returns the customer, vehicle, order or reminder that a write changes. */
export function selectEntryRecord(state, { type, payload }) {
  const { tableName, getRecordId } = OPERATIONS[type];
  return tableName === 'company' ? undefined : getRecord(selectTables(state)[tableName], getRecordId(payload));
}

export function selectRecordName(state, entry) {
  const record = selectEntryRecord(state, entry);
  if (!record) {
    return undefined;
  }
  if (OPERATIONS[entry.type].tableName !== 'orders') {
    return record.name ?? record.title ?? formatPlate(record);
  }
  const lineDescription = selectEditedRecord(state, entry)?.description;
  return joinDetails(
    record.number && formatOrderTitle(record),
    formatPlate(selectOrderVehicle(state, record)),
    lineDescription,
  );
}

/**
 * Returns `entry` with the current name of its record. `nextState` has the write and `state` does not: a created record
 * is only in the one, and a deleted record only in the other.
 */
export function updateSubject(entry, { state, nextState }) {
  const subject = selectRecordName(state, entry) ?? selectRecordName(nextState, entry) ?? entry.subject;
  return subject === entry.subject ? entry : { ...entry, subject };
}
