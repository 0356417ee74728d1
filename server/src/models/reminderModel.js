// A phone may not have the linked order or, for another company, the customer. So a reminder names both.
const REMINDER_COLUMNS = `
  id, company_id AS "companyId", title, due_at AS "dueAt", done, order_id AS "orderId", customer_id AS "customerId",
  kind, created_by AS "createdBy", created_at AS "createdAt", updated_at AS "updatedAt", sync_version AS "syncVersion",
  (SELECT number FROM orders WHERE company_id = reminders.company_id AND id = reminders.order_id) AS "orderNumber",
  (SELECT name FROM customers WHERE company_id = reminders.company_id AND id = reminders.customer_id) AS "customerName"`;

function listWriteValues({ companyId, reminder, writtenAt, syncVersion }) {
  const { id, title, dueAt, done, orderId, customerId } = reminder;
  return [companyId, id, title, dueAt, done, orderId, customerId, writtenAt, syncVersion];
}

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

export async function insertReminder(db, write) {
  await db.execute(
    `INSERT INTO reminders (company_id, id, title, due_at, done, order_id, customer_id, created_at, updated_at,
       sync_version, kind, created_by)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8, $9, $10, $11)`,
    [...listWriteValues(write), write.reminder.kind, write.reminder.createdBy],
  );
}

export async function updateReminder(db, write) {
  await db.execute(
    `UPDATE reminders SET title = $3, due_at = $4, done = $5, order_id = $6, customer_id = $7, updated_at = $8,
       sync_version = $9
     WHERE company_id = $1 AND id = $2`,
    listWriteValues(write),
  );
}

export async function completeQuoteFollowUps(db, { companyId, orderId, syncVersion }) {
  await db.execute(
    `UPDATE reminders SET done = true, sync_version = $3
     WHERE company_id = $1 AND order_id = $2 AND kind = 'quoteFollowUp' AND NOT done`,
    [companyId, orderId, syncVersion],
  );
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
