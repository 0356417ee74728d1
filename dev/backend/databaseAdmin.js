import pg from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/hoistbook_dev';

/** Returns the URL of `databaseName` on the server that DATABASE_URL names. */
export function buildDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Ends the process with a short message when PostgreSQL is unavailable, because no command works without it. */
async function connectAsAdmin() {
  try {
    const client = new pg.Client({ connectionString: buildDatabaseUrl('postgres'), connectionTimeoutMillis: 20_000 });
    await client.connect();
    return client;
  } catch (error) {
    console.error(`Cannot connect to PostgreSQL (${error.message || error.code}).`);
    console.error('Start it, or set DATABASE_URL, for example postgres://user:password@localhost:5432/hoistbook_dev.');
    process.exit(1);
  }
}

export async function runAdminQuery(text, values) {
  const client = await connectAsAdmin();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl, templateName = 'template0') {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0) {
    const [database, template] = [databaseName, templateName].map(pg.escapeIdentifier);
    await runAdminQuery(`CREATE DATABASE ${database} ENCODING 'UTF8' TEMPLATE ${template}`);
  }
}

export async function dropDatabase(databaseUrl) {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`);
}
