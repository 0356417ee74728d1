import { buildNewRecord, pickEditableFields } from '@hoistbook/domain';

import { getRecord, listRecordsByField } from '../recordTable';

/**
 * Defines the operations of a top-level record at `url`. A payload has the record's `id` and changed fields.
 * `deriveFields(record, editor)` returns the fields that the server computes.
 */
export function defineRecordOperations({ recordType, tableName, url = `/${tableName}`, deriveFields = () => ({}) }) {
  const shared = { recordType, tableName, getRecordId: ({ id }) => id };
  const findEditedRecord = (tables, { id }) => getRecord(tables[tableName], id);
  const putPendingRecord = (editor, record) =>
    editor.putRecord(tableName, { ...record, ...deriveFields(record, editor), isPending: true });

  return {
    create: {
      ...shared,
      kind: 'create',
      buildRequest: (data) => ({ method: 'POST', url, data }),
      applyWrite(editor, payload, { updatedAt, userId }) {
        if (!editor.getRecord(tableName, payload.id)) {
          putPendingRecord(editor, buildNewRecord(recordType, { ...payload, createdBy: userId }, updatedAt));
        }
      },
    },
    update: {
      ...shared,
      kind: 'update',
      findEditedRecord,
      buildRequest: ({ id, ...data }) => ({ method: 'PATCH', url: `${url}/${id}`, data }),
      applyWrite(editor, payload, { updatedAt }) {
        const record = editor.getRecord(tableName, payload.id);
        if (record) {
          putPendingRecord(editor, { ...record, ...pickEditableFields(recordType, payload), updatedAt });
        }
      },
    },
    delete: {
      ...shared,
      kind: 'delete',
      findEditedRecord,
      buildRequest: ({ id }) => ({ method: 'DELETE', url: `${url}/${id}` }),
      applyWrite: (editor, { id }) => editor.deleteRecord(tableName, id),
    },
  };
}

/** Deletes the records of `tableName` whose `fieldName` is `parentId`. */
export function deleteChildRecords(editor, tableName, fieldName, parentId) {
  for (const { id } of listRecordsByField(editor.tables[tableName], fieldName, parentId)) {
    editor.deleteRecord(tableName, id);
  }
}

/** The `listParents` of a create whose payload names a customer, and possibly a vehicle. */
export function listCustomerAndVehicle(tables, { customerId, vehicleId }) {
  return [
    { recordType: 'customer', record: getRecord(tables.customers, customerId) },
    { recordType: 'vehicle', record: getRecord(tables.vehicles, vehicleId) },
  ].filter(({ record }) => record);
}
