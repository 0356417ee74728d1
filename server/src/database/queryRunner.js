import pg from 'pg';

import { StorageError } from '../utils/StorageError.js';

const statementNames = new Map();

// pg prepares a named statement once per connection, which saves parsing and planning on each later call.
export function buildQuery(text, values) {
  if (!statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return { name: statementNames.get(text), text, values };
}

// The SQLSTATE codes of a lost connection, a read-only or expired transaction, a deadlock, exhausted resources, a lock
// or statement timeout, a shutdown and an I/O error.
const OUTAGE_CODE_PATTERN = /^(08|25006|25P03|40|53|55|57|58)/;
const STATES_BY_CODE = { 25006: 'read_only', 53100: 'full' };

export function throwQueryError(error) {
  const isOutage = !(error instanceof pg.DatabaseError) || OUTAGE_CODE_PATTERN.test(error.code);
  throw isOutage ? new StorageError('database', STATES_BY_CODE[error.code] ?? 'unavailable', error) : error;
}

/** Returns the `db` that models take. `text` must not contain request data. */
export function createQueryRunner(runQuery) {
  async function queryRows(text, values) {
    const { rows } = await runQuery(buildQuery(text, values));
    return rows;
  }

  /** Returns the first row, or undefined. */
  async function queryRow(text, values) {
    const [row] = await queryRows(text, values);
    return row;
  }

  return { queryRows, queryRow, execute: queryRows };
}
