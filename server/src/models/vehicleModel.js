import { buildVehicleSearchText } from '@hoistbook/domain';

import { getCustomerSearchColumn } from './customerModel.js';

const VEHICLE_COLUMNS = `
  id, company_id AS "companyId", customer_id AS "customerId", plate, vin, make, model, year, color, mileage,
  last_visit_at AS "lastVisitAt", declined_lines AS "declinedLines", search_text AS "searchText",
  created_at AS "createdAt", updated_at AS "updatedAt", sync_version AS "syncVersion"`;

function listWriteValues({ companyId, vehicle, writtenAt, syncVersion }) {
  const { id, customerId, plate, vin, make, model, year, color, mileage } = vehicle;
  const searchText = buildVehicleSearchText(vehicle);
  return [companyId, id, customerId, plate, vin, make, model, year, color, mileage, searchText, writtenAt, syncVersion];
}

export function findVehicle(db, { companyId, vehicleId }) {
  return db.queryRow(
    `SELECT ${VEHICLE_COLUMNS} FROM vehicles
     WHERE company_id = $1 AND id = $2 AND deleted_at IS NULL`,
    [companyId, vehicleId],
  );
}

export function findVehicleByPlate(db, { companyId, plate }) {
  return db.queryRow(
    `SELECT ${VEHICLE_COLUMNS} FROM vehicles
     WHERE company_id = $1 AND plate = $2 AND deleted_at IS NULL`,
    [companyId, plate],
  );
}

/** `cursor` is the `[plate]` of the previous page's last row. `patterns` match the plate and the customer. */
export function listVehicles(db, { companyId, patterns, includesPhone, cursor, rowCount }) {
  return db.queryRows(
    `SELECT ${VEHICLE_COLUMNS} FROM vehicles
     WHERE company_id = $1 AND deleted_at IS NULL AND plate > $2
       AND EXISTS (
         SELECT FROM customers WHERE company_id = $1 AND id = vehicles.customer_id
           AND vehicles.search_text || ' ' || ${getCustomerSearchColumn(includesPhone)} LIKE ALL ($3)
       )
     ORDER BY plate LIMIT $4`,
    [companyId, cursor?.[0] ?? '', patterns ?? [], rowCount],
  );
}

export function listChangedVehicles(db, { companyId, afterVersion, throughVersion }) {
  return db.queryRows(
    `SELECT ${VEHICLE_COLUMNS} FROM vehicles
     WHERE company_id = $1 AND sync_version > $2 AND sync_version <= $3 AND deleted_at IS NULL`,
    [companyId, afterVersion, throughVersion],
  );
}

export async function listCustomerVehicleIds(db, { companyId, customerId }) {
  const rows = await db.queryRows(
    'SELECT id FROM vehicles WHERE company_id = $1 AND customer_id = $2 AND deleted_at IS NULL',
    [companyId, customerId],
  );
  return rows.map((row) => row.id);
}

export async function insertVehicle(db, write) {
  await db.execute(
    `INSERT INTO vehicles (company_id, id, customer_id, plate, vin, make, model, year, color, mileage, search_text,
       created_at, updated_at, sync_version)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $12, $13)`,
    listWriteValues(write),
  );
}

export async function updateVehicle(db, write) {
  await db.execute(
    `UPDATE vehicles SET customer_id = $3, plate = $4, vin = $5, make = $6, model = $7, year = $8, color = $9,
       mileage = $10, search_text = $11, updated_at = $12, sync_version = $13
     WHERE company_id = $1 AND id = $2`,
    listWriteValues(write),
  );
}

/** Copies the order's intake mileage to its vehicle, unless a newer order has recorded one. */
export async function copyIntakeMileage(db, { companyId, orderId, syncVersion }) {
  await db.execute(
    `UPDATE vehicles SET mileage = orders.intake_mileage, sync_version = $3
     FROM orders
     WHERE orders.company_id = $1 AND orders.id = $2 AND orders.intake_mileage IS NOT NULL
       AND vehicles.company_id = $1 AND vehicles.id = orders.vehicle_id
       AND NOT EXISTS (
         SELECT FROM orders AS newer
         WHERE newer.company_id = $1 AND newer.vehicle_id = orders.vehicle_id AND newer.intake_mileage IS NOT NULL
           AND (newer.opened_at, newer.number) > (orders.opened_at, orders.number)
       )`,
    [companyId, orderId, syncVersion],
  );
}

/** Returns the vehicle of a deleted `order` to `previousMileage`, if only that order supplied its mileage. */
export async function revertIntakeMileage(db, { companyId, order, previousMileage, syncVersion }) {
  await db.execute(
    `UPDATE vehicles SET mileage = $4, sync_version = $5
     WHERE company_id = $1 AND id = $2 AND mileage = $3
       AND NOT EXISTS (SELECT FROM orders WHERE company_id = $1 AND vehicle_id = $2 AND intake_mileage = $3)`,
    [companyId, order.vehicleId, order.intakeMileage, previousMileage, syncVersion],
  );
}

/** Sets `lastVisitAt` to the time of the vehicle's latest delivery. */
export async function refreshLastVisit(db, { companyId, vehicleId, syncVersion }) {
  await db.execute(
    `UPDATE vehicles SET sync_version = $3, last_visit_at = (
       SELECT max(closed_at) FILTER (WHERE status = 'delivered') FROM orders WHERE company_id = $1 AND vehicle_id = $2
     )
     WHERE company_id = $1 AND id = $2`,
    [companyId, vehicleId, syncVersion],
  );
}

export async function softDeleteVehicles(db, { companyId, vehicleIds }) {
  await db.execute(
    `UPDATE vehicles SET deleted_at = now()
     WHERE company_id = $1 AND id = ANY ($2)`,
    [companyId, vehicleIds],
  );
}
