import pg from 'pg';

// These hold only keyed hashes, which expire.
const HASH_TABLE_NAMES = ['rate_limits', 'deleted_account_tokens', 'deletion_results'];

/** Returns the rows of each table in the catalog, except HASH_TABLE_NAMES. */
export async function dumpTables(database) {
  const tables = await database.queryRows(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1)`,
    [HASH_TABLE_NAMES],
  );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    const query = `SELECT record::text FROM ${pg.escapeIdentifier(tablename)} AS record ORDER BY 1`;
    rowsByTable[tablename] = await database.queryRows(query);
  }
  return rowsByTable;
}
