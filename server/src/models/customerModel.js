import { buildCustomerSearchText } from '@hoistbook/domain';

const CUSTOMER_COLUMNS = `
  id, company_id AS "companyId", name, phone, email, address, tax_id AS "taxId", notes, search_text AS "searchText",
  created_at AS "createdAt", updated_at AS "updatedAt", sync_version AS "syncVersion"`;

/** SQL for the part of a customer's search text that the caller may match. Its first word is the name. */
export function getCustomerSearchColumn(includesPhone) {
  return includesPhone ? 'customers.search_text' : `split_part(customers.search_text, ' ', 1)`;
}

function listWriteValues({ companyId, customer, writtenAt, syncVersion }) {
  const { id, name, phone, email, address, taxId, notes } = customer;
  const searchText = buildCustomerSearchText(customer);
  return [companyId, id, name, phone, email, address, taxId, notes, searchText, writtenAt, syncVersion];
}

export function findCustomer(db, { companyId, customerId }) {
  return db.queryRow(
    `SELECT ${CUSTOMER_COLUMNS} FROM customers
     WHERE company_id = $1 AND id = $2 AND deleted_at IS NULL`,
    [companyId, customerId],
  );
}

/** `cursor` is the `[name, id]` of the previous page's last row. */
export function listCustomers(db, { companyId, cursor, rowCount }) {
  return db.queryRows(
    `SELECT ${CUSTOMER_COLUMNS} FROM customers
     WHERE company_id = $1 AND deleted_at IS NULL AND (name, id) > ($2, $3)
     ORDER BY name, id LIMIT $4`,
    [companyId, ...(cursor ?? ['', null]), rowCount],
  );
}

/** The trigram indexes find candidates for the first of `patterns`; each candidate is then matched against all. */
export function searchCustomers(db, { companyId, patterns, includesPhone, cursor, rowCount }) {
  const searchColumn = getCustomerSearchColumn(includesPhone);
  return db.queryRows(
    `WITH candidates AS MATERIALIZED (
       SELECT * FROM customers WHERE company_id = $1 AND search_text LIKE $5
       UNION ALL
       SELECT * FROM customers WHERE company_id = $1 AND search_text NOT LIKE $5
         AND id = ANY (ARRAY(SELECT customer_id FROM vehicles WHERE company_id = $1 AND search_text LIKE $5))
     )
     SELECT ${CUSTOMER_COLUMNS} FROM candidates AS customers
     WHERE deleted_at IS NULL AND (name, id) > ($2, $3)
       AND (${searchColumn} LIKE ALL ($6) OR concat_ws(' ', ${searchColumn}, (
         SELECT string_agg(search_text, ' ') FROM vehicles
         WHERE company_id = $1 AND customer_id = customers.id AND deleted_at IS NULL
       )) LIKE ALL ($6))
     ORDER BY name, id LIMIT $4`,
    [companyId, ...(cursor ?? ['', null]), rowCount, patterns[0], patterns],
  );
}

export function listChangedCustomers(db, { companyId, afterVersion, throughVersion }) {
  return db.queryRows(
    `SELECT ${CUSTOMER_COLUMNS} FROM customers
     WHERE company_id = $1 AND sync_version > $2 AND sync_version <= $3 AND deleted_at IS NULL`,
    [companyId, afterVersion, throughVersion],
  );
}

export async function insertCustomer(db, write) {
  await db.execute(
    `INSERT INTO customers (company_id, id, name, phone, email, address, tax_id, notes, search_text,
       created_at, updated_at, sync_version)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10, $11)`,
    listWriteValues(write),
  );
}

export async function updateCustomer(db, write) {
  await db.execute(
    `UPDATE customers SET name = $3, phone = $4, email = $5, address = $6, tax_id = $7, notes = $8,
       search_text = $9, updated_at = $10, sync_version = $11
     WHERE company_id = $1 AND id = $2`,
    listWriteValues(write),
  );
}

export async function softDeleteCustomer(db, { companyId, customerId }) {
  await db.execute('UPDATE customers SET deleted_at = now() WHERE company_id = $1 AND id = $2', [
    companyId,
    customerId,
  ]);
}
