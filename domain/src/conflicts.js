// Conflicts are decided for each field. A write has `baseValues`: the values that its user saw.

import { areValuesEqual, listEditableFieldNames, pickEditableFields, pickFields } from './records.js';

// The fields of a group are only valid together, so they win or lose together.
const FIELD_GROUPS = [
  ['unitPrice', 'listUnitPrice', 'hasFlatPrice', 'hasOwnPrice'],
  ['taxRate', 'hasOwnTaxRate'],
  ['orderId', 'customerId'],
  ['plate', 'hasPlate'],
  ['holdReason', 'holdUntil'],
];

function listGroupedNames(fieldName) {
  return FIELD_GROUPS.find((fieldNames) => fieldNames.includes(fieldName)) ?? [fieldName];
}

/** Returns the values of `record` that restore its fields `fieldNames`. */
export function pickGroupedFields(recordType, record, fieldNames) {
  return pickEditableFields(recordType, pickFields(record, fieldNames.flatMap(listGroupedNames)));
}

/** Returns the values with which a create restores the deleted `record`. */
export function pickRestorableValues(recordType, record) {
  return { ...pickEditableFields(recordType, record), createdAt: record.createdAt };
}

/** Lists the fields of `baseValues` that have another value in `record`. */
export function listChangedFieldNames(recordType, record, baseValues) {
  return Object.keys(pickEditableFields(recordType, baseValues)).filter(
    (fieldName) => !areValuesEqual(record[fieldName], baseValues[fieldName]),
  );
}

/** Two phones that each record an arrival agree, although their times differ. */
function areValuesCompatible(fieldName, storedValue, newValue) {
  return areValuesEqual(storedValue, newValue) || (fieldName === 'arrivedAt' && Boolean(storedValue && newValue));
}

/**
 * Decides an edit of `record` to `values`. `getEdit(fieldName).writtenAt` is when the stored value was written.
 * Returns `refusedNames`, whose stored value is newer, and `overwrittenNames`, whose stored value is replaced unseen.
 * Without `baseValues`, the later write wins for the whole record.
 */
export function decideEdit({ record, values, baseValues, writtenAt, getEdit }) {
  const fieldNames = Object.keys(values);
  if (!baseValues) {
    return { refusedNames: writtenAt < record.updatedAt ? fieldNames : [], overwrittenNames: [] };
  }
  const conflictingNames = fieldNames.filter(
    (name) => !areValuesEqual(record[name], baseValues[name]) && !areValuesCompatible(name, record[name], values[name]),
  );
  const newerNames = conflictingNames.filter((name) => writtenAt < getEdit(name).writtenAt).flatMap(listGroupedNames);
  return {
    refusedNames: fieldNames.filter((name) => newerNames.includes(name)),
    overwrittenNames: conflictingNames.filter((name) => !newerNames.includes(name)),
  };
}

/** Like `decideEdit`, for a delete of `record`, which replaces all of its values. */
export function decideDeletion({ recordType, record, baseValues, writtenAt, getEdit }) {
  if (!baseValues) {
    return {
      refusedNames: writtenAt < record.updatedAt ? listEditableFieldNames(recordType) : [],
      overwrittenNames: [],
    };
  }
  const overwrittenNames = listChangedFieldNames(recordType, record, baseValues);
  return { refusedNames: overwrittenNames.filter((name) => writtenAt < getEdit(name).writtenAt), overwrittenNames };
}

/**
 * Lists those of `fieldNames` whose value in `record` a user had not seen at `seenAt`. A field of `baseValues` is
 * compared by value, and any other by the time of its edit.
 */
export function listUnseenFieldNames({ record, fieldNames, baseValues = {}, seenAt, getEdit }) {
  return fieldNames.filter((name) =>
    name in baseValues ? !areValuesEqual(record[name], baseValues[name]) : getEdit(name).writtenAt > seenAt,
  );
}

/** Returns `{ recordType, record }` for each record of `recordsByType`, such as `{ line: order.lines }`. */
function listTypedRecords(recordsByType) {
  return Object.entries(recordsByType).flatMap(([recordType, records]) =>
    records.map((record) => ({ recordType, record })),
  );
}

/** Returns the records that are deleted together with `order`. */
export function listOrderChildren(order, reminders) {
  return listTypedRecords({ line: order.lines, note: order.notes, media: order.media, reminder: reminders });
}

/** Returns the records that are deleted together with their customer. */
export function listCustomerChildren(vehicles, reminders) {
  return listTypedRecords({ vehicle: vehicles, reminder: reminders });
}

export function buildBaseChildren(children) {
  return Object.fromEntries(
    children.map(({ recordType, record }) => [record.id, pickEditableFields(recordType, record)]),
  );
}

/** Returns the `children` that were added or changed after the user saw `baseChildren`. */
export function listUnseenChildren(children, baseChildren) {
  return children.filter(({ recordType, record }) => {
    const baseValues = baseChildren[record.id];
    return !baseValues || listChangedFieldNames(recordType, record, baseValues).length > 0;
  });
}
