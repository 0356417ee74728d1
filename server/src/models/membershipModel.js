const MEMBER_COLUMNS = `
  memberships.id, company_id AS "companyId", user_id AS "userId", role, active,
  users.display_name AS "displayName", memberships.sync_version AS "syncVersion"`;

export async function insertMembership(db, { companyId, userId, role, syncVersion }) {
  await db.execute(
    `INSERT INTO memberships (company_id, user_id, role, role_version, sync_version)
     VALUES ($1, $2, $3, $4, $4)`,
    [companyId, userId, role, syncVersion],
  );
}

export async function isActiveMember(db, { companyId, userId }) {
  const row = await db.queryRow(
    `SELECT id FROM memberships
     WHERE company_id = $1 AND user_id = $2 AND active`,
    [companyId, userId],
  );
  return Boolean(row);
}

/** Sorted by the company's age, which is also the order in which several companies must be locked. */
export function listUserMemberships(db, userId) {
  return db.queryRows(
    `SELECT memberships.id, company_id AS "companyId", user_id AS "userId", role, active,
       companies.name AS "companyName"
     FROM memberships JOIN companies ON companies.id = company_id
     WHERE user_id = $1 AND active
     ORDER BY companies.created_at, companies.id`,
    [userId],
  );
}

export async function restampMembership(db, { companyId, userId, syncVersion }) {
  await db.execute(
    `UPDATE memberships SET sync_version = $3
     WHERE company_id = $1 AND user_id = $2`,
    [companyId, userId, syncVersion],
  );
}

export function listChangedMembers(db, { companyId, afterVersion, throughVersion }) {
  return db.queryRows(
    `SELECT ${MEMBER_COLUMNS} FROM memberships JOIN users ON users.id = user_id
     WHERE company_id = $1 AND sync_version > $2 AND sync_version <= $3`,
    [companyId, afterVersion, throughVersion],
  );
}
