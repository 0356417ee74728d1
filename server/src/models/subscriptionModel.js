/** The caller's transaction must hold the company's lock. */
export async function updateCompanyPlan(db, { companyId, plan, planExpiresAt }) {
  await db.execute(
    `UPDATE companies SET plan = $2, plan_expires_at = $3, record_version = sync_version
     WHERE id = $1`,
    [companyId, plan, planExpiresAt],
  );
}

/** Oldest first. */
export function listOwnedCompanies(db, ownerId) {
  return db.queryRows(
    `SELECT id, plan, plan_expires_at AS "planExpiresAt" FROM companies
     WHERE owner_id = $1 ORDER BY created_at, id`,
    [ownerId],
  );
}
