import { defineTable } from '../database/defineTable.js';

const reminders = defineTable('reminders', {
  fields: {
    id: 'uuid',
    companyId: 'uuid',
    title: 'text',
    dueAt: 'timestamp',
    done: 'boolean',
    orderId: 'uuid',
    customerId: 'uuid',
    kind: 'text',
    createdBy: 'uuid',
    createdAt: 'timestamp',
    updatedAt: 'timestamp',
    syncVersion: 'integer',
  },
});

// A phone may not have the linked order or, for another company, the customer. So a reminder names both.
const REMINDER_COLUMNS = `
  ${reminders.selectList},
  (SELECT number FROM orders WHERE company_id = reminders.company_id AND id = reminders.order_id) AS "orderNumber",
  (SELECT name FROM customers WHERE company_id = reminders.company_id AND id = reminders.customer_id) AS "customerName"`;

export const { insertRow: insertReminder, updateRow: updateReminder } = reminders;

export function findReminder(db, { companyId, reminderId }) {
  return db.queryRow(
    `SELECT ${REMINDER_COLUMNS} FROM reminders
     WHERE company_id = $1 AND id = $2`,
    [companyId, reminderId],
  );
}

/** Lists pending reminders before done ones. `cursor` is the `[done, dueAt, id]` of the previous page's last row. */
export function listReminders(db, { companyId, cursor, rowCount }) {
  return db.queryRows(
    `SELECT ${REMINDER_COLUMNS} FROM reminders
     WHERE company_id = $1 AND (done, due_at, id) > ($2, $3, $4)
     ORDER BY done, due_at, id LIMIT $5`,
    [companyId, ...(cursor ?? [false, '-infinity', null]), rowCount],
  );
}

export function listPendingRemindersByCreator(db, { userId, companyIds, dueAfter, rowCount }) {
  return db.queryRows(
    `SELECT ${REMINDER_COLUMNS} FROM reminders
     WHERE created_by = $1 AND company_id = ANY ($2) AND due_at > $3 AND NOT done
     ORDER BY due_at LIMIT $4`,
    [userId, companyIds, dueAfter, rowCount],
  );
}

export function listChangedReminders(db, { companyId, afterVersion, throughVersion }) {
  return db.queryRows(
    `SELECT ${REMINDER_COLUMNS} FROM reminders
     WHERE company_id = $1 AND sync_version > $2 AND sync_version <= $3`,
    [companyId, afterVersion, throughVersion],
  );
}

/** Lists the reminders of `orderId` or of `customerId`. */
export function listLinkedReminders(db, { companyId, orderId, customerId }) {
  return db.queryRows(
    `SELECT ${reminders.selectList} FROM reminders WHERE company_id = $1 AND (order_id = $2 OR customer_id = $3)`,
    [companyId, orderId, customerId],
  );
}

export async function moveOrderReminders(db, { companyId, orderId, customerId, syncVersion }) {
  await db.execute('UPDATE reminders SET customer_id = $3, sync_version = $4 WHERE company_id = $1 AND order_id = $2', [
    companyId,
    orderId,
    customerId,
    syncVersion,
  ]);
}

/** Deletes the reminder `reminderId`, or the reminders of `orderId` or `customerId`, and leaves their tombstones. */
export async function deleteReminders(db, { companyId, reminderId, orderId, customerId, syncVersion }) {
  await db.execute(
    `WITH deleted AS (
       DELETE FROM reminders WHERE company_id = $1 AND (id = $2 OR order_id = $3 OR customer_id = $4) RETURNING id
     )
     INSERT INTO tombstones (company_id, record_type, record_id, sync_version)
     SELECT $1, 'reminder', id, $5 FROM deleted`,
    [companyId, reminderId, orderId, customerId, syncVersion],
  );
}
