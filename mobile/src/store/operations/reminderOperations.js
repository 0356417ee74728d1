import { applyReminderChanges, linkReminder, omitFields } from '@hoistbook/domain';

import { defineRecordOperations } from './recordOperations';

const operations = defineRecordOperations({
  recordType: 'reminder',
  tableName: 'reminders',
  deriveFields: (reminder, editor) => linkReminder(reminder, editor.getRecord('orders', reminder.orderId)),
});

/** The server takes the customer from the order, whose customer can change while the write waits. */
function omitImpliedCustomer(operation) {
  const buildRequest = (payload) =>
    operation.buildRequest(payload.orderId ? omitFields(payload, ['customerId']) : payload);
  return { ...operation, buildRequest };
}

function updateReminder(editor, payload, write) {
  const reminder = editor.getRecord('reminders', payload.id);
  if (reminder) {
    operations.update.applyWrite(editor, applyReminderChanges(reminder, payload, write.updatedAt), write);
  }
}

export const reminderOperations = {
  createReminder: omitImpliedCustomer(operations.create),
  updateReminder: omitImpliedCustomer({ ...operations.update, applyWrite: updateReminder }),
  deleteReminder: operations.delete,
};
