import { buildVehicleSearchText, ORDER_SUMMARY_FIELDS } from '@hoistbook/domain';

import { defineTable } from '../database/defineTable.js';
import { buildContainsPattern, getSearchColumn } from './searchSql.js';

const vehicles = defineTable('vehicles', {
  fields: {
    id: 'uuid',
    companyId: 'uuid',
    customerId: 'uuid',
    plate: 'text',
    hasPlate: 'boolean',
    vin: 'text',
    make: 'text',
    model: 'text',
    year: 'integer',
    color: 'text',
    mileage: 'integer',
    lastVisitAt: 'timestamp',
    declinedLines: 'json',
    searchText: 'text',
    createdAt: 'timestamp',
    updatedAt: 'timestamp',
    syncVersion: 'integer',
  },
});

export const VEHICLE_SUMMARY_JSON = vehicles.buildJsonObject(ORDER_SUMMARY_FIELDS.vehicle);

export function findVehicle(db, { companyId, vehicleId }) {
  return db.queryRow(
    `SELECT ${vehicles.selectList} FROM vehicles
     WHERE company_id = $1 AND id = $2 AND deleted_at IS NULL`,
    [companyId, vehicleId],
  );
}

export function findVehicleByPlate(db, { companyId, plate }) {
  return db.queryRow(
    `SELECT ${vehicles.selectList} FROM vehicles
     WHERE company_id = $1 AND plate = $2 AND deleted_at IS NULL`,
    [companyId, plate],
  );
}

/** `cursor` is the `[plate]` of the previous page's last row. */
export function listVehicles(db, { companyId, cursor, rowCount }) {
  return db.queryRows(
    `SELECT ${vehicles.selectList} FROM vehicles
     WHERE company_id = $1 AND deleted_at IS NULL AND plate > $2
     ORDER BY plate LIMIT $3`,
    [companyId, cursor?.[0] ?? '', rowCount],
  );
}

/** `terms` match the vehicle and its customer. The trigram indexes find candidates for the first of them. */
export function searchVehicles(db, { companyId, terms, includesPrivateText, cursor, rowCount }) {
  const patterns = terms.map(buildContainsPattern);
  const searchColumn = getSearchColumn('vehicles', includesPrivateText);
  return db.queryRows(
    `WITH candidates AS MATERIALIZED (
       SELECT * FROM vehicles WHERE company_id = $1 AND search_text LIKE $4
       UNION ALL
       SELECT * FROM vehicles WHERE search_text NOT LIKE $4
         AND customer_id = ANY (ARRAY(SELECT id FROM customers WHERE company_id = $1 AND search_text LIKE $4))
     )
     SELECT ${vehicles.selectList} FROM candidates AS vehicles
     WHERE company_id = $1 AND deleted_at IS NULL AND plate > $2
       AND (${searchColumn} LIKE ALL ($5) OR concat_ws(' ', ${searchColumn}, (
         SELECT ${getSearchColumn('customers', includesPrivateText)} FROM customers
         WHERE company_id = $1 AND id = vehicles.customer_id
       )) LIKE ALL ($5))
     ORDER BY plate LIMIT $3`,
    [companyId, cursor?.[0] ?? '', rowCount, patterns[0], patterns],
  );
}

export function listChangedVehicles(db, { companyId, afterVersion, throughVersion }) {
  return db.queryRows(
    `SELECT ${vehicles.selectList} FROM vehicles
     WHERE company_id = $1 AND sync_version > $2 AND sync_version <= $3 AND deleted_at IS NULL`,
    [companyId, afterVersion, throughVersion],
  );
}

export function listCustomerVehicles(db, { companyId, customerId }) {
  return db.queryRows(
    `SELECT ${vehicles.selectList} FROM vehicles WHERE company_id = $1 AND customer_id = $2 AND deleted_at IS NULL`,
    [companyId, customerId],
  );
}

export function insertVehicle(db, vehicle) {
  return vehicles.insertRow(db, { ...vehicle, searchText: buildVehicleSearchText(vehicle) });
}

export function updateVehicle(db, vehicle) {
  return vehicles.updateRow(db, { ...vehicle, searchText: buildVehicleSearchText(vehicle) });
}

/** For the fields that follow from the vehicle's orders. */
export const { updateRow: updateDerivedFields } = vehicles;

export async function softDeleteVehicles(db, { companyId, vehicleIds }) {
  await db.execute(
    `UPDATE vehicles SET deleted_at = now()
     WHERE company_id = $1 AND id = ANY ($2)`,
    [companyId, vehicleIds],
  );
}
