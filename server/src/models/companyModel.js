import { defineTable } from '../database/defineTable.js';

const companies = defineTable('companies', {
  fields: {
    id: 'uuid',
    ownerId: 'uuid',
    name: 'text',
    taxId: 'text',
    registrationNumber: 'text',
    address: 'text',
    phone: 'text',
    email: 'text',
    logoStorageKey: 'text',
    currency: 'text',
    locale: 'text',
    timeZone: 'text',
    distanceUnit: 'text',
    paperSize: 'text',
    laborRate: 'decimal',
    laborTaxRate: 'decimal',
    partTaxRate: 'decimal',
    partsMarkupRate: 'decimal',
    suppliesRate: 'decimal',
    suppliesCap: 'decimal',
    taxLabel: 'text',
    quoteValidityDays: 'integer',
    quoteTerms: 'text',
    receiptTerms: 'text',
    plan: 'text',
    planExpiresAt: 'timestamp',
    nextOrderNo: 'integer',
    nextQuoteNo: 'integer',
    nextReceiptNo: 'integer',
    nextCreditNo: 'integer',
    updatedAt: 'timestamp',
  },
  hiddenFields: { recordVersion: 'integer' },
  computedFields: { logoUrl: `'/companies/' || logo_storage_key`, syncVersion: 'record_version' },
  keyNames: ['id'],
});

export const COMPANY_JSON = companies.jsonObject;

export const { insertRow: insertCompany, updateRow: updateCompany } = companies;

const COUNTER_COLUMNS = {
  order: 'next_order_no',
  quote: 'next_quote_no',
  receipt: 'next_receipt_no',
  credit: 'next_credit_no',
};

export function findMemberCompany(db, { companyId, userId }) {
  return db.queryRow(
    `SELECT ${companies.selectList}
     FROM companies JOIN memberships ON memberships.company_id = companies.id
     WHERE companies.id = $1 AND memberships.user_id = $2 AND memberships.active`,
    [companyId, userId],
  );
}

/** Starts a write: locks the company until the transaction ends, and returns the write's version. */
export async function takeSyncVersion(db, companyId) {
  const row = await db.queryRow(
    'UPDATE companies SET sync_version = sync_version + 1 WHERE id = $1 RETURNING sync_version AS "syncVersion"',
    [companyId],
  );
  return row?.syncVersion;
}

/** Like `takeSyncVersion`, but returns `{ company, syncVersion }`. */
export async function lockCompany(db, companyId) {
  const syncVersion = await takeSyncVersion(db, companyId);
  const company = await db.queryRow(`SELECT ${companies.selectList} FROM companies WHERE id = $1`, [companyId]);
  return company && { company, syncVersion };
}

/** Foreign keys cascade to all of the company's rows. Returns false when it was already deleted. */
export async function deleteCompany(db, companyId) {
  return Boolean(await db.queryRow('DELETE FROM companies WHERE id = $1 RETURNING id', [companyId]));
}

export async function updateLogo(db, { companyId, logoStorageKey }) {
  await db.execute(
    `UPDATE companies SET logo_storage_key = $2, record_version = sync_version
     WHERE id = $1`,
    [companyId, logoStorageKey],
  );
}

export async function hasActiveReceiptOrPayment(db, companyId) {
  const row = await db.queryRow(
    `SELECT FROM payments WHERE company_id = $1 AND voided_at IS NULL
     UNION ALL SELECT FROM receipts WHERE company_id = $1 AND voided_at IS NULL
     LIMIT 1`,
    [companyId],
  );
  return Boolean(row);
}

/** Lists every company in which the user has an active or a removed membership, in locking order. */
export function listUserCompanies(db, userId) {
  return db.queryRows(
    `SELECT companies.id AS "companyId", owner_id AS "ownerId", memberships.id AS "membershipId"
     FROM memberships JOIN companies ON companies.id = company_id
     WHERE user_id = $1
     ORDER BY companies.created_at, companies.id`,
    [userId],
  );
}

/** Returns the next value of `counter`, a key of COUNTER_COLUMNS, and increments it. */
export async function takeNextNumber(db, { companyId, counter }) {
  const column = COUNTER_COLUMNS[counter];
  const { number } = await db.queryRow(
    `UPDATE companies SET ${column} = ${column} + 1, record_version = sync_version WHERE id = $1
     RETURNING ${column} - 1 AS number`,
    [companyId],
  );
  return number;
}
