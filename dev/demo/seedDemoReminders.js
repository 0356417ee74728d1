import { createReminder } from '@hoistbook/server/src/controllers/reminderController.js';

import { getTimestampOnDay } from './demoTime.js';

/** `plate` links the newest order of that vehicle, or with `linksCustomerOnly` its customer. */
const DEMO_REMINDERS = [
  { title: 'Return the brake cores', dueDay: -2, dueHour: 10, done: true },
  { title: 'Call about the quote', dueDay: -1, dueHour: 16, plate: 'GHT-3320', kind: 'quoteFollowUp' },
  { title: 'Check that the hub has shipped', dueDay: 0, dueHour: 16, plate: '5RTE630' },
  {
    title: 'Ask how the repair is holding up',
    dueDay: 4,
    dueHour: 9,
    plate: 'KDS-2291',
    linksCustomerOnly: true,
  },
  { title: 'Book the yearly lift inspection', dueDay: 37, dueHour: 9 },
];

function findNewestOrder(db, companyId, plate) {
  return db.queryRow(
    `SELECT orders.id, orders.customer_id AS "customerId"
     FROM orders JOIN vehicles ON vehicles.id = orders.vehicle_id
     WHERE orders.company_id = $1 AND vehicles.plate = $2 ORDER BY orders.number DESC LIMIT 1`,
    [companyId, plate],
  );
}

export async function seedDemoReminders(db, { company, write }) {
  for (const { dueDay, dueHour, plate, linksCustomerOnly, ...fields } of DEMO_REMINDERS) {
    const order = plate && (await findNewestOrder(db, company.id, plate));
    const body = {
      ...fields,
      dueAt: getTimestampOnDay(dueDay, dueHour),
      orderId: linksCustomerOnly ? null : order?.id,
      customerId: order?.customerId,
    };
    await write(createReminder, { body, writtenAt: new Date().toISOString() });
  }
}
