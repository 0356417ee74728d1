import { StorageError } from '../utils/StorageError.js';
import { buildQuery, createQueryRunner, throwQueryError } from './queryRunner.js';

/**
 * Calls `runQueries` with a `db` for one transaction on `client`, and then releases `client`. After an outage the
 * connection is closed, which rolls back: it may be silent, or lead to a demoted primary.
 */
export async function runClientTransaction(client, { beginStatement, responseTimeoutMs }, runQueries) {
  const commitQueries = [];
  let isOpen = true;
  let isReusable = false;
  let firstError;

  function sendQuery(config) {
    return client.query({ ...config, query_timeout: responseTimeoutMs }).catch((error) => {
      // The errors of later statements only report that the transaction is aborted.
      firstError ??= error;
      throwQueryError(firstError);
    });
  }

  // When one function of a `Promise.all` throws, the others continue after the rollback.
  function runQuery(config) {
    if (!isOpen) {
      throw new Error(`${config.name} was sent after its transaction ended`);
    }
    return sendQuery(config);
  }

  const db = {
    ...createQueryRunner(runQuery),
    /** Sends a statement in the round trip of the COMMIT. Its failure fails the transaction. */
    executeOnCommit: (text, values) => commitQueries.push(buildQuery(text, values)),
  };

  try {
    const [, result] = await Promise.all([sendQuery({ text: beginStatement }), runQueries(db)]).finally(() => {
      isOpen = false;
    });
    await Promise.all([...commitQueries, { text: 'COMMIT' }].map(sendQuery));
    isReusable = true;
    return result;
  } catch (error) {
    if (!(error instanceof StorageError)) {
      await sendQuery({ text: 'ROLLBACK' });
      isReusable = true;
    }
    throw error;
  } finally {
    client.release(!isReusable);
  }
}
