const INVITE_COLUMNS = 'id, company_id AS "companyId", role, expires_at AS "expiresAt", used_by AS "usedBy"';

export async function insertInvite(db, { id, companyId, codeHash, role, lifetimeDays }) {
  await db.execute(
    `INSERT INTO invites (id, company_id, code_hash, role, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(days => $5))`,
    [id, companyId, codeHash, role, lifetimeDays],
  );
}

export function findInvite(db, { companyId, inviteId }) {
  return db.queryRow(`SELECT ${INVITE_COLUMNS} FROM invites WHERE company_id = $1 AND id = $2`, [companyId, inviteId]);
}

/** Returns undefined when no unused, unexpired invite has `codeHash`. */
export function markInviteUsed(db, { codeHash, userId }) {
  return db.queryRow(
    `UPDATE invites SET used_by = $2 WHERE code_hash = $1 AND used_by IS NULL AND expires_at > now()
     RETURNING ${INVITE_COLUMNS}`,
    [codeHash, userId],
  );
}
