import {
  buildOrderSearchText,
  CACHED_ORDER_DAYS,
  calculateOrderAmounts,
  calculateOrderBytes,
  DAY_MS,
  EMPTY_ORDER_CHILDREN,
  hasPermission,
} from '@hoistbook/domain';

import { EVENT_JSON } from './eventModel.js';
import { ordersTable, queryOrders } from './orderQuery.js';

const VISIT_COLUMNS = `id, status, opened_at AS "openedAt", arrived_at AS "arrivedAt", closed_at AS "closedAt",
  intake_mileage AS "intakeMileage", exit_mileage AS "exitMileage"`;

export async function findOrder(db, { companyId, orderId }) {
  const [order] = await queryOrders(db, 'WHERE company_id = $1 AND id = $2', [companyId, orderId]);
  return order;
}

/** Resolves to the orders that exist, in the sequence of `orderIds`. */
export async function listOrdersById(db, { companyId, orderIds }) {
  if (orderIds.length === 0) {
    return [];
  }
  const orders = await queryOrders(db, 'WHERE company_id = $1 AND id = ANY ($2)', [companyId, orderIds]);
  const ordersById = new Map(orders.map((order) => [order.id, order]));
  return orderIds.flatMap((id) => ordersById.get(id) ?? []);
}

/**
 * Lists the `{ id, syncVersion, sizeBytes }` of the next `rowCount` orders to sync. That is every order that changed
 * after `baseVersion`, because the client may have cached it. Of the older ones it lists those that are open, closed
 * within the cached period, or (for a `role` that sees balances) not settled.
 */
export function listChangedOrderSizes(
  db,
  { companyId, afterVersion, afterOrderId, maxVersion, baseVersion, role, rowCount },
) {
  const closedAfter = new Date(Date.now() - CACHED_ORDER_DAYS * DAY_MS);
  const includesBalances = hasPermission(role, 'manageDocuments');
  return db.queryRows(
    `SELECT id, sync_version AS "syncVersion", size_bytes AS "sizeBytes" FROM orders
     WHERE company_id = $1 AND sync_version BETWEEN $2 AND $8 AND (sync_version > $2 OR id > $3)
       AND (sync_version > $4 OR closed_at IS NULL OR closed_at > $5 OR ($6 AND balance_due <> 0))
     ORDER BY sync_version, id LIMIT $7`,
    [companyId, afterVersion, afterOrderId, baseVersion, closedAfter, includesBalances, rowCount, maxVersion],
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

/** Makes phones pull the orders of a deleted `customerId` or `vehicleIds`, whose summaries then replace those records. */
export async function updateSyncVersions(db, { companyId, customerId, vehicleIds, syncVersion }) {
  await db.execute(
    'UPDATE orders SET sync_version = $4 WHERE company_id = $1 AND (customer_id = $2 OR vehicle_id = ANY ($3))',
    [companyId, customerId, vehicleIds, syncVersion],
  );
}

export function listVehicleVisits(db, { companyId, vehicleId }) {
  return db.queryRows(`SELECT ${VISIT_COLUMNS} FROM orders WHERE company_id = $1 AND vehicle_id = $2`, [
    companyId,
    vehicleId,
  ]);
}

/** The `events` of a visit are those that have a `previousMileage`. */
export function listVehicleVisitsWithEvents(db, { companyId, vehicleId }) {
  return db.queryRows(
    `SELECT ${VISIT_COLUMNS},
       ARRAY(
         SELECT ${EVENT_JSON} FROM order_events
         WHERE company_id = $1 AND order_id = orders.id AND event_payload ? 'previousMileage' ORDER BY position
       ) AS events
     FROM orders WHERE company_id = $1 AND vehicle_id = $2`,
    [companyId, vehicleId],
  );
}

/** Resolves to the stored order's own fields. */
export async function insertOrder(db, order) {
  const sizeBytes = calculateOrderBytes({ ...order, ...EMPTY_ORDER_CHILDREN });
  return ordersTable.insertRecord(db, { ...order, searchText: buildOrderSearchText(order), sizeBytes });
}

/**
 * Stores `changes` to the order's own fields, and the amounts, search text and size that follow from its children.
 * Resolves to `order` with the stored fields. A changed `customerId` does not update its `customer`.
 */
export async function updateOrder(db, order, changes) {
  const changedOrder = { ...order, ...changes };
  const storedFields = await ordersTable.updateRecord(db, {
    ...changes,
    ...calculateOrderAmounts(changedOrder),
    companyId: order.companyId,
    id: order.id,
    searchText: buildOrderSearchText(changedOrder),
    sizeBytes: calculateOrderBytes(changedOrder),
  });
  return { ...order, ...storedFields };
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
