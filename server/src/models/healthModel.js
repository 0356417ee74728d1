export async function pingDatabase(db) {
  await db.execute('SELECT 1');
}
