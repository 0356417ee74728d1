import pg from 'pg';

import { createKeyedQueue } from '../utils/createKeyedQueue.js';
import { createQueryRunner, throwQueryError } from './queryRunner.js';
import { runClientTransaction } from './transaction.js';

const POOL_SIZE = 10;
const STATEMENT_TIMEOUT_MS = 10_000;
const LONG_STATEMENT_TIMEOUT_MS = 10 * 60_000;
// A connection is silent when it has not reported a statement's timeout this long after it was due.
const RESPONSE_MARGIN_MS = 2000;
const QUEUE_LIMITS = { maxWaitingCount: 250, timeoutMs: 10_000 };

const POOL_OPTIONS = {
  max: POOL_SIZE,
  // The statements of a `Promise.all` in a transaction share one round trip. They run in the order of sending.
  pipeline: true,
  connectionTimeoutMillis: 10_000,
  lock_timeout: 1500,
  statement_timeout: STATEMENT_TIMEOUT_MS,
  query_timeout: STATEMENT_TIMEOUT_MS + RESPONSE_MARGIN_MS,
  // Releases the locks of a process that was suspended or disconnected during a transaction.
  idle_in_transaction_session_timeout: 15_000,
};

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

// Rows leave the database in their API representation.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

export function createDatabase({ databaseUrl, logger }) {
  const pool = new pg.Pool({ ...POOL_OPTIONS, connectionString: databaseUrl, types });
  const logConnectionError = (error) => logger.warn({ code: error.code }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  const query = (config) => pool.query(config).catch(throwQueryError);
  const poolRunner = createQueryRunner(query);
  const enqueueRead = createKeyedQueue({ ...QUEUE_LIMITS, concurrency: 2 });
  const enqueueWrite = createKeyedQueue({ ...QUEUE_LIMITS, concurrency: 1 });

  async function runInTransaction(beginStatement, runQueries, statementTimeoutMs = STATEMENT_TIMEOUT_MS) {
    const client = await pool.connect().catch(throwQueryError);
    const options = { beginStatement, responseTimeoutMs: statementTimeoutMs + RESPONSE_MARGIN_MS };
    return runClientTransaction(client, options, (db) => runQueries({ ...db, outsideTransaction: poolRunner }));
  }

  const runTransaction = (runQueries) => runInTransaction('BEGIN', runQueries);
  const readSnapshot = (runQueries) => runInTransaction('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', runQueries);

  return {
    ...poolRunner,
    runTransaction,
    readSnapshot,
    /** For libraries that take a pg pool. */
    pool: { query },
    close: () => pool.end(),

    /** A transaction whose statements can take minutes, such as the deletion of a large company. */
    runLongTransaction(runQueries) {
      const beginStatement = `BEGIN; SET LOCAL statement_timeout = ${LONG_STATEMENT_TIMEOUT_MS}`;
      return runInTransaction(beginStatement, runQueries, LONG_STATEMENT_TIMEOUT_MS);
    },

    /**
     * Returns a `db` for the requests of one company or user. Together they hold at most two connections for reads and
     * one for writes. The others wait in memory, so that a locked or slow company leaves connections for the rest.
     */
    scopeTo: (ownerId) => ({
      ...createQueryRunner((config) => enqueueRead(ownerId, () => query(config))),
      readSnapshot: (runQueries) => enqueueRead(ownerId, () => readSnapshot(runQueries)),
      runTransaction: (runQueries) => enqueueWrite(ownerId, () => runTransaction(runQueries)),
    }),
  };
}
