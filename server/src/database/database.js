import pg from 'pg';

import { HttpError } from '../utils/errors.js';

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

// Rows leave the database in their API representation.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

const statementNames = new Map();

// pg prepares a named statement once per connection, which saves parsing and planning on each later call.
function getStatementName(text) {
  if (!statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

// The SQLSTATE classes of a lost connection, exhausted resources, a refused connection and a shutdown.
const OUTAGE_CODE_PATTERN = /^(08|53|55|57)/;

/** An outage returns 503, which the app retries without limit. It rejects a write at its fifth 500. */
function throwQueryError(error) {
  const isOutage = !(error instanceof pg.DatabaseError) || OUTAGE_CODE_PATTERN.test(error.code);
  throw isOutage ? new HttpError(503, 'unavailable', `database is unavailable: ${error.code ?? error.message}`) : error;
}

/** Wraps a pool or a client as the `db` that models take. `text` must not contain request data. */
function createQueryRunner(connection) {
  async function queryRows(text, values) {
    const { rows } = await connection.query({ name: getStatementName(text), text, values }).catch(throwQueryError);
    return rows;
  }

  /** Returns the first row, or undefined. */
  async function queryRow(text, values) {
    const [row] = await queryRows(text, values);
    return row;
  }

  return { queryRows, queryRow, execute: queryRows };
}

export function createDatabase({ databaseUrl, logger }) {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000, types });
  const logConnectionError = (error) => logger.warn({ code: error.code }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  async function runInTransaction(beginStatement, runQueries) {
    const client = await pool.connect().catch(throwQueryError);
    try {
      await client.query(beginStatement).catch(throwQueryError);
      const result = await runQueries(createQueryRunner(client));
      await client.query('COMMIT').catch(throwQueryError);
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(logConnectionError);
      throw error;
    } finally {
      client.release();
    }
  }

  return {
    ...createQueryRunner(pool),
    pool,
    runTransaction: (runQueries) => runInTransaction('BEGIN', runQueries),
    readSnapshot: (runQueries) => runInTransaction('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', runQueries),
    close: () => pool.end(),
  };
}
