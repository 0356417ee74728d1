import { buildOrderSearchText, calculateOrderAmounts, isOrderOpen } from '@hoistbook/domain';

import { CHILDREN_JSON, queryOrders } from './orderQuery.js';

export async function findOrder(db, { companyId, orderId }) {
  const [order] = await queryOrders(db, 'WHERE company_id = $1 AND id = $2', [companyId, orderId]);
  return order;
}

/**
 * Returns every order that changed after `baseVersion`, because the client may have cached it. Of the older ones it
 * returns those that are open, closed after `closedAfter`, or (with `includesBalances`) not settled.
 */
export function listChangedOrders(
  db,
  { companyId, afterVersion, throughVersion, baseVersion, closedAfter, includesBalances },
) {
  return queryOrders(
    db,
    `WHERE company_id = $1 AND sync_version > $2 AND sync_version <= $3
       AND (sync_version > $4 OR closed_at IS NULL OR closed_at > $5 OR ($6 AND balance_due <> 0))`,
    [companyId, afterVersion, throughVersion, baseVersion, closedAfter, includesBalances],
  );
}

/** Counts the open orders that belong to `customerId` or are for one of `vehicleIds`. */
export async function countOpenOrders(db, { companyId, customerId, vehicleIds }) {
  const { count } = await db.queryRow(
    `SELECT count(*) FROM orders
     WHERE company_id = $1 AND closed_at IS NULL AND (customer_id = $2 OR vehicle_id = ANY ($3))`,
    [companyId, customerId, vehicleIds],
  );
  return count;
}

export async function insertOrder(db, { companyId, order, writtenAt, syncVersion }) {
  const { id, number, customerId, vehicleId, complaint, intakeMileage, assignedTo, promisedAt } = order;
  await db.execute(
    `INSERT INTO orders (company_id, id, number, customer_id, vehicle_id, complaint, intake_mileage, assigned_to,
       promised_at, opened_at, updated_at, sync_version, search_text)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10, $11, $12)`,
    [
      companyId,
      id,
      number,
      customerId,
      vehicleId,
      complaint,
      intakeMileage,
      assignedTo,
      promisedAt,
      writtenAt,
      syncVersion,
      buildOrderSearchText(order),
    ],
  );
}

export async function updateIntake(db, { companyId, order, writtenAt, syncVersion }) {
  const { id, complaint, intakeMileage, assignedTo, promisedAt } = order;
  await db.execute(
    `UPDATE orders SET complaint = $3, intake_mileage = $4, assigned_to = $5, promised_at = $6, updated_at = $7,
       sync_version = $8, search_text = $9
     WHERE company_id = $1 AND id = $2`,
    [
      companyId,
      id,
      complaint,
      intakeMileage,
      assignedTo,
      promisedAt,
      writtenAt,
      syncVersion,
      buildOrderSearchText(order),
    ],
  );
}

export async function updateStatus(db, { companyId, orderId, status, statusBeforeCancel, closedAt }) {
  await db.execute(
    `UPDATE orders SET status = $3, status_before_cancel = $4, closed_at = $5
     WHERE company_id = $1 AND id = $2`,
    [companyId, orderId, status, statusBeforeCancel, closedAt],
  );
}

/** Stores what follows from the order's children: the amounts, the search text, and for an open order their copy. */
export async function updateDerivedFields(db, { companyId, orderId, syncVersion }) {
  const { children, ...fields } = await db.queryRow(
    `SELECT number, complaint, status, ${CHILDREN_JSON} AS children FROM orders WHERE company_id = $1 AND id = $2`,
    [companyId, orderId],
  );
  const order = { ...fields, ...children };
  const { subtotal, taxTotal, total, balanceDue } = calculateOrderAmounts(order);
  const childrenValues = isOrderOpen(order) ? [children, syncVersion] : [null, null];
  await db.execute(
    `UPDATE orders
     SET subtotal = $3, tax_total = $4, total = $5, balance_due = $6, sync_version = $7, search_text = $8,
       children = $9, children_version = $10
     WHERE company_id = $1 AND id = $2`,
    [
      companyId,
      orderId,
      subtotal,
      taxTotal,
      total,
      balanceDue,
      syncVersion,
      buildOrderSearchText(order),
      ...childrenValues,
    ],
  );
}

/** For a change to children that restamps no order. */
export async function discardChildrenCopies(db, companyId) {
  await db.execute(
    'UPDATE orders SET children = NULL, children_version = NULL WHERE company_id = $1 AND closed_at IS NULL',
    [companyId],
  );
}

export async function deleteOrder(db, { companyId, orderId }) {
  await db.execute('DELETE FROM orders WHERE company_id = $1 AND id = $2', [companyId, orderId]);
}

/** Finds the order that has the row `childId` in `childTable`, which must be a constant such as "notes". */
export async function findOrderByChild(db, { companyId, childTable, childId }) {
  const [order] = await queryOrders(
    db,
    `WHERE company_id = $1 AND id = (SELECT order_id FROM ${childTable} WHERE company_id = $1 AND id = $2)`,
    [companyId, childId],
  );
  return order;
}
