export const COMPANY_COLUMNS = `
  companies.id, owner_id AS "ownerId", name, tax_id AS "taxId", registration_number AS "registrationNumber",
  address, phone, email, logo_storage_key AS "logoStorageKey", '/companies/' || logo_storage_key AS "logoUrl",
  currency, time_zone AS "timeZone", distance_unit AS "distanceUnit", paper_size AS "paperSize",
  labor_rate AS "laborRate", labor_tax_rate AS "laborTaxRate", part_tax_rate AS "partTaxRate", tax_label AS "taxLabel",
  quote_validity_days AS "quoteValidityDays", quote_terms AS "quoteTerms", receipt_terms AS "receiptTerms",
  plan, plan_expires_at AS "planExpiresAt", next_order_no AS "nextOrderNo", next_quote_no AS "nextQuoteNo",
  next_receipt_no AS "nextReceiptNo", companies.updated_at AS "updatedAt", record_version AS "syncVersion"`;

const DETAIL_COLUMNS = `
  name, tax_id, registration_number, address, phone, email, currency, time_zone, distance_unit, paper_size, labor_rate,
  labor_tax_rate, part_tax_rate, tax_label, quote_validity_days, quote_terms, receipt_terms`;

const COUNTER_COLUMNS = { order: 'next_order_no', quote: 'next_quote_no', receipt: 'next_receipt_no' };

/** Returns the values of DETAIL_COLUMNS, in the same order. */
function listDetailValues(company) {
  return [
    company.name,
    company.taxId,
    company.registrationNumber,
    company.address,
    company.phone,
    company.email,
    company.currency,
    company.timeZone,
    company.distanceUnit,
    company.paperSize,
    company.laborRate,
    company.laborTaxRate,
    company.partTaxRate,
    company.taxLabel,
    company.quoteValidityDays,
    company.quoteTerms,
    company.receiptTerms,
  ];
}

export function findMemberCompany(db, { companyId, userId }) {
  return db.queryRow(
    `SELECT ${COMPANY_COLUMNS}
     FROM companies JOIN memberships ON memberships.company_id = companies.id
     WHERE companies.id = $1 AND memberships.user_id = $2 AND memberships.active`,
    [companyId, userId],
  );
}

/** Starts a write: locks the company until the transaction ends, and returns `{ company, syncVersion }`. */
export async function lockCompany(db, companyId) {
  const row = await db.queryRow(
    `UPDATE companies SET sync_version = sync_version + 1 WHERE id = $1
     RETURNING sync_version AS "companyVersion", ${COMPANY_COLUMNS}`,
    [companyId],
  );
  if (!row) {
    return undefined;
  }
  const { companyVersion, ...company } = row;
  return { company, syncVersion: companyVersion };
}

export async function insertCompany(db, company) {
  await db.execute(
    `INSERT INTO companies (id, ${DETAIL_COLUMNS}, owner_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)`,
    [company.id, ...listDetailValues(company), company.ownerId],
  );
}

export async function updateCompany(db, { company, writtenAt }) {
  const { id, nextOrderNo, nextQuoteNo, nextReceiptNo } = company;
  await db.execute(
    `UPDATE companies
     SET (${DETAIL_COLUMNS}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18),
       next_order_no = $19, next_quote_no = $20, next_receipt_no = $21, updated_at = $22, record_version = sync_version
     WHERE id = $1`,
    [id, ...listDetailValues(company), nextOrderNo, nextQuoteNo, nextReceiptNo, writtenAt],
  );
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

/** Returns the next value of `counter` ("order", "quote" or "receipt") and increments it. */
export async function takeNextNumber(db, { companyId, counter }) {
  const column = COUNTER_COLUMNS[counter];
  const { number } = await db.queryRow(
    `UPDATE companies SET ${column} = ${column} + 1, record_version = sync_version WHERE id = $1
     RETURNING ${column} - 1 AS number`,
    [companyId],
  );
  return number;
}
