// An operation describes one type of queued write:
//   tableName                      The table of the record that the server answers with.
//   getRecordId(payload)           The id of that record.
//   buildRequest(payload)          Returns an axios config with JSON `data`, or with `body` for bytes.
//   apply(tables, payload, write)  Shows the write in an Immer draft of the tables. `write` is `{ updatedAt, userId }`.
//                                  It must tolerate a missing record, and a record that already has the change.
//   findEditedRecord(tables, payload)  For an edit or delete: the record whose `updatedAt` the write must not precede.
// The name of a type that adds, edits or removes a record starts with "create", "update" or "delete".

import { companyOperations } from './companyOperations';
import { customerOperations } from './customerOperations';
import { lineOperations } from './lineOperations';
import { mediaOperations } from './mediaOperations';
import { noteOperations } from './noteOperations';
import { orderOperations } from './orderOperations';
import { paymentOperations } from './paymentOperations';
import { quoteOperations } from './quoteOperations';
import { reminderOperations } from './reminderOperations';
import { vehicleOperations } from './vehicleOperations';

export const OPERATIONS = {
  ...companyOperations,
  ...customerOperations,
  ...lineOperations,
  ...mediaOperations,
  ...noteOperations,
  ...orderOperations,
  ...paymentOperations,
  ...quoteOperations,
  ...reminderOperations,
  ...vehicleOperations,
};
