// An operation describes one type of queued write:
//   kind                   "create", "update" or "delete" for a record of `recordType`, and "action" for any other.
//   tableName              The table of the record that the server returns.
//   getRecordId(payload)   The id of that record.
//   buildRequest(payload)  Returns an axios config with JSON `data`, or with `body` for bytes.
//   applyWrite(editor, payload, { updatedAt, userId, company })
//                          Makes the server's changes in a tables editor, with the rules of `domain`. It must tolerate
//                          a missing record, and a record that already has the change.
//   findEditedRecord(tables, payload)  Optional. The record that the write changes.
//   listChildren(tables, record)       Optional. The `{ recordType, record }` that a delete also deletes.
//   listParents(tables, payload)       Optional. The `{ recordType, record }` that a create needs.

import { companyOperations } from './companyOperations';
import { customerOperations } from './customerOperations';
import { foundWorkOperations } from './foundWorkOperations';
import { jobTemplateOperations } from './jobTemplateOperations';
import { lineOperations } from './lineOperations';
import { lostEditOperations } from './lostEditOperations';
import { mediaOperations } from './mediaOperations';
import { noteOperations } from './noteOperations';
import { orderOperations } from './orderOperations';
import { paymentOperations } from './paymentOperations';
import { quoteOperations } from './quoteOperations';
import { reminderOperations } from './reminderOperations';
import { statusOperations } from './statusOperations';
import { vehicleOperations } from './vehicleOperations';

export const OPERATIONS = {
  ...companyOperations,
  ...customerOperations,
  ...foundWorkOperations,
  ...jobTemplateOperations,
  ...lineOperations,
  ...lostEditOperations,
  ...mediaOperations,
  ...noteOperations,
  ...orderOperations,
  ...paymentOperations,
  ...quoteOperations,
  ...reminderOperations,
  ...statusOperations,
  ...vehicleOperations,
};

/** Returns the key of OPERATIONS that has `recordType` and `kind`. */
export function findOperationType(recordType, kind) {
  return Object.keys(OPERATIONS).find(
    (type) => OPERATIONS[type].recordType === recordType && OPERATIONS[type].kind === kind,
  );
}
