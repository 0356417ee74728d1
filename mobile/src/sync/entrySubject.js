import { OPERATIONS } from '../store/operations';
import { applyEntries } from '../store/pendingTables';
import { selectTables } from '../store/recordSelectors';
import { getRecord } from '../store/recordTable';
import { selectCompany, selectUserId } from '../store/sessionSelectors';
import { formatOrderTitle, formatPlate, joinDetails } from '../utils/textFormat';

function findEntryRecord(tables, { type, payload }) {
  const { tableName, getRecordId } = OPERATIONS[type];
  return tableName === 'company' ? undefined : getRecord(tables[tableName], getRecordId(payload));
}

function findRecordName(tables, entry) {
  const { tableName, findEditedRecord } = OPERATIONS[entry.type];
  const record = findEntryRecord(tables, entry);
  if (!record) {
    return undefined;
  }
  if (tableName !== 'orders') {
    return record.name ?? record.title ?? formatPlate(record);
  }
  return joinDetails(
    record.number && formatOrderTitle(record),
    formatPlate(getRecord(tables.vehicles, record.vehicleId) ?? record.vehicle),
    findEditedRecord?.(tables, entry.payload)?.description,
  );
}

/** Returns the customer, vehicle, order or reminder that a write changes. */
export const selectEntryRecord = (state, write) => findEntryRecord(selectTables(state), write);

export const selectRecordName = (state, write) => findRecordName(selectTables(state), write);

/**
 * Returns `entries` with the current names of their records. `newEntries` are about to be applied: a record that they
 * create has a name only afterwards, and one that they delete only before.
 */
export function updateSubjects(state, entries, newEntries) {
  const tables = selectTables(state);
  const company = selectCompany(state);
  const openCompanyEntries = newEntries.filter((entry) => entry.companyId === company?.id);
  const nextTables = applyEntries(tables, openCompanyEntries, { company, userId: selectUserId(state) });
  return entries.map((entry) => {
    const subject = findRecordName(tables, entry) ?? findRecordName(nextTables, entry) ?? entry.subject;
    return subject === entry.subject ? entry : { ...entry, subject };
  });
}
