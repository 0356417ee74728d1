import { createReminder } from '@hoistbook/server/src/controllers/reminderController.js';

import { getTimeOnDay } from './demoTime.js';

/** `orderStatus` links the newest order with that status, or with `linksCustomerOnly` its customer. */
const DEMO_REMINDERS = [
  { title: 'Return the brake cores', dueDay: -2, dueHour: 10, done: true },
  { title: 'Call about the quote', dueDay: -1, dueHour: 16, orderStatus: 'awaiting_approval', kind: 'quoteFollowUp' },
  { title: 'Check that the parts arrived', dueDay: 0, dueHour: 16, orderStatus: 'in_progress' },
  {
    title: 'Ask how the repair is holding up',
    dueDay: 4,
    dueHour: 9,
    orderStatus: 'delivered',
    linksCustomerOnly: true,
  },
  { title: 'Book the yearly lift inspection', dueDay: 37, dueHour: 9 },
];

function findNewestOrder(db, companyId, status) {
  return db.queryRow(
    `SELECT id, customer_id AS "customerId" FROM orders
     WHERE company_id = $1 AND status = $2 ORDER BY number DESC LIMIT 1`,
    [companyId, status],
  );
}

export async function seedDemoReminders(db, { company, write }) {
  for (const { dueDay, dueHour, orderStatus, linksCustomerOnly, ...fields } of DEMO_REMINDERS) {
    const order = orderStatus && (await findNewestOrder(db, company.id, orderStatus));
    const body = {
      ...fields,
      dueAt: new Date(getTimeOnDay(dueDay, dueHour)).toISOString(),
      orderId: linksCustomerOnly ? null : order?.id,
      customerId: order?.customerId,
    };
    await write(createReminder, { body, writtenAt: new Date().toISOString() });
  }
}
