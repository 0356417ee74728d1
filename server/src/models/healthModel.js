/** Changes nothing, but fails in a read-only database. */
export async function probeWrite(db) {
  await db.execute('DELETE FROM rate_limits WHERE false');
}
