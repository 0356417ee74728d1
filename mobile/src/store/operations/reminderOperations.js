import { defineRecordOperations } from './recordOperations';

const operations = defineRecordOperations({
  tableName: 'reminders',
  defaults: { done: false, orderId: null, customerId: null },
});

export const reminderOperations = {
  createReminder: {
    ...operations.create,
    apply: (tables, payload, write) => operations.create.apply(tables, { ...payload, createdBy: write.userId }, write),
  },
  updateReminder: operations.update,
  deleteReminder: operations.delete,
};
