import { getCustomerSearchColumn } from './customerModel.js';
import { queryOrders } from './orderQuery.js';

const STATE_CONDITIONS = { open: 'closed_at IS NULL', closed: 'closed_at IS NOT NULL' };

/** The subqueries do not refer to the order, so each runs once and is then a hash lookup. */
function buildTermCondition(patternParameter, { includesPhone, includesDocuments }) {
  const orderSearchColumn = includesDocuments ? 'search_text' : `split_part(search_text, E'\\n', 1)`;
  return `(
    ${orderSearchColumn} LIKE ${patternParameter}
    OR vehicle_id IN (SELECT id FROM vehicles WHERE company_id = $1 AND search_text LIKE ${patternParameter})
    OR customer_id IN (
      SELECT id FROM customers
      WHERE company_id = $1 AND ${getCustomerSearchColumn(includesPhone)} LIKE ${patternParameter}
    )
  )`;
}

/**
 * Lists orders, newest first: closed ones by closing time, others by number. `cursor` is the `[number, closedAt]` of
 * the previous page's last row. With `assigneeId`, open orders are limited to those assigned to that user. Each of
 * `patterns` must match the order, its vehicle or its customer.
 */
export function listOrders(db, filters) {
  const { companyId, state, status, closedBefore, vehicleId, customerId, assigneeId, patterns, cursor } = filters;
  const values = [];
  const addParameter = (value) => `$${values.push(value)}`;

  // Each combination of filters is its own prepared statement, so that each gets a plan with the right index.
  const conditions = [
    `company_id = ${addParameter(companyId)}`,
    STATE_CONDITIONS[state],
    status && `status = ${addParameter(status)}`,
    closedBefore && `closed_at < ${addParameter(closedBefore)}`,
    vehicleId && `vehicle_id = ${addParameter(vehicleId)}`,
    customerId && `customer_id = ${addParameter(customerId)}`,
    assigneeId && `(closed_at IS NOT NULL OR assigned_to = ${addParameter(assigneeId)})`,
    cursor && state === 'closed' && `(closed_at, number) < (${addParameter(cursor[1])}, ${addParameter(cursor[0])})`,
    cursor && state !== 'closed' && `number < ${addParameter(cursor[0])}`,
    ...patterns.map((pattern) => buildTermCondition(addParameter(pattern), filters)),
  ];
  return queryOrders(
    db,
    `WHERE ${conditions.filter(Boolean).join(' AND ')}
     ORDER BY ${state === 'closed' ? 'closed_at DESC, number DESC' : 'number DESC'}
     LIMIT ${addParameter(filters.rowCount)}`,
    values,
  );
}
