import { deleteRecord, getRecord, putRecord } from '../../store/recordTable';

/**
 * Defines the operations of a top-level record at `/<tableName>`. A payload has the record's `id` and changed fields.
 * `deriveFields(record)` returns the fields that the server computes.
 */
export function defineRecordOperations({ tableName, defaults, deriveFields = () => ({}) }) {
  const shared = { tableName, getRecordId: ({ id }) => id };
  const findEditedRecord = (tables, { id }) => getRecord(tables[tableName], id);
  const putPendingRecord = (tables, record) =>
    putRecord(tables[tableName], { ...record, ...deriveFields(record), isPending: true });

  return {
    create: {
      ...shared,
      buildRequest: (data) => ({ method: 'POST', url: `/${tableName}`, data }),
      apply(tables, payload, { updatedAt }) {
        if (!findEditedRecord(tables, payload)) {
          putPendingRecord(tables, { ...defaults, ...payload, createdAt: updatedAt, updatedAt });
        }
      },
    },
    update: {
      ...shared,
      findEditedRecord,
      buildRequest: ({ id, ...data }) => ({ method: 'PATCH', url: `/${tableName}/${id}`, data }),
      apply(tables, payload, { updatedAt }) {
        const record = findEditedRecord(tables, payload);
        if (record) {
          putPendingRecord(tables, { ...record, ...payload, updatedAt });
        }
      },
    },
    delete: {
      ...shared,
      findEditedRecord,
      buildRequest: ({ id }) => ({ method: 'DELETE', url: `/${tableName}/${id}` }),
      apply: (tables, { id }) => deleteRecord(tables[tableName], id),
    },
  };
}
