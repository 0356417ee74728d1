// The verified email address is the identity that a user signs in with, so it is also the authId.
const USER_COLUMNS = 'id, email AS "authId", email, display_name AS "displayName", created_at AS "createdAt"';

export function findUser(db, userId) {
  return db.queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export function lockUser(db, userId) {
  return db.queryRow('SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

/** `displayName` applies only when the user is new. */
export function findOrCreateUser(db, { email, displayName }) {
  return db.queryRow(
    `INSERT INTO users (email, display_name) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET display_name = users.display_name
     RETURNING ${USER_COLUMNS}`,
    [email, displayName],
  );
}

export async function updateDisplayName(db, { userId, displayName }) {
  await db.execute('UPDATE users SET display_name = $2 WHERE id = $1', [userId, displayName]);
}

export function findUserByEmail(db, email) {
  return db.queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
}

/** Foreign keys cascade to the user's sessions, memberships, subscription and companies, with all of their rows. */
export async function deleteUser(db, userId) {
  await db.execute(
    `WITH deleted_user AS (DELETE FROM users WHERE id = $1 RETURNING email)
     DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted_user)`,
    [userId],
  );
}
