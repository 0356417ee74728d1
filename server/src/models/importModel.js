import { buildCustomerSearchText, buildVehicleSearchText, resolvePlate } from '@hoistbook/domain';

const RECENT_IMPORT_COUNT = 10;

export async function insertImport(db, { companyId, importId, userId, writtenAt }) {
  await db.execute(
    'INSERT INTO imports (company_id, id, created_by, created_at) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING',
    [companyId, importId, userId, writtenAt],
  );
}

export function findImport(db, { companyId, importId }) {
  return db.queryRow('SELECT id FROM imports WHERE company_id = $1 AND id = $2', [companyId, importId]);
}

/** The counts are those of the records that still exist. */
export function listRecentImports(db, companyId) {
  const buildCount = (tableName) =>
    `(SELECT count(*) FROM ${tableName} WHERE company_id = $1 AND import_id = imports.id AND deleted_at IS NULL)`;
  return db.queryRows(
    `SELECT id, created_at AS "createdAt", (SELECT display_name FROM users WHERE id = created_by) AS "createdByName",
       ${buildCount('customers')} AS "customerCount", ${buildCount('vehicles')} AS "vehicleCount"
     FROM imports WHERE company_id = $1 ORDER BY created_at DESC LIMIT ${RECENT_IMPORT_COUNT}`,
    [companyId],
  );
}

export async function deleteImport(db, { companyId, importId }) {
  await db.execute('DELETE FROM imports WHERE company_id = $1 AND id = $2', [companyId, importId]);
}

export function findCompanyVersion(db, companyId) {
  return db.queryRow('SELECT sync_version AS "companyVersion" FROM companies WHERE id = $1', [companyId]);
}

/** Resolves to the `customers` and `vehicles` that changed after `afterVersion`, as an import compares them. */
export async function listStoredRecords(db, { companyId, afterVersion }) {
  const clauses = 'WHERE company_id = $1 AND sync_version > $2 AND deleted_at IS NULL ORDER BY sync_version';
  const customers = await db.queryRows(
    `SELECT true AS "isStored", id, external_id AS "externalId", name, phone, email, address, notes, tax_id AS "taxId",
       is_tax_exempt AS "isTaxExempt", payment_term_days AS "paymentTermDays"
     FROM customers ${clauses}`,
    [companyId, afterVersion],
  );
  const vehicles = await db.queryRows(
    `SELECT true AS "isStored", customer_id AS "customerId", CASE WHEN has_plate THEN plate END AS plate, vin, year, make,
       model, color, mileage
     FROM vehicles ${clauses}`,
    [companyId, afterVersion],
  );
  return { customers, vehicles };
}

export async function insertCustomers(db, { companyId, importId, writtenAt, syncVersion }, customers) {
  const rows = customers.map((customer) => ({ ...customer, searchText: buildCustomerSearchText(customer) }));
  await db.execute(
    `INSERT INTO customers (company_id, import_id, created_at, updated_at, sync_version, id, external_id, name, phone,
       email, address, notes, tax_id, is_tax_exempt, payment_term_days, search_text)
     SELECT $1, $2, $3, $3, $4, id, "externalId", name, phone,
       email, address, notes, "taxId", "isTaxExempt" IS TRUE, "paymentTermDays", "searchText"
     FROM json_to_recordset($5) AS batch (id uuid, "externalId" text, name text, phone text, email text, address text,
       notes text, "taxId" text, "isTaxExempt" boolean, "paymentTermDays" integer, "searchText" text)`,
    [companyId, importId, writtenAt, syncVersion, JSON.stringify(rows)],
  );
}

export async function insertVehicles(db, { companyId, importId, writtenAt, syncVersion }, vehicles) {
  const rows = vehicles
    .map((vehicle) => ({ ...vehicle, ...resolvePlate(vehicle, { hasPlate: Boolean(vehicle.plate) }) }))
    .map((vehicle) => ({ ...vehicle, searchText: buildVehicleSearchText(vehicle) }));
  await db.execute(
    `INSERT INTO vehicles (company_id, import_id, created_at, updated_at, sync_version, id, customer_id, plate, has_plate,
       vin, year, make, model, color, mileage, search_text)
     SELECT $1, $2, $3, $3, $4, batch.*
     FROM json_to_recordset($5) AS batch (id uuid, "customerId" uuid, plate text, "hasPlate" boolean,
       vin text, year integer, make text, model text, color text, mileage integer, "searchText" text)`,
    [companyId, importId, writtenAt, syncVersion, JSON.stringify(rows)],
  );
}

const buildAbsenceCondition = (tableName, column) =>
  `NOT EXISTS (SELECT FROM ${tableName} WHERE company_id = $1 AND ${column} = imported.id)`;

// The rows whose existence shows that someone has used an imported record.
const USAGE_REFERENCES = {
  vehicles: [
    ['field_edits', 'record_id'],
    ['orders', 'vehicle_id'],
  ],
  customers: [
    ['field_edits', 'record_id'],
    ['orders', 'customer_id'],
    ['reminders', 'customer_id'],
    ['vehicles', 'customer_id'],
  ],
};

/** `tableName` is "customers" or "vehicles". */
export async function listImportedIds(db, { companyId, importId, tableName }) {
  const rows = await db.queryRows(
    `SELECT id FROM ${tableName} WHERE company_id = $1 AND import_id = $2 AND deleted_at IS NULL`,
    [companyId, importId],
  );
  return rows.map((row) => row.id);
}

/** Deletes those of `recordIds` that nobody has edited or used. Resolves to their ids. */
export async function deleteUnusedRecords(db, { companyId, tableName, recordIds }) {
  const conditions = USAGE_REFERENCES[tableName].map((reference) => buildAbsenceCondition(...reference));
  const rows = await db.queryRows(
    `DELETE FROM ${tableName} AS imported
     WHERE company_id = $1 AND id = ANY ($2) AND deleted_at IS NULL AND updated_at = created_at
       AND ${conditions.join(' AND ')}
     RETURNING id`,
    [companyId, recordIds],
  );
  return rows.map((row) => row.id);
}
