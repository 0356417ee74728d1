import { buildCustomerSearchText, ORDER_SUMMARY_FIELDS } from '@hoistbook/domain';

import { defineTable } from '../database/defineTable.js';
import { buildContainsPattern, getSearchColumn } from './searchSql.js';

const customers = defineTable('customers', {
  fields: {
    id: 'uuid',
    companyId: 'uuid',
    name: 'text',
    phone: 'text',
    email: 'text',
    address: 'text',
    taxId: 'text',
    notes: 'text',
    isTaxExempt: 'boolean',
    paymentTermDays: 'integer',
    searchText: 'text',
    createdAt: 'timestamp',
    updatedAt: 'timestamp',
    syncVersion: 'integer',
  },
});

export const CUSTOMER_SUMMARY_JSON = customers.buildJsonObject(ORDER_SUMMARY_FIELDS.customer);

export function findCustomer(db, { companyId, customerId }) {
  return db.queryRow(
    `SELECT ${customers.selectList} FROM customers
     WHERE company_id = $1 AND id = $2 AND deleted_at IS NULL`,
    [companyId, customerId],
  );
}

/** Resolves to `{ isTaxExempt }` of the order's customer, unless that customer is deleted. */
export function findOrderTaxExemption(db, { companyId, orderId }) {
  return db.queryRow(
    `SELECT is_tax_exempt AS "isTaxExempt" FROM customers
     WHERE company_id = $1 AND id = (SELECT customer_id FROM orders WHERE company_id = $1 AND id = $2)
       AND deleted_at IS NULL`,
    [companyId, orderId],
  );
}

/** `cursor` is the `[name, id]` of the previous page's last row. */
export function listCustomers(db, { companyId, cursor, rowCount }) {
  return db.queryRows(
    `SELECT ${customers.selectList} FROM customers
     WHERE company_id = $1 AND deleted_at IS NULL AND (name, id) > ($2, $3)
     ORDER BY name, id LIMIT $4`,
    [companyId, ...(cursor ?? ['', null]), rowCount],
  );
}

/** The trigram indexes find candidates for the first of `terms`; each candidate is then matched against all. */
export function searchCustomers(db, { companyId, terms, includesPrivateText, cursor, rowCount }) {
  const patterns = terms.map(buildContainsPattern);
  const searchColumn = getSearchColumn('customers', includesPrivateText);
  return db.queryRows(
    `WITH direct_matches AS (
       SELECT * FROM customers WHERE company_id = $1 AND search_text LIKE $5
     ), candidates AS MATERIALIZED (
       SELECT * FROM direct_matches
       UNION ALL
       SELECT * FROM customers WHERE company_id = $1 AND id = ANY (ARRAY(
         SELECT customer_id FROM vehicles WHERE company_id = $1 AND search_text LIKE $5
         EXCEPT SELECT id FROM direct_matches
       ))
     )
     SELECT ${customers.selectList} FROM candidates AS customers
     WHERE deleted_at IS NULL AND (name, id) > ($2, $3)
       AND (${searchColumn} LIKE ALL ($6) OR concat_ws(' ', ${searchColumn}, (
         SELECT string_agg(${getSearchColumn('vehicles', includesPrivateText)}, ' ') FROM vehicles
         WHERE company_id = $1 AND customer_id = customers.id AND deleted_at IS NULL
       )) LIKE ALL ($6))
     ORDER BY name, id LIMIT $4`,
    [companyId, ...(cursor ?? ['', null]), rowCount, patterns[0], patterns],
  );
}

export function listChangedCustomers(db, { companyId, afterVersion, throughVersion }) {
  return db.queryRows(
    `SELECT ${customers.selectList} FROM customers
     WHERE company_id = $1 AND sync_version > $2 AND sync_version <= $3 AND deleted_at IS NULL`,
    [companyId, afterVersion, throughVersion],
  );
}

export function insertCustomer(db, customer) {
  return customers.insertRow(db, { ...customer, searchText: buildCustomerSearchText(customer) });
}

export function updateCustomer(db, customer) {
  return customers.updateRow(db, { ...customer, searchText: buildCustomerSearchText(customer) });
}

/** Erases all that identifies the customer but the name, which its orders still show and are found by. */
export async function softDeleteCustomer(db, { companyId, customerId }) {
  await db.execute(
    `UPDATE customers SET deleted_at = now(), phone = NULL, email = NULL, address = NULL, tax_id = NULL, notes = NULL,
       external_id = NULL, search_text = ${getSearchColumn('customers', false)}
     WHERE company_id = $1 AND id = $2`,
    [companyId, customerId],
  );
}
