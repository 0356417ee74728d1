import { getCustomerSearchColumn } from './customerModel.js';
import { ORDER_COLUMNS } from './orderColumns.js';

const STATE_CONDITIONS = { open: 'closed_at IS NULL', closed: 'closed_at IS NOT NULL' };

/**
 * Lists orders, newest first: closed ones by closing time, others by number. `cursor` is the `[number, closedAt]` of
 * the previous page's last row. With `assigneeId`, open orders are limited to those assigned to that user.
 */
export function listOrders(db, filters) {
  const { companyId, state, vehicleId, customerId, assigneeId, patterns, includesPhone, cursor, rowCount } = filters;
  const values = [];
  const addParameter = (value) => `$${values.push(value)}`;

  // Each combination of filters is its own prepared statement, so that each gets a plan with the right index.
  const conditions = [
    `company_id = ${addParameter(companyId)}`,
    STATE_CONDITIONS[state],
    vehicleId && `vehicle_id = ${addParameter(vehicleId)}`,
    customerId && `customer_id = ${addParameter(customerId)}`,
    assigneeId && `(closed_at IS NOT NULL OR assigned_to = ${addParameter(assigneeId)})`,
    cursor && state === 'closed' && `(closed_at, number) < (${addParameter(cursor[1])}, ${addParameter(cursor[0])})`,
    cursor && state !== 'closed' && `number < ${addParameter(cursor[0])}`,
    patterns &&
      `concat_ws(' ', number,
         (SELECT search_text FROM vehicles WHERE company_id = $1 AND id = orders.vehicle_id),
         (SELECT ${getCustomerSearchColumn(includesPhone)} FROM customers WHERE company_id = $1 AND id = orders.customer_id)
       ) LIKE ALL (${addParameter(patterns)})`,
  ];
  return db.queryRows(
    `SELECT ${ORDER_COLUMNS} FROM orders
     WHERE ${conditions.filter(Boolean).join(' AND ')}
     ORDER BY ${state === 'closed' ? 'closed_at DESC, number DESC' : 'number DESC'}
     LIMIT ${addParameter(rowCount)}`,
    values,
  );
}
