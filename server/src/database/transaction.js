import assert from 'node:assert/strict';

import { StorageError } from '../utils/StorageError.js';
import { buildQuery, createQueryRunner, throwQueryError } from './queryRunner.js';

/**
 * Calls `runTask` with a `db` for one transaction on `client`, and then releases `client`. After an outage the
 * connection is closed, which rolls back: it may be silent, or lead to a demoted primary.
 * Statements that share a round trip also share `responseTimeoutMs`.
 */
export async function runClientTransaction(client, { beginStatement, responseTimeoutMs }, runTask) {
  const commitQueries = [];
  let isTaskRunning = true;
  let isReusable = false;
  let firstError;
  const hasOutage = () => firstError instanceof StorageError;

  async function sendQuery(config) {
    try {
      return await client.query({ ...config, query_timeout: responseTimeoutMs }).catch(throwQueryError);
    } catch (error) {
      // The errors of later statements only report that the transaction is aborted.
      firstError ??= error;
      throw firstError;
    }
  }

  // When one function of a `Promise.all` throws, the others continue after the rollback.
  const assertTaskIsRunning = () => assert(isTaskRunning, 'a statement was sent after its transaction ended');

  const db = {
    ...createQueryRunner((config) => {
      assertTaskIsRunning();
      return sendQuery(config);
    }),

    /** Sends a statement in the round trip of the COMMIT. When PostgreSQL rejects it, nothing commits. */
    executeOnCommit(text, values) {
      assertTaskIsRunning();
      commitQueries.push(buildQuery(text, values));
    },
  };

  try {
    await sendQuery({ text: beginStatement });
    const result = await runTask(db).finally(() => {
      isTaskRunning = false;
    });
    // The COMMIT of an aborted transaction reports no error.
    if (firstError) {
      throw firstError;
    }
    await Promise.all([...commitQueries, { text: 'COMMIT' }].map(sendQuery));
    isReusable = true;
    return result;
  } catch (error) {
    if (!hasOutage()) {
      await sendQuery({ text: 'ROLLBACK' });
    }
    // A statement that was still running can have failed since.
    isReusable = !hasOutage();
    throw error;
  } finally {
    client.release(!isReusable);
  }
}
